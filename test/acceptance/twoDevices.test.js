import { renderAsync, screen } from "@testing-library/react-native";

import App from "../../src/App";
import { openBackupScreen } from "../components/backup/openBackupScreen";
import { createFilePhone, createSecondAdapters } from "../support/backups";
import { renderApp, renderFirstRun } from "../support/renderApp";

// The test launches the app four times.
jest.setTimeout(180_000);

describe("two devices", () => {
  it("should show a customer created on A on B once both have synced (check 11)", async () => {
    const phone = await createFilePhone();
    const deviceA = await renderApp({ business: phone });
    await openBackupScreen(deviceA);
    await deviceA.tap("Connect Google Drive");
    await screen.findByText(/^Last backup/);
    await screen.unmountAsync();

    const deviceB = await renderFirstRun({ adapters: createSecondAdapters(phone) });
    await deviceB.tap("Join or restore a business");
    await deviceB.tap("Sign in with Google");
    await deviceB.tap("Sample Dry Cleaners");
    await deviceB.signIn("counter");
    await screen.findByText(/^Synced/);

    await deviceA.restart();
    await deviceA.signIn("owner");
    await deviceA.tap("Customers");
    await deviceA.tap("Add customer");
    await deviceA.fill("Name", "Meera Nair");
    await deviceA.fill("Phone", "9812345678");
    await deviceA.tap("Save");
    await screen.findByText("Meera Nair");
    await deviceA.tap("Back");
    await openBackupScreen(deviceA);
    await deviceA.tap("Sync now");
    await screen.findByText("This phone is up to date");

    // B launches on the database that it joined, not on the empty one that `restart` would reuse.
    await screen.unmountAsync();
    await renderAsync(<App adapters={deviceB.adapters} />);
    await deviceB.signIn("counter");
    await deviceB.tap("Customers");

    expect(await screen.findByText("Meera Nair")).toBeOnTheScreen();
  });
});
