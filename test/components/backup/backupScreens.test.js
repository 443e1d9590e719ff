import { writeFileSync } from "node:fs";

import { act, renderAsync, screen, waitFor } from "@testing-library/react-native";

import App from "../../../src/App";
import { backUpToDrive } from "../../../src/services/backup/driveBackups";
import { getAccountEmail } from "../../../src/services/sync/connection";
import { runSync } from "../../../src/services/sync/runSync";
import { DAY_MS, MINUTE_MS } from "../../../src/utils/dates";
import {
  createBackupBytes,
  createConnectedPhone,
  createFilePhone,
  createSecondAdapters,
} from "../../support/backups";
import { createSampleOrder } from "../../support/builders";
import { createAdapters, renderApp, renderFirstRun } from "../../support/renderApp";
import { listDriveFiles } from "../../support/syncedPhones";
import { createUserActions } from "../../support/userActions";
import { openBackupScreen } from "./openBackupScreen";

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** On mobile data, so that no weekly backup starts. */
const renderBackupScreen = async (phone) => {
  phone.owner.network.setState({ isWifi: false });
  return openBackupScreen(await renderApp({ business: phone }));
};

const pickFile = async (app, bytes) => {
  app.adapters.documentPicker.setNextFile({ name: "backup.zip", bytes });
  await app.tap("Restore from a file");
};

describe("BackupSyncScreen", () => {
  it("should offer only backup files in a build without Drive", async () => {
    const phone = await createFilePhone();
    phone.owner.driveAuth.isConfigured = false;
    await renderBackupScreen(phone);

    await expectText(/Google Drive is not set up in this build/);
    await expectText("Save to a file");
    expect(screen.queryByText("Connect Google Drive")).toBeNull();
  });

  it("should say what to do when Drive access is not granted", async () => {
    const app = await renderBackupScreen(await createFilePhone());
    app.adapters.driveAuth.setSignInResult({ errorCode: "DRIVE_SCOPE_DENIED" });
    await app.tap("Connect Google Drive");

    await expectText(/tick the box/);
  });

  it("should sync again after reconnecting an expired sign-in", async () => {
    const phone = await createConnectedPhone();
    phone.owner.driveAuth.revokeGrant();
    await createSampleOrder(phone);
    const app = await renderBackupScreen(phone);
    await expectText("1 change waiting");
    await app.tap("Reconnect");

    await expectText("Everything is synced");
  });

  it("should disconnect after asking", async () => {
    const app = await renderBackupScreen(await createConnectedPhone());
    await app.tap("Disconnect Google Drive");
    await app.tap("Disconnect");

    await expectText("Connect Google Drive");
    expect(await getAccountEmail(app.adapters)).toBeNull();
  });

  it("should make a backup asked for offline when the connection returns after a restart", async () => {
    const phone = await createConnectedPhone();
    phone.owner.network.setState({ isOnline: false });
    const app = await renderBackupScreen(phone);
    await app.tap("Back up now");
    await expectText("Starts when the internet is back");

    await app.restart();
    await app.signIn("owner");
    await openBackupScreen(app);
    await act(async () => phone.owner.network.setState({ isOnline: true }));

    await expectText(/^Last backup 7 Jan/);
    expect(listDriveFiles(phone, "backup")).toHaveLength(1);
  });

  it("should keep showing why a backup failed after later syncs", async () => {
    const phone = await createConnectedPhone();
    const app = await renderBackupScreen(phone);
    phone.backend.setQuotaBytes(0);
    await app.tap("Back up now");
    await screen.findByText(/Google Drive is full/);
    await app.tap("Sync now");
    await screen.findByText("This phone is up to date");

    await expectText(/Google Drive is full/);
  });

  it("should stop a running backup", async () => {
    const phone = await createConnectedPhone();
    const { upload } = phone.drive;
    phone.drive.upload = (...parameters) => {
      phone.drive.setLatencyMs(DAY_MS);
      return upload(...parameters);
    };
    const app = await renderBackupScreen(phone);
    await app.tap("Back up now");
    await expectText("Making the backup…");
    await app.tap("Stop");

    await expectText(/The last try did not finish/);
    expect(listDriveFiles(phone, "backup")).toEqual([]);
  });

  it("should turn the weekly backup off", async () => {
    const app = await renderBackupScreen(await createConnectedPhone());
    await app.tap("Weekly backup");

    expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen();
  });

  it("should rename a phone", async () => {
    const app = await renderBackupScreen(await createConnectedPhone());
    await app.tap("First phone");
    await app.fill("Name", "Front desk");
    await app.tap("Save");

    await expectText("Front desk");
  });

  it("should restore from Drive without losing an order saved since", async () => {
    const phone = await createConnectedPhone();
    await backUpToDrive(phone.owner);
    const app = await renderBackupScreen(phone);
    await app.tap("Restore a backup");
    await act(() => createSampleOrder(phone));
    await app.tap("Newest");
    await expectText("This phone has just synced, so nothing is lost.");
    await app.tap("Restore");
    await app.signIn("owner");

    await expectText("₹212.40");
    expect(phone.owner.sqlite.listFiles()).toContain("kalaf-1.db");
  });

  it("should say what a restore from a file would lose", async () => {
    const phone = await createFilePhone();
    const bytes = await createBackupBytes(phone);
    phone.clock.advance(MINUTE_MS);
    await createSampleOrder(phone);
    await pickFile(await renderBackupScreen(phone), bytes);

    await expectText(/^Backed up 7 Jan, 10:00/);
    await expectText("Everything entered since this backup will be lost.");
    await expectText("Orders you would lose");
  });

  it("should explain a file that is not a backup", async () => {
    await pickFile(await renderBackupScreen(await createFilePhone()), Uint8Array.of(1, 2, 3));

    await expectText(/This file is not a Kalaf backup/);
  });
});

describe("reconnecting with a different Google account", () => {
  const email = "personal@example.com";

  it("should upload the business only after the owner confirms the account", async () => {
    const phone = await createConnectedPhone();
    phone.owner.driveAuth.revokeGrant();
    phone.owner.driveAuth.setSignInResult({ email });
    const app = await renderBackupScreen(phone);
    await app.tap("Reconnect");
    await expectText("Is this the right account?");
    expect(await getAccountEmail(phone.owner)).toBeNull();
    await app.tap("Yes, use it");

    await waitFor(() => expect(listDriveFiles(phone, "batch", email)).toHaveLength(1));
    await expectText("Everything is synced");
  });
});

describe("connecting a Drive that holds another business", () => {
  let otherPhone;
  let app;

  beforeEach(async () => {
    otherPhone = await createConnectedPhone();
    await createSampleOrder(otherPhone);
    await runSync(otherPhone.owner);
    app = await renderBackupScreen(await createFilePhone(createSecondAdapters(otherPhone)));
    await app.tap("Connect Google Drive");
    await screen.findByText("This Drive holds another business");
  });

  it("should upload this business only once the owner keeps them apart", async () => {
    expect(listDriveFiles(otherPhone, "marker")).toHaveLength(1);
    await app.tap("Keep them apart");

    await expectText("Everything is synced");
    expect(listDriveFiles(otherPhone, "marker")).toHaveLength(2);
  });

  it("should offer a backup file of this business before joining the other", async () => {
    await app.tap("Sample Dry Cleaners");
    await expectText(/will be removed from this phone/);
    await app.tap("Save a backup file first");
    await waitFor(() => expect(app.adapters.sharing.outbox).toHaveLength(1));
    await app.tap("Join");
    await app.signIn("owner");

    await expectText("₹212.40");
  });

  it("should sign out of Google when the question is dismissed", async () => {
    await app.tap("Dismiss");

    await waitFor(() => expect(app.adapters.driveAuth.hasGrant()).toBe(false));
  });
});

describe("BackupReminder", () => {
  it("should remind the owner until a backup file is saved", async () => {
    const phone = await createFilePhone();
    phone.clock.advance(8 * DAY_MS);
    const app = await renderApp({ business: phone });
    await app.tap("No backup for 8 days");
    await app.tap("Save to a file");
    await expectText(/^Last made 15 Jan/);
    await app.tap("Back");

    await expectText("Orders by stage");
    await waitFor(() => expect(screen.queryAllByText(/No backup for/).length).toBe(0));
  });
});

describe("JoinBusinessScreen", () => {
  it("should warn that Android adds the account to the phone", async () => {
    const app = await renderFirstRun();
    await app.tap("Join or restore a business");

    await expectText(/adds the Google account to this phone.*kept only for the shop/);
  });

  it("should say what to do when the account holds no business", async () => {
    const app = await renderFirstRun();
    await app.tap("Join or restore a business");
    await app.tap("Sign in with Google");

    await expectText(/connect this same Google account/);
  });

  it("should restore beside a database that does not open", async () => {
    const phone = await createFilePhone();
    const adapters = createAdapters(createSecondAdapters(phone));
    const corruptContent = "not a database".repeat(100);
    writeFileSync(adapters.sqlite.getFilePath("kalaf.db"), corruptContent);
    await renderAsync(<App adapters={adapters} />);
    const app = { ...createUserActions(), adapters };

    await app.tap("Restore a backup");
    await pickFile(app, await createBackupBytes(phone));
    await screen.findByText("Restore this backup?");
    await app.tap("Restore");

    await expectText("Choose your name and enter your PIN");
    const keptBytes = await adapters.sqlite.readFileRange("kalaf.db", 0, 2000);
    expect(new TextDecoder().decode(keptBytes)).toBe(corruptContent);
  });
});
