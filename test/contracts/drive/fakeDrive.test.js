import { createDriveFakes, createFakeDriveBackend } from "../../fakes/drive";
import { createManualClock, SMALL_CONTENT } from "./fixtures";

describe("fake Drive shared by two devices", () => {
  let clock, backend, writer, reader;

  const listNames = async () => (await reader.drive.list()).files.map(({ name }) => name);

  beforeEach(async () => {
    clock = createManualClock();
    backend = createFakeDriveBackend({ clock });
    [writer, reader] = [createDriveFakes({ backend }), createDriveFakes({ backend })];
    await writer.driveAuth.connect();
    await reader.driveAuth.connect();
  });

  it("should list an upload only after the listing lag", async () => {
    backend.setListingLagMs(60_000);
    await writer.drive.upload("batch-1", SMALL_CONTENT);
    expect(await listNames()).toEqual([]);
    clock.advanceBy(60_000);
    expect(await listNames()).toEqual(["batch-1"]);
  });

  it("should list a deleted file until the listing lag has passed", async () => {
    const { id } = await writer.drive.upload("batch-1", SMALL_CONTENT);
    backend.setListingLagMs(60_000);
    await writer.drive.delete(id);
    expect(await listNames()).toEqual(["batch-1"]);
    clock.advanceBy(60_000);
    expect(await listNames()).toEqual([]);
  });

  it("should not find a file after the appDataFolder is emptied", async () => {
    const { id } = await writer.drive.upload("marker-1", SMALL_CONTENT);
    backend.clearFiles();
    await expect(reader.drive.download(id)).rejects.toThrow("DRIVE_NOT_FOUND");
  });

  it("should not find another account's file", async () => {
    const { id } = await writer.drive.upload("marker-1", SMALL_CONTENT);
    reader.driveAuth.setSignInResult({ email: "other@example.com" });
    await reader.driveAuth.connect();
    await expect(reader.drive.download(id)).rejects.toThrow("DRIVE_NOT_FOUND");
  });

  it("should fail only the offline device", async () => {
    writer.network.setState({ isOnline: false });
    await expect(writer.drive.upload("batch-1", SMALL_CONTENT)).rejects.toThrow("DRIVE_OFFLINE");
    expect(await listNames()).toEqual([]);
  });

  it("should require a new sign-in after the grant is revoked", async () => {
    reader.driveAuth.revokeGrant();
    await expect(listNames()).rejects.toThrow("DRIVE_RECONNECT_REQUIRED");
    await reader.driveAuth.connect();
    expect(await listNames()).toEqual([]);
  });

  it("should apply a fault to the selected call of the selected method", async () => {
    writer.drive.injectFault({ method: "upload", skipCount: 1 });
    await writer.drive.list();
    await writer.drive.upload("batch-1", SMALL_CONTENT);
    await expect(writer.drive.upload("batch-2", SMALL_CONTENT)).rejects.toThrow("DRIVE_TIMEOUT");
    await writer.drive.upload("batch-3", SMALL_CONTENT);
    expect(await listNames()).toEqual(["batch-1", "batch-3"]);
  });
});
