// Connecting and restoring change a shop, so each scene starts in an empty browser profile.
import { DAMAGE_REQUEST_KEY, DEVICE_NAME_KEY, DRIVE_FAULT_KEY } from "../../dev/storageKeys";
import { DAY_MS } from "../../src/utils/dates";
import { completeFirstRun } from "../support/firstRun";

const LONG_TASK = { timeout: 120_000 };

/** Sets what the dev panel would, and reloads. */
const storeAndReload = async ({ page }, key, value) => {
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
  await page.reload();
};

const startDemoShop = async ({ page, openDemoShop, signIn }) => {
  await page.reload();
  await openDemoShop();
  await signIn("owner");
};

const openBackupScreen = async ({ t, tap }) => {
  await tap(t("more.title"));
  await tap(t("settings.title"));
  await tap(t("backup.title"));
};

const waitForBackup = ({ t, waitForText }) =>
  waitForText(new RegExp(t("backup.drive.lastBackup", { time: "\\d.*" })), LONG_TASK);

const chooseBusiness = ({ t, tap }) => tap(new RegExp(t("backup.join.updatedAt", { time: ".*" })));

const pickFile = async ({ page, t, tap }, file) => {
  const fileChooser = page.waitForEvent("filechooser");
  await tap(t("backup.file.restore"));
  await (await fileChooser).setFiles(file);
};

const showDriveBackups = async (app) => {
  const { capture, t, tap, waitForText } = app;
  await openBackupScreen(app);
  await capture("disconnected");
  await tap(t("backup.connect.action"));
  await waitForText(t("sync.steps.preparing"));
  await capture("first-sync");
  await waitForBackup(app);
  await capture("connected");
  await tap(t("backup.drive.restore"));
  await capture("list");
  await tap(t("backup.drive.newest"));
  await waitForText(t("backup.restore.confirmTitle"));
  await capture("confirm-restore");
  await tap(t("backup.restore.confirm"));
  await capture("restoring");
  await waitForText(t("auth.instruction"), LONG_TASK);
};

const showJoin = async (app) => {
  const { capture, fill, page, signIn, startEmpty, t, tap, waitForText } = app;
  await storeAndReload(app, DEVICE_NAME_KEY, "B");
  await startEmpty();
  await tap(t("backup.join.title"));
  await capture("join");
  await tap(t("backup.join.signIn"));
  await capture("join-choose");
  await chooseBusiness(app);
  await waitForText(t("auth.instruction"), LONG_TASK);
  await signIn("owner");
  await openBackupScreen(app);
  await tap(t("backup.phones.current"));
  await fill(t("common.name"), "Workshop");
  await capture("rename-phone");
  await tap(t("common.save"));
  await page.getByText(t("backup.disconnect.action")).scrollIntoViewIfNeeded();
  await capture("phones");
};

const showFailures = async (app) => {
  const { capture, signIn, t, tap, waitForText } = app;
  await storeAndReload(app, DEVICE_NAME_KEY, "A");
  for (const [faultName, stateKey] of [
    ["full", "unfinished"],
    ["offline", "queuedOffline"],
  ]) {
    await storeAndReload(app, DRIVE_FAULT_KEY, faultName);
    await signIn("owner");
    await openBackupScreen(app);
    await tap(t("backup.drive.backUp"));
    await waitForText(t(`backup.drive.${stateKey}`), LONG_TASK);
    await capture(faultName);
  }
  await tap(t("backup.disconnect.action"));
  await capture("disconnect");
};

export const scenes = [
  {
    name: "reminder",
    isEmpty: true,
    run: async (app) => {
      await startDemoShop(app);
      await app.page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
      await app.page.reload();
      await app.signIn("owner");
      await app.capture();
    },
  },
  {
    name: "drive",
    isEmpty: true,
    run: async (app) => {
      await startDemoShop(app);
      await showDriveBackups(app);
      await app.signIn("owner");
      await openBackupScreen(app);
      await waitForBackup(app);
      await showJoin(app);
      await showFailures(app);
    },
  },
  {
    name: "file",
    isEmpty: true,
    run: async (app) => {
      const { capture, page, t, tap, waitForText } = app;
      await tap(t("backup.join.title"));
      await tap(t("backup.join.signIn"));
      await capture("join-empty");

      await startDemoShop(app);
      await openBackupScreen(app);
      const download = page.waitForEvent("download", LONG_TASK);
      await tap(t("backup.file.save"));
      await capture("saving");
      const backupPath = await (await download).path();

      await pickFile(app, { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("x") });
      await capture("file-refused");
      await tap(t("common.close"));
      await pickFile(app, backupPath);
      await waitForText(t("backup.restore.confirmTitle"));
      await capture("confirm-file");

      await storeAndReload(app, DAMAGE_REQUEST_KEY, "true");
      await waitForText(t("backup.restore.title"));
      await capture("open-failure");
      await tap(t("backup.restore.title"));
      await capture("recovery");
      await pickFile(app, backupPath);
      await waitForText(t("backup.restore.confirmTitle"));
      await capture("confirm-recovery");
      await tap(t("backup.restore.confirm"));
      await waitForText(t("auth.instruction"), LONG_TASK);

      await storeAndReload(app, DRIVE_FAULT_KEY, "notConfigured");
      await app.signIn("owner");
      await openBackupScreen(app);
      await capture("not-configured");
    },
  },
  {
    name: "other-business",
    isEmpty: true,
    run: async (app) => {
      const { capture, t, tap, waitForText } = app;
      await completeFirstRun(app);
      await openBackupScreen(app);
      await tap(t("backup.connect.action"));
      await waitForBackup(app);

      // A slow Drive keeps the join's progress sheet open.
      await storeAndReload(app, `B-${DRIVE_FAULT_KEY}`, "slow");
      await waitForText(t("auth.forgotPin"));
      await storeAndReload(app, DEVICE_NAME_KEY, "B");
      await app.startEmpty();
      await completeFirstRun(app);
      await openBackupScreen(app);
      await tap(t("backup.connect.action"));
      await waitForText(t("backup.join.otherTitle"));
      await capture();
      await chooseBusiness(app);
      await capture("confirm-join");
      await tap(t("backup.join.confirm"));
      await tap(t("common.dismiss"));
      await capture("confirm-stop");
      await waitForText(t("auth.instruction"), LONG_TASK);
    },
  },
];
