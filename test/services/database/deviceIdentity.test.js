import { loadDeviceIdentity } from "../../../src/services/database/deviceIdentity";
import { createFakeStorage } from "../../fakes/device/fakeStorage";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("loadDeviceIdentity", () => {
  it("should keep the identity across launches", async () => {
    const { owner } = await createTestBusiness();

    expect(await loadDeviceIdentity(owner)).toEqual({ id: owner.device.id, code: "" });
  });

  it("should give a database copied to another phone a new id and a code", async () => {
    const { owner } = await createTestBusiness();

    const device = await loadDeviceIdentity({ ...owner, storage: createFakeStorage() });

    expect(device.id).not.toBe(owner.device.id);
    expect(device.code).toMatch(/^[2-9A-Z]{3}$/);
  });
});
