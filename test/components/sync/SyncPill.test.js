import { act, screen } from "@testing-library/react-native";

import { disconnectDrive } from "../../../src/services/sync/connection";
import { runSync } from "../../../src/services/sync/runSync";
import { MINUTE_MS } from "../../../src/utils/dates";
import { createSampleOrder } from "../../support/builders";
import { renderApp } from "../../support/renderApp";
import { advanceTime, createSyncedPhones } from "../../support/syncedPhones";

describe("SyncPill", () => {
  let first;
  let second;

  beforeEach(async () => {
    [first, second] = await createSyncedPhones();
    advanceTime([first, second], 40 * MINUTE_MS);
  });

  const renderHome = () => renderApp({ business: first, role: "counter" });

  it("should sync on a tap and refresh Home with what arrived", async () => {
    const app = await renderHome();
    await createSampleOrder(second);
    await runSync(second.owner);
    await app.tap(/Synced 10:40/);

    expect(await screen.findByText("This phone is up to date")).toBeOnTheScreen();
    expect(await screen.findByText("₹212.40")).toBeOnTheScreen();
  });

  it("should count the changes made offline until the connection returns", async () => {
    first.owner.network.setState({ isOnline: false });
    await renderHome();
    expect(await screen.findByText("Offline")).toBeOnTheScreen();

    await act(() => createSampleOrder(first));
    expect(await screen.findByText("1 waiting")).toBeOnTheScreen();

    await act(async () => first.owner.network.setState({ isOnline: true }));
    expect(await screen.findByText(/Synced 10:40/)).toBeOnTheScreen();
  });

  it("should tell staff what the owner must do when Google has signed the phone out", async () => {
    first.owner.driveAuth.revokeGrant();
    const app = await renderHome();
    await app.tap("Reconnect");

    expect(await screen.findByText(/The owner needs to reconnect/)).toBeOnTheScreen();
  });

  it("should tell staff that sync is off when one of several phones is disconnected", async () => {
    await disconnectDrive(first.owner);
    const app = await renderHome();
    await app.tap("Sync is off");

    expect(await screen.findByText(/not syncing with your other phones/)).toBeOnTheScreen();
  });

  it("should tell staff to fix a wrong clock", async () => {
    first.clock.advance(60 * MINUTE_MS);
    const app = await renderHome();
    await app.tap("Check clock");

    expect(await screen.findByText(/Turn on automatic date and time/)).toBeOnTheScreen();
  });
});
