import { createDriveFakes } from "../../fakes/drive";
import { createManualClock, LARGE_CONTENT, SMALL_CONTENT, startHttpFixture } from "./fixtures";
import { createErrorResponse, digestMd5 } from "./server/protocol";

const RESPONSE_BY_CODE = {
  DRIVE_OFFLINE: { isReset: true },
  DRIVE_RATE_LIMITED: createErrorResponse(403, "userRateLimitExceeded"),
  DRIVE_RECONNECT_REQUIRED: createErrorResponse(401, "authError"),
  DRIVE_UNAVAILABLE: createErrorResponse(503, "backendError"),
};

const createFakeHarness = async (clock) => {
  const { drive, driveAuth } = createDriveFakes({ clock });
  await driveAuth.connect();
  return {
    drive,
    getRequestCount: () => drive.requests.length,
    failRequests: (code) => drive.injectFault({ code, count: Infinity }),
    loseNextResponse: () => drive.injectFault({ code: "DRIVE_OFFLINE", isResponseLost: true }),
    stallRequests: () => drive.setLatencyMs(60_000),
    setQuotaBytes: drive.backend.setQuotaBytes,
  };
};

const createHttpHarness = async (clock) => {
  const { drive, server } = await startHttpFixture({ clock });
  return {
    drive,
    getRequestCount: () => server.requests.length,
    failRequests: (code) => server.injectFault(RESPONSE_BY_CODE[code], { count: Infinity }),
    loseNextResponse: () => server.injectFault({ isReset: true }, { isCommitted: true }),
    stallRequests: () => server.injectFault({ isUnanswered: true }),
    setQuotaBytes: (quotaBytes) => Object.assign(server.settings, { quotaBytes }),
    close: server.close,
  };
};

describe.each([
  ["in-memory fake", createFakeHarness],
  ["HTTP client", createHttpHarness],
])("DriveClient contract: %s", (_name, createHarness) => {
  let clock;
  let harness;
  let drive;

  const listNames = async (options) => (await drive.list(options)).files.map(({ name }) => name);
  const uploadFiles = async (names) => {
    for (const name of names) {
      await drive.upload(name, SMALL_CONTENT);
      clock.advanceBy(1000);
    }
  };

  beforeEach(async () => {
    clock = createManualClock();
    harness = await createHarness(clock);
    drive = harness.drive;
  });
  afterEach(() => harness.close?.());

  describe.each([
    ["empty", new Uint8Array()],
    ["small", SMALL_CONTENT],
    ["subarray", LARGE_CONTENT.subarray(7, 600_000)],
    ["one-chunk", LARGE_CONTENT.subarray(0, 524_288)],
    ["two-chunk", LARGE_CONTENT.subarray(0, 1_048_576)],
    ["large", LARGE_CONTENT],
  ])("%s content", (_size, content) => {
    it("should download the uploaded bytes", async () => {
      const { id } = await drive.upload("backup-a", content);
      expect(digestMd5(await drive.download(id))).toBe(digestMd5(content));
    });

    it("should replace only the content on update", async () => {
      const file = await drive.upload("backup-a", Uint8Array.of(1));
      clock.advanceBy(1000);
      expect(await drive.update(file.id, content)).toEqual({ ...file, sizeBytes: content.length });
      expect(digestMd5(await drive.download(file.id))).toBe(digestMd5(content));
    });

    it("should end upload and download progress at the total size", async () => {
      const [onUploadProgress, onDownloadProgress] = [jest.fn(), jest.fn()];
      const { id } = await drive.upload("backup-a", content, { onProgress: onUploadProgress });
      await drive.download(id, { onProgress: onDownloadProgress });
      const expected = { transferredBytes: content.length, totalBytes: content.length };
      expect(onUploadProgress).toHaveBeenLastCalledWith(expected);
      expect(onDownloadProgress).toHaveBeenLastCalledWith(expected);
    });
  });

  describe("list", () => {
    it("should return each file's metadata and Drive's time", async () => {
      const { id } = await drive.upload('backup-"धुलाई"', SMALL_CONTENT);
      clock.advanceBy(5000);
      const createdAt = Date.parse("2026-04-01T10:00:00Z");
      expect(await drive.list()).toEqual({
        files: [{ id, name: 'backup-"धुलाई"', sizeBytes: 9, createdAt }],
        serverTime: Date.parse("2026-04-01T10:00:05Z"),
      });
    });

    it("should return files oldest first, duplicate names included", async () => {
      await uploadFiles(["c", "a", "b", "a"]);
      expect(await listNames()).toEqual(["c", "a", "b", "a"]);
    });

    it("should match namePrefix exactly", async () => {
      await uploadFiles(["batch-a1-x", "batch-b2-a1", "BATCH-a1-x", "old-batch-a1-x", "photo-a1"]);
      expect(await listNames({ namePrefix: "batch-a1" })).toEqual(["batch-a1-x"]);
    });

    it("should treat a quote in namePrefix as text", async () => {
      await uploadFiles(["ravi's-1", "ravi-2"]);
      expect(await listNames({ namePrefix: "ravi's" })).toEqual(["ravi's-1"]);
    });

    it("should exclude files created at or before createdAfter", async () => {
      await uploadFiles(["batch-1", "batch-2", "batch-3", "photo-4"]);
      const createdAfter = Date.parse("2026-04-01T10:00:01Z");
      expect(await listNames({ namePrefix: "batch-", createdAfter })).toEqual(["batch-3"]);
    });
  });

  describe("delete", () => {
    it("should remove the file", async () => {
      const { id } = await drive.upload("photo-a", SMALL_CONTENT);
      await drive.delete(id);
      expect(await listNames()).toEqual([]);
    });

    it("should succeed when the file does not exist", async () => {
      await expect(drive.delete("missing")).resolves.toBeUndefined();
    });
  });

  it("should return the account's e-mail address", async () => {
    expect(await drive.getAccountEmail()).toBe("shop@example.com");
  });

  it("should check an empty marker and list in two requests", async () => {
    const marker = await drive.upload("marker-a", new Uint8Array());
    const initialCount = harness.getRequestCount();
    await drive.download(marker.id);
    await drive.list({ namePrefix: "batch-a", createdAfter: clock.now() });
    expect(harness.getRequestCount() - initialCount).toBe(2);
  });

  describe("failures", () => {
    it.each(Object.keys(RESPONSE_BY_CODE))("should reject with %s", async (code) => {
      harness.failRequests(code);
      await expect(drive.list()).rejects.toMatchObject({ name: "DriveError", code });
    });

    it("should reject a download of a missing file", async () => {
      await expect(drive.download("missing")).rejects.toThrow("DRIVE_NOT_FOUND");
    });

    it("should reject an update of a missing file", async () => {
      await expect(drive.update("missing", SMALL_CONTENT)).rejects.toThrow("DRIVE_NOT_FOUND");
    });

    it.each([9, 1_200_000])(
      "should reject %i bytes over the quota and still list",
      async (size) => {
        await uploadFiles(["batch-1"]);
        harness.setQuotaBytes(10);
        const upload = drive.upload("batch-2", new Uint8Array(size));
        await expect(upload).rejects.toThrow("DRIVE_STORAGE_FULL");
        expect(await listNames()).toEqual(["batch-1"]);
      },
    );

    it("should keep a file whose upload response was lost", async () => {
      harness.loseNextResponse();
      await expect(drive.upload("batch-1", SMALL_CONTENT)).rejects.toThrow("DRIVE_OFFLINE");
      expect(await listNames()).toEqual(["batch-1"]);
    });

    it("should send nothing when the signal is already aborted", async () => {
      const upload = drive.upload("batch-1", SMALL_CONTENT, { signal: AbortSignal.abort() });
      await expect(upload).rejects.toThrow("DRIVE_CANCELLED");
      expect(harness.getRequestCount()).toBe(0);
    });

    it("should cancel a request in flight", async () => {
      const controller = new AbortController();
      harness.stallRequests();
      setTimeout(() => controller.abort(), 20);
      await expect(drive.list({ signal: controller.signal })).rejects.toThrow("DRIVE_CANCELLED");
    });
  });
});
