// A phone has the shape of a test business, so the builders accept it, plus `drive` (its fake
// client), `backend` (the Drive that all phones share) and `driveClock`.
import { loadDeviceIdentity } from "../../src/services/database/deviceIdentity";
import { APPEND_ONLY_TABLES, EDITABLE_TABLES } from "../../src/services/database/tables";
import { addGarmentPhoto } from "../../src/services/photos/savePhotos";
import { enableSync, signInToDrive } from "../../src/services/sync/connection";
import { pullBusiness, runSync } from "../../src/services/sync/runSync";
import { createFakeClock } from "../fakes/device/fakeClock";
import { createSeededRandom } from "../fakes/device/seededRandom";
import { createDriveFakes, createFakeDriveBackend } from "../fakes/drive";
import { createEmptyContext, createTestBusiness } from "./createTestBusiness";

export const createPhoneAdapters = (backend, seed) => ({
  ...createDriveFakes({ backend }),
  random: createSeededRandom(seed),
  images: { shrink: async (image) => image },
});

/** Signs in and turns sync on. Returns the result of `signInToDrive`. */
export const connectDrive = async (context) => {
  const account = await signInToDrive(context);
  await enableSync(context, account);
  return account;
};

/** Returns the phone that created a test business. It is not connected to Drive. */
export const createFirstPhone = async ({ adapters, ...options } = {}) => {
  const driveClock = createFakeClock();
  const backend = createFakeDriveBackend({ clock: driveClock });
  const business = await createTestBusiness({
    ...options,
    adapters: { ...createPhoneAdapters(backend, 1), ...adapters },
  });
  return { ...business, drive: business.owner.drive, backend, driveClock };
};

/** Returns a new phone that has joined the business of `firstPhone` and synced once. */
export const joinPhone = async (firstPhone, adapters) => {
  const { backend, driveClock, owner, counter, workshop, ...business } = firstPhone;
  const context = await createEmptyContext({
    ...createPhoneAdapters(backend, owner.random.getInteger(2, 2 ** 30)),
    clock: createFakeClock(driveClock.now()),
    ...adapters,
  });
  const { businesses } = await connectDrive(context);
  await pullBusiness(context, { business: businesses[0] });
  const device = await loadDeviceIdentity(context);
  const joinedOwner = { ...context, device, staffId: owner.staffId, storeId: owner.storeId };
  await runSync(joinedOwner);
  const { database, clock, drive } = context;
  return { ...business, backend, driveClock, owner: joinedOwner, database, clock, drive };
};

/** Runs one sync on each phone, in the order given. */
export const syncInOrder = async (...phones) => {
  for (const phone of phones) await runSync(phone.owner);
};

/** Syncs until each phone has the others' changes and whatever merging them wrote. */
export const exchangeChanges = (...phones) => syncInOrder(...phones, ...phones, ...phones);

/** Returns two phones of one business with nothing left to sync. */
export const createSyncedPhones = async (options) => {
  const first = await createFirstPhone(options);
  await connectDrive(first.owner);
  await runSync(first.owner);
  const second = await joinPhone(first);
  await runSync(first.owner);
  return [first, second];
};

/** Advances Drive's clock and the phones' together. */
export const advanceTime = (phones, durationMs) => {
  phones[0].driveClock.advance(durationMs);
  phones.forEach(({ clock }) => clock.advance(durationMs));
};

/** Returns every row of every synced table, by table name. */
export const readSyncedRows = ({ database }) =>
  database.read(async (reader) => {
    const rows = {};
    for (const tableName of [...EDITABLE_TABLES, ...APPEND_ONLY_TABLES]) {
      rows[tableName] = await reader.all(`SELECT * FROM ${tableName} ORDER BY 1, 2`);
    }
    return rows;
  });

/** Returns the files of one kind on Drive, with their `bytes`. */
export const listDriveFiles = ({ backend }, kind, email) =>
  backend.getFiles(email).filter(({ name }) => name.startsWith(`${kind}-`));

/** Adds a stain photo to an order's first garment. The file holds the text `content`. */
export const addPhoto = (context, { orderId, tagCodes }, content = "JPEG") =>
  addGarmentPhoto(context, {
    orderId,
    tagCode: tagCodes[0],
    kind: "stain",
    takenAt: context.clock.now(),
    image: { uri: `data:image/jpeg;base64,${btoa(content)}` },
  });
