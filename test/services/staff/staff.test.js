import { getCatalog } from "../../../src/services/catalog/getCatalog";
import { verifyPin } from "../../../src/services/staff/pins";
import {
  createStaff,
  listStaff,
  removeStaff,
  updateStaff,
} from "../../../src/services/staff/staff";
import { selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const ASHA = { name: "Asha", role: "counter", pin: "1111" };

describe("staff", () => {
  let business;
  let owner;
  let counter;
  beforeEach(async () => {
    business = await createTestBusiness();
    ({ owner, counter } = business);
  });

  it("should list people by role before sign-in, without hashes", async () => {
    const defaults = { id: expect.any(String), storeId: null, canUseDrawer: false };
    expect(await listStaff({ ...owner, staffId: null })).toEqual([
      { ...defaults, name: "Sunil", role: "owner" },
      { ...defaults, name: "Pooja", role: "counter" },
      { ...defaults, name: "Raju", role: "workshop" },
    ]);
  });

  it("should hash equal PINs differently", async () => {
    await createStaff(owner, ASHA);
    expect(await selectRows(business, "SELECT DISTINCT pin_hash FROM staff")).toHaveLength(4);
  });

  it.each([
    [{ name: "POOJA" }, "NAME_IN_USE"],
    [{ role: "manager" }, "CHOICE_REQUIRED"],
    [{ storeId: "unknown" }, "CHOICE_REQUIRED"],
    [{ pin: "123" }, "PIN_INVALID"],
    [{ pin: "12345" }, "PIN_INVALID"],
    [{ pin: "12ab" }, "PIN_INVALID"],
  ])("should refuse a new person with %j", async (changes, code) => {
    await expect(createStaff(owner, { ...ASHA, ...changes })).rejects.toMatchObject({ code });
  });

  it("should drop the store and the drawer when a person leaves the counter", async () => {
    const { id } = await createStaff(owner, {
      ...ASHA,
      storeId: business.storeId,
      canUseDrawer: true,
    });
    expect(await updateStaff(owner, { staffId: id, role: "workshop" })).toMatchObject({
      storeId: null,
      canUseDrawer: false,
    });
  });

  it("should keep the PIN when an update gives none", async () => {
    await updateStaff(owner, { staffId: counter.staffId, name: "Pooja S", pin: "" });
    expect(await verifyPin(owner, { staffId: counter.staffId, pin: "2222" })).toMatchObject({
      name: "Pooja S",
    });
  });

  it("should end a demoted person's access at once", async () => {
    await updateStaff(owner, { staffId: counter.staffId, role: "workshop" });
    await expect(getCatalog(counter)).rejects.toMatchObject({ code: "PERMISSION_DENIED" });
  });

  it("should end a removed person's access and sign-in at once", async () => {
    await removeStaff(owner, { staffId: counter.staffId });
    await expect(getCatalog(counter)).rejects.toMatchObject({ code: "PERMISSION_DENIED" });
    await expect(
      verifyPin(counter, { staffId: counter.staffId, pin: "2222" }),
    ).rejects.toMatchObject({ code: "RECORD_DELETED" });
  });

  it.each([
    ["remove", removeStaff],
    ["demote", updateStaff],
  ])("should not %s the last owner", async (verb, service) => {
    await expect(service(owner, { staffId: owner.staffId, role: "counter" })).rejects.toMatchObject(
      { code: "LAST_OWNER" },
    );
  });

  it("should remove an owner when there is another", async () => {
    await createStaff(owner, { ...ASHA, role: "owner" });
    await removeStaff(owner, { staffId: owner.staffId });
    expect((await listStaff(owner)).map(({ name }) => name)).toEqual(["Asha", "Pooja", "Raju"]);
  });
});
