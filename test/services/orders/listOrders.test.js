import { setOpeningBalance } from "../../../src/services/customers/openingBalances";
import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { moveGarments } from "../../../src/services/garments/moveGarments";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { listOrders } from "../../../src/services/orders/listOrders";
import { updateStaff } from "../../../src/services/staff/staff";
import { DAY_MS, MINUTE_MS } from "../../../src/utils/dates";
import { addSecondStore, createSampleOrder, packOrder, payOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const listNumbers = async (context, input) =>
  (await listOrders(context, input)).rows.map((order) => order.invoiceNo);

describe("listOrders", () => {
  describe("filters", () => {
    let business;

    // On 10 February: 1 is packed since 7 January, 2 was delivered unpaid on 7 January, 3 is late,
    // 4 is washed and paid, 5 was delivered today, 6 is cancelled with an advance, 7 is packed.
    beforeAll(async () => {
      business = await createTestBusiness();
      const { owner, clock, customer } = business;
      const addOrder = (overrides) => {
        clock.advance(MINUTE_MS);
        return createSampleOrder(business, overrides);
      };
      const deliverOrder = async (order) => {
        await packOrder(business, order);
        await deliverGarments(owner, order);
      };
      const advance = { amountPaise: 21240, method: "upi" };

      await setOpeningBalance(owner, { customerId: customer.id, amountPaise: 50000 });
      await packOrder(business, await addOrder());
      await deliverOrder(await addOrder());
      await addOrder();
      clock.set("2027-02-10T10:00:00+05:30");
      await moveGarments(owner, { ...(await addOrder({ advance })), stage: "washed" });
      await deliverOrder(await addOrder({ advance }));
      await cancelOrder(owner, { ...(await addOrder({ advance })), reason: "Duplicate" });
      await packOrder(business, await addOrder({ advance, dueDate: "2027-02-10" }));
    });

    it.each([
      [{ filter: "open" }, [3, 7, 4, 1]],
      [{ filter: "open", stage: "washed" }, [4]],
      [{ filter: "open", dueDate: "2027-02-10" }, [7]],
      [{ filter: "overdue" }, [3]],
      [{ filter: "inProgress" }, [3, 4]],
      [{ filter: "ready" }, [7, 1]],
      [{ filter: "unclaimed" }, [1]],
      [{ filter: "unpaid" }, [3, 2, 1]],
      [{ filter: "refundDue" }, [6]],
      [{ filter: "deliveredToday" }, [5]],
      [{ filter: "delivered" }, [5, 2]],
      [{ filter: "cancelled" }, [6]],
      [{ filter: "all" }, [7, 6, 5, 4, 3, 2, 1]],
    ])("should list %j as %j", async (input, sequences) => {
      expect(await listNumbers(business.owner, input)).toEqual(
        sequences.map((sequence) => `KL-MG-${sequence}`),
      );
    });

    it("should give workshop staff rows without amounts", async () => {
      const { rows } = await listOrders(business.workshop, { filter: "all" });

      expect(rows).toHaveLength(7);
      expect(JSON.stringify(rows)).not.toMatch(/Paise|9876543210/);
    });

    it.each(["unpaid", "refundDue"])(
      "should refuse workshop staff the %s filter",
      async (filter) => {
        await expect(listOrders(business.workshop, { filter })).rejects.toThrow(
          "PERMISSION_DENIED",
        );
      },
    );

    it("should refuse a caller who is not signed in", async () => {
      const context = { ...business.owner, staffId: null };

      await expect(listOrders(context)).rejects.toThrow("PERMISSION_DENIED");
    });

    it("should refuse an unknown filter", async () => {
      await expect(listOrders(business.owner, { filter: "x" })).rejects.toThrow("CHOICE_REQUIRED");
    });
  });

  it.each([
    [30, []],
    [31, ["KL-MG-1"]],
  ])("should list as unclaimed, %i days after packing, %j", async (dayCount, expected) => {
    const business = await createTestBusiness();
    await packOrder(business, await createSampleOrder(business));
    business.clock.advance(dayCount * DAY_MS);

    expect(await listNumbers(business.owner, { filter: "unclaimed" })).toEqual(expected);
  });

  it("should drop an order from Unpaid once it is settled with rounding", async () => {
    const business = await createTestBusiness();
    await payOrder(business, await createSampleOrder(business), 21240, { isRounded: true });

    expect(await listNumbers(business.owner, { filter: "unpaid" })).toEqual([]);
  });

  describe("paging", () => {
    let business;

    beforeAll(async () => {
      business = await createTestBusiness();
      for (let index = 0; index < 35; index += 1) {
        await createSampleOrder(business, { dueDate: index < 32 ? "2027-01-08" : "2027-01-09" });
      }
    });

    it.each([{ filter: "open" }, { filter: "all" }, { searchText: "anita" }])(
      "should return orders with equal timestamps once each for %j",
      async (input) => {
        const first = await listOrders(business.owner, input);
        const second = await listOrders(business.owner, { ...input, cursor: first.nextCursor });

        expect([first.rows.length, second.rows.length, second.nextCursor]).toEqual([30, 5, null]);
        expect(new Set([...first.rows, ...second.rows].map((row) => row.orderId)).size).toBe(35);
      },
    );

    it("should count the open orders of every page", async () => {
      expect((await listOrders(business.owner, { filter: "open" })).totalCount).toBe(35);
    });
  });

  describe("stores and customers", () => {
    let business;
    let branch;

    beforeAll(async () => {
      business = await createTestBusiness();
      branch = await addSecondStore(business);
      const { owner, counter, storeId, clock } = business;
      const customer = await createCustomer(owner, { name: "Imran Sheikh", phone: "9123456780" });
      await createSampleOrder(business);
      clock.advance(MINUTE_MS);
      await createSampleOrder(business, {}, branch);
      clock.advance(MINUTE_MS);
      await createSampleOrder(business, { customerId: customer.id });
      await updateStaff(owner, {
        staffId: counter.staffId,
        name: "Pooja",
        role: "counter",
        storeId,
      });
    });

    it("should list one store", async () => {
      expect(await listNumbers(business.owner, { storeId: branch.storeId })).toEqual(["KL-IN-1"]);
    });

    it("should keep counter staff to their own store", async () => {
      expect(await listNumbers(business.counter, { storeId: branch.storeId })).toEqual([
        "KL-MG-2",
        "KL-MG-1",
      ]);
    });

    it("should keep a search by counter staff to their own store", async () => {
      expect(await listNumbers(business.counter, { searchText: "anita" })).toEqual(["KL-MG-1"]);
    });

    it("should list a customer's orders from every store", async () => {
      expect(await listNumbers(business.counter, { customerId: business.customer.id })).toEqual([
        "KL-IN-1",
        "KL-MG-1",
      ]);
    });
  });
});
