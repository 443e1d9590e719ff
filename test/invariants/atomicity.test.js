import { createTestBusiness } from "../support/createTestBusiness";
import { createFaultInjector } from "../support/faultInjection";
import { WRITE_CASES } from "../support/writeCases";

describe("a failure at any statement", () => {
  it.each(WRITE_CASES)("should leave nothing of $name behind", async ({ service, prepare }) => {
    const { sqlite, listNonAtomicStatements } = createFaultInjector();
    const business = await createTestBusiness({ adapters: { sqlite } });
    const input = await prepare(business);

    const action = () => service(business.owner, input);

    expect(await listNonAtomicStatements(business.database, action)).toEqual([]);
  });
});
