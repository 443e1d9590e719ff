import { setTimeout as delay } from "node:timers/promises";

import { createOrder } from "../../src/services/orders/createOrder";
import { buildOrderInput } from "./benchmarkInputs";
import { getPercentiles } from "./statistics";

const WARM_UP = { minRoundCount: 1, maxRoundCount: 20, budgetMs: 200 };
const MEASUREMENT = { minRoundCount: 7, maxRoundCount: 100, budgetMs: 1200 };
const SAVE_INTERVAL_MS = 100;

const timeCall = async (shop, call) => {
  const initialCount = shop.statements.count;
  const startMs = performance.now();
  await call();
  const durationMs = performance.now() - startMs;
  return { durationMs, statementCount: shop.statements.count - initialCount };
};

const summarizeSamples = (samples) => {
  const { median, p95 } = getPercentiles(samples.map((sample) => sample.durationMs));
  const statementCount = getPercentiles(samples.map((sample) => sample.statementCount)).median;
  return { medianMs: median, p95Ms: p95, statementCount };
};

/** Each round calls every shop once, so that a change in machine load affects them equally. */
const collectRounds = async (shops, { service, prepare }, limits) => {
  const rounds = [];
  const deadlineMs = performance.now() + limits.budgetMs;
  while (rounds.length < limits.maxRoundCount) {
    const samples = [];
    for (const shop of shops) {
      const input = await prepare?.(shop);
      samples.push(await timeCall(shop, () => service(shop.context, input)));
    }
    rounds.push(samples);
    if (rounds.length >= limits.minRoundCount && performance.now() > deadlineMs) break;
  }
  return rounds;
};

/** Returns `{ medianMs, p95Ms, statementCount }` for each of `shops`. */
export const measureService = async (shops, benchmark) => {
  await collectRounds(shops, benchmark, WARM_UP);
  const rounds = await collectRounds(shops, benchmark, MEASUREMENT);
  return shops.map((_, index) => summarizeSamples(rounds.map((samples) => samples[index])));
};

/**
 * The phone runs `readConcurrently` on a second connection and thread, which node-sqlite3-wasm
 * cannot. Returns the database, and a clock that stands still during those reads.
 */
const excludeConcurrentReads = (database) => {
  let excludedMs = 0;
  const readConcurrently = (work) =>
    database.read(async (reader) => {
      const startMs = performance.now();
      const result = await work(reader);
      excludedMs += performance.now() - startMs;
      return result;
    });
  return {
    database: { ...database, readConcurrently },
    getTimeMs: () => performance.now() - excludedMs,
  };
};

/**
 * Runs a long task once while an order is saved every SAVE_INTERVAL_MS. `maxSaveMs` counts from
 * when a save was due, so it includes the wait for the event loop and for the database queue.
 */
export const measureTask = async (shop, { service, prepare, isExclusive }) => {
  const input = await prepare?.(shop);
  const orderInput = await buildOrderInput(shop);
  const { database, getTimeMs } = excludeConcurrentReads(shop.context.database);
  const peaks = { maxSaveMs: null, peakHeapBytes: 0 };
  let isRunning = true;

  const sampleUntilDone = async () => {
    while (isRunning) {
      const dueMs = getTimeMs() + SAVE_INTERVAL_MS;
      await delay(SAVE_INTERVAL_MS);
      const { heapUsed, arrayBuffers } = process.memoryUsage();
      peaks.peakHeapBytes = Math.max(peaks.peakHeapBytes, heapUsed + arrayBuffers);
      if (isExclusive) continue;
      await createOrder(shop.context, orderInput);
      peaks.maxSaveMs = Math.max(peaks.maxSaveMs, Math.round(getTimeMs() - dueMs));
    }
  };
  const runTask = () =>
    service({ ...shop.context, database }, input).finally(() => (isRunning = false));

  globalThis.gc();
  shop.statements.isAsynchronous = true;
  const [, sample] = await Promise.all([sampleUntilDone(), timeCall(shop, runTask)]);
  shop.statements.isAsynchronous = false;
  return { ...summarizeSamples([sample]), ...peaks };
};
