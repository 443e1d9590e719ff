import axios from "axios";

import { createDriveAuth } from "../../../src/adapters/drive/driveAuth";
import { createDriveClient } from "../../../src/adapters/drive/driveClient";
import { startDriveServer } from "./server/driveServer";
import { digestMd5 } from "./server/protocol";

// Otherwise axios routes loopback requests through HTTP_PROXY when that variable is set.
axios.defaults.proxy = false;

export const SMALL_CONTENT = Uint8Array.from([0, 13, 10, 45, 45, 128, 255, 13, 10]);

/** Two full chunks and a partial one. The period is prime, so a misplaced chunk changes the digest. */
export const LARGE_CONTENT = new Uint8Array(1_200_000).map((_, index) => index % 251);

export const createManualClock = () => {
  let epochMs = Date.parse("2026-04-01T10:00:00Z");
  return {
    now: () => epochMs,
    advanceBy(durationMs) {
      epochMs += durationMs;
    },
  };
};

/** Connects the real client to a new loopback Drive. Tokens are issued as token-1, token-2, … */
export const startHttpFixture = async ({ clock = createManualClock() } = {}) => {
  const server = await startDriveServer({ clock });
  const requestAccessToken = jest.fn(async () => `token-${requestAccessToken.mock.calls.length}`);
  const driveAuth = createDriveAuth({ requestAccessToken });
  const createClient = (options) =>
    createDriveClient({
      driveAuth,
      digestMd5,
      baseUrl: server.baseUrl,
      retryDelaysMs: [1, 1, 1],
      ...options,
    });
  return { server, requestAccessToken, createClient, drive: createClient() };
};
