import { generateShop } from "../../dev/demoShop/generateShop";
import { listBenchmarks } from "../../scripts/support/benchmarkCases";
import { END_MS, signInToShop } from "../../scripts/support/benchmarkShop";
import { createNodeSqlite } from "../../scripts/support/nodeAdapters";
import { createFakeClock } from "../fakes/device/fakeClock";
import { createSeededRandom } from "../fakes/device/seededRandom";
import { createEmptyContext } from "../support/createTestBusiness";
import { interceptStatements } from "../support/interceptStatements";
import { createScanDetector } from "../support/scanDetector";

/** The tables and partial indexes whose size does not depend on the length of history. */
const BOUNDED_SOURCES = `business stores staff devices services garment_types prices accounts
  account_totals sync_state pin_attempts order_draft open_orders unsettled_orders
  starting_balances sqlite_sequence`.split(/\s+/);

const isBounded = ({ name, tableName }) =>
  BOUNDED_SOURCES.includes(name) || BOUNDED_SOURCES.includes(tableName);

/** These start at one end of an index, and stop after a page or at the first row. */
const EXPECTED_SCANS = {
  "listOrders all": ["orders_by_store"],
  "listOrders cancelled": ["cancelled_orders"],
  "listOrders delivered": ["delivered_orders"],
  "listOrders deliveredToday": ["delivered_orders"],
  trimChangeLog: ["change_log"],
};

describe("query plans", () => {
  const statements = new Set();
  let shop;
  let listScannedSources;

  beforeAll(async () => {
    const context = await createEmptyContext({
      sqlite: interceptStatements(createNodeSqlite(), (sql) => statements.add(sql)),
      clock: createFakeClock(END_MS),
    });
    const size = { orderCount: 20, dayCount: 5, drawerDayCount: 2, customerCount: 5 };
    await generateShop(context, { ...size, storeCount: 1, growthFactor: 1.5, seed: 1 });
    shop = await signInToShop({ ...context, random: createSeededRandom(2) });
    listScannedSources = await createScanDetector();
  });

  const listHistoryScans = async (runAction) => {
    statements.clear();
    await runAction();
    const scannedSources = (await Promise.all([...statements].map(listScannedSources))).flat();
    return [...new Set(scannedSources)]
      .filter((source) => !isBounded(source))
      .map(({ name }) => name);
  };

  it("should detect a scan of a table under an alias", async () => {
    const runAction = () => shop.selectRows("SELECT * FROM journal_entries entry WHERE memo = 'x'");

    expect(await listHistoryScans(runAction)).toEqual(["journal_entries"]);
  });

  it.each(listBenchmarks().filter(({ target }) => target === "counter"))(
    "should scan no table that grows with history in $name",
    async ({ name, service, prepare }) => {
      const input = await prepare?.(shop);

      const scannedNames = await listHistoryScans(() => service(shop.context, input));

      expect(scannedNames).toEqual(EXPECTED_SCANS[name] ?? []);
    },
  );
});
