import { cancelOrder } from "../../src/services/orders/amendOrder";
import { createStaff } from "../../src/services/staff/staff";
import { addSecondStore, createSampleOrder, selectRows } from "../support/builders";
import { createTestBusiness } from "../support/createTestBusiness";
import { WRITE_CASES } from "../support/writeCases";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

describe.each(["counter", "workshop"])("%s staff", (role) => {
  it.each(WRITE_CASES)(`should get $${role} from $name`, async (writeCase) => {
    const input = await writeCase.prepare(business);

    const outcome = await writeCase.service(business[role], input).then(
      () => "ALLOWED",
      (error) => error.code,
    );

    expect(outcome).toBe(writeCase[role]);
  });
});

describe("owner approval", () => {
  const cancelWithApproval = async (approver) => {
    const { orderId } = await createSampleOrder(business);
    const context = { ...business.counter, approverId: approver.staffId };
    return cancelOrder(context, { orderId, reason: "Duplicate" });
  };

  it("should record both people", async () => {
    await cancelWithApproval(business.owner);

    const sql = "SELECT staff_id, approver_id FROM document_revisions WHERE is_void";
    expect(await selectRows(business, sql)).toEqual([
      { staffId: business.counter.staffId, approverId: business.owner.staffId },
    ]);
  });

  it("should not be given by someone who is not an owner", async () => {
    await expect(cancelWithApproval(business.workshop)).rejects.toThrow("OWNER_APPROVAL_REQUIRED");
  });
});

describe("counter staff with a store", () => {
  it("should not take orders in another store", async () => {
    const { storeId } = await addSecondStore(business);
    const input = { name: "Asha", role: "counter", pin: "4444", storeId };
    const context = { ...business.owner, staffId: (await createStaff(business.owner, input)).id };

    await expect(createSampleOrder(business, {}, context)).rejects.toThrow("STORE_NOT_ALLOWED");
  });
});

describe("a context with nobody signed in", () => {
  it("should be refused", async () => {
    const context = { ...business.owner, staffId: null };

    await expect(createSampleOrder(business, {}, context)).rejects.toThrow("PERMISSION_DENIED");
  });
});
