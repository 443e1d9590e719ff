import { disconnectDrive } from "../../../src/services/sync/connection";
import { runSync } from "../../../src/services/sync/runSync";
import { createSyncScheduler } from "../../../src/services/sync/syncScheduler";
import { createSampleOrder, readBalance } from "../../support/builders";
import { createSyncedPhones } from "../../support/syncedPhones";

const createFakeAppState = () => {
  const listeners = new Set();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsActive: (value) => {
      isActive = value;
      listeners.forEach((listener) => listener());
    },
  };
};

describe("createSyncScheduler", () => {
  let first;
  let second;
  let appState;
  let afterSync;
  let scheduler;
  let stopScheduler;
  /** Seconds after launch at which each sync listed Drive. */
  let syncTimes;

  const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
  const startScheduler = async () => {
    stopScheduler = scheduler.start();
    await advanceSeconds(0);
  };

  beforeEach(async () => {
    [first, second] = await createSyncedPhones();
    jest.useFakeTimers({ now: 0 });
    syncTimes = [];
    const { list } = first.drive;
    jest.spyOn(first.drive, "list").mockImplementation((options) => {
      syncTimes.push(Date.now() / 1000);
      return list(options);
    });
    appState = createFakeAppState();
    afterSync = jest.fn();
    const context = { ...first.owner, clock: { ...first.clock, monotonicNow: Date.now } };
    scheduler = createSyncScheduler({ context, timers: globalThis, appState, afterSync });
  });

  afterEach(() => {
    stopScheduler();
    jest.useRealTimers();
  });

  it("should sync on launch and then every minute", async () => {
    await startScheduler();
    await advanceSeconds(150);

    expect(syncTimes).toEqual([0, 60, 120]);
  });

  it("should sync once, three seconds after the first of several writes", async () => {
    await startScheduler();
    await createSampleOrder(first);
    await advanceSeconds(2);
    await createSampleOrder(first);
    await advanceSeconds(30);

    expect(syncTimes).toEqual([0, 3]);
  });

  it("should not sync again because of rows that it merged", async () => {
    await createSampleOrder(second);
    await runSync(second.owner);
    await startScheduler();
    await advanceSeconds(30);

    expect(await readBalance(first, "receivables")).toBe(21240);
    expect(syncTimes).toEqual([0]);
  });

  it("should sync on leaving and on returning to the foreground, and not in between", async () => {
    await startScheduler();
    await advanceSeconds(10);
    appState.setIsActive(false);
    await advanceSeconds(600);
    appState.setIsActive(true);
    await advanceSeconds(60);

    expect(syncTimes).toEqual([0, 10, 610, 670]);
  });

  it("should wait while offline and sync when the connection returns", async () => {
    first.owner.network.setState({ isOnline: false });
    await startScheduler();
    await advanceSeconds(200);
    first.owner.network.setState({ isOnline: true });
    await advanceSeconds(0);

    expect(syncTimes).toEqual([200]);
  });

  it("should make no request and set no timer while Drive is not connected", async () => {
    await disconnectDrive(first.owner);
    await startScheduler();
    await createSampleOrder(first);
    await advanceSeconds(0);

    expect(syncTimes).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it("should double the retry delay up to five minutes, whatever is written", async () => {
    first.drive.injectFault({ method: "list", code: "DRIVE_RATE_LIMITED", count: 8 });
    await startScheduler();
    await createSampleOrder(first);
    await advanceSeconds(1430);

    expect(syncTimes).toEqual([0, 15, 45, 105, 225, 465, 765, 1065, 1365, 1425]);
  });

  it("should keep a failure in its state until a sync on demand succeeds", async () => {
    first.drive.injectFault({ code: "DRIVE_STORAGE_FULL" });
    await startScheduler();
    expect(scheduler.store.getState().error).toMatchObject({ code: "DRIVE_STORAGE_FULL" });

    expect(await scheduler.requestSync()).toBeNull();
    expect(scheduler.store.getState().error).toBeNull();
  });

  it("should run one more sync for all the requests made during a sync", async () => {
    first.drive.setLatencyMs(1000);
    await startScheduler();
    scheduler.requestSync();
    scheduler.requestSync();
    await advanceSeconds(30);

    expect(syncTimes).toEqual([1, 3]);
  });

  it("should cancel a running sync for an exclusive task, and sync only after it", async () => {
    first.drive.setLatencyMs(1000);
    await startScheduler();
    scheduler.runExclusive(() => new Promise((resolve) => setTimeout(resolve, 100_000)));
    scheduler.requestSync();
    await advanceSeconds(102);

    expect(syncTimes).toEqual([101]);
    expect(scheduler.store.getState().error).toBeNull();
  });

  it("should abort an exclusive task on cancel", async () => {
    await startScheduler();
    first.drive.setLatencyMs(1000);
    const task = scheduler.runExclusive(({ signal }) => first.drive.getAccountEmail({ signal }));
    scheduler.cancel();

    await expect(task).rejects.toMatchObject({ code: "DRIVE_CANCELLED" });
  });

  it("should call afterSync after a good sync only", async () => {
    first.drive.injectFault({ method: "list" });
    await startScheduler();
    expect(afterSync).toHaveBeenCalledTimes(0);

    await advanceSeconds(15);
    expect(afterSync).toHaveBeenCalledTimes(1);
  });

  it("should report a failure of afterSync without delaying syncs", async () => {
    const afterSyncError = new Error("backup failed");
    afterSync.mockRejectedValue(afterSyncError);
    await startScheduler();
    await advanceSeconds(60);

    expect(syncTimes).toEqual([0, 60]);
    expect(scheduler.store.getState()).toMatchObject({ error: null, afterSyncError });
  });

  it("should do nothing once stopped", async () => {
    await startScheduler();
    stopScheduler();
    await createSampleOrder(first);
    appState.setIsActive(true);
    await advanceSeconds(600);

    expect(syncTimes).toEqual([0]);
  });
});
