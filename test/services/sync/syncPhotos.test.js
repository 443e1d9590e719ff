import { getPhotoPath } from "../../../src/services/photos/photoRows";
import { deleteGarmentPhoto } from "../../../src/services/photos/savePhotos";
import { runSync } from "../../../src/services/sync/runSync";
import { getSyncStatus } from "../../../src/services/sync/syncStatus";
import { DAY_MS } from "../../../src/utils/dates";
import { createSampleOrder, selectRows } from "../../support/builders";
import {
  addPhoto,
  advanceTime,
  createSyncedPhones,
  listDriveFiles,
  syncInOrder,
} from "../../support/syncedPhones";

describe("syncPhotos", () => {
  let first;
  let second;
  let order;
  let photo;

  beforeEach(async () => {
    [first, second] = await createSyncedPhones();
    order = await createSampleOrder(first);
    photo = await addPhoto(first.owner, order, "stain");
  });

  const listPhotoContents = async ({ owner: { files } }) => {
    const readContent = async (name) =>
      new TextDecoder().decode(await files.readBytes(`photos/${name}`));
    return Promise.all((await files.list("photos")).map(readContent));
  };

  it("should copy a photo to the other phone with one upload", async () => {
    await syncInOrder(first, second, first, second);

    expect(await listPhotoContents(second)).toEqual(["stain"]);
    expect(listDriveFiles(first, "photo")).toHaveLength(1);
  });

  it("should delete the file from Drive and the other phone with its row", async () => {
    await syncInOrder(first, second);
    await deleteGarmentPhoto(second.owner, { photoId: photo.id });
    await syncInOrder(second, first);

    expect(await listPhotoContents(first)).toEqual([]);
    expect(listDriveFiles(first, "photo")).toEqual([]);
  });

  it("should wait without extra requests for a file that is uploaded after its row", async () => {
    first.drive.injectFault({ method: "upload", skipCount: 1 });
    await expect(runSync(first.owner)).rejects.toMatchObject({ code: "DRIVE_TIMEOUT" });
    await runSync(second.owner);
    second.drive.requests.length = 0;

    await runSync(second.owner);
    expect(second.drive.requests).toEqual(["download", "list"]);

    await syncInOrder(first, second);
    expect(await listPhotoContents(second)).toEqual(["stain"]);
  });

  it("should upload again from any phone after Drive is emptied", async () => {
    await syncInOrder(first, second);
    first.backend.clearFiles();
    await runSync(second.owner);

    expect(listDriveFiles(first, "photo")).toHaveLength(1);
  });

  it("should upload again a file that the daily listing finds missing", async () => {
    await runSync(first.owner);
    await first.drive.delete(listDriveFiles(first, "photo")[0].id);
    advanceTime([first], DAY_MS);
    await syncInOrder(first, first);

    expect(listDriveFiles(first, "photo")).toHaveLength(1);
  });

  it("should spread a backlog over several syncs", async () => {
    for (let count = 1; count < 25; count += 1) await addPhoto(first.owner, order);

    expect(await runSync(first.owner)).toEqual({ hasQueuedPhotos: true });
    expect(await getSyncStatus(first.owner)).toMatchObject({ queuedPhotoCount: 5 });
    expect(await runSync(first.owner)).toEqual({ hasQueuedPhotos: false });
    expect(listDriveFiles(first, "photo")).toHaveLength(25);
  });

  it("should not let a photo that always fails block the others", async () => {
    await addPhoto(first.owner, order, "tear");
    const { files } = first.owner;
    const { readBytes } = files;
    jest
      .spyOn(files, "readBytes")
      .mockImplementation((path) => readBytes(path === getPhotoPath(photo.id) ? "missing" : path));
    await expect(runSync(first.owner)).rejects.toThrow("No file at path=missing");
    await expect(runSync(first.owner)).rejects.toThrow("No file at path=missing");
    await runSync(second.owner);

    expect(await listPhotoContents(second)).toEqual(["tear"]);
  });

  it("should not keep a download that could not be written whole", async () => {
    await runSync(first.owner);
    const { files } = second.owner;
    const { writeBytes } = files;
    jest.spyOn(files, "writeBytes").mockImplementationOnce(async (path, bytes) => {
      await writeBytes(path, bytes.slice(0, 2));
      throw new Error("ENOSPC");
    });
    await expect(runSync(second.owner)).rejects.toThrow("ENOSPC");
    await runSync(second.owner);

    expect(await listPhotoContents(second)).toEqual(["stain"]);
  });

  it("should never use an id that is a path", async () => {
    await first.owner.files.writeBytes("photos/../private.jpg", new Uint8Array(1));
    await selectRows(first, "UPDATE garment_photos SET id = '../private'");
    await runSync(first.owner);

    expect(listDriveFiles(first, "photo")).toEqual([]);
  });
});
