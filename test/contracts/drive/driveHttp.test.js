import { createManualClock, LARGE_CONTENT, SMALL_CONTENT, startHttpFixture } from "./fixtures";
import { createErrorResponse, digestMd5 } from "./server/protocol";

const BACKEND_ERROR = createErrorResponse(503, "backendError");

describe("DriveClient over HTTP", () => {
  let clock, server, drive, createClient, requestAccessToken;

  const getHeaderValues = (name) => server.requests.flatMap(({ headers }) => headers[name] ?? []);
  const uploadFiles = (names) =>
    Promise.all(names.map((name) => drive.upload(name, SMALL_CONTENT)));

  beforeEach(async () => {
    clock = createManualClock();
    ({ server, drive, createClient, requestAccessToken } = await startHttpFixture({ clock }));
  });
  afterEach(() => server.close());

  describe("paging", () => {
    it("should continue past short and empty pages", async () => {
      await uploadFiles(["a", "b", "c", "d"]);
      server.settings.pageSizes = [2, 0, 1];
      const { files } = await drive.list();
      expect(files.map(({ name }) => name).sort()).toEqual(["a", "b", "c", "d"]);
    });

    it("should take serverTime from the first page", async () => {
      const json = { files: [], nextPageToken: "offset-0" };
      server.injectFault({ status: 200, json, headers: { Date: "Wed, 01 Apr 2026 09:59:00 GMT" } });
      expect((await drive.list()).serverTime).toBe(Date.parse("2026-04-01T09:59:00Z"));
    });

    it("should filter by the first name token and the creation time on the server", async () => {
      await drive.list({ namePrefix: "batch-a1-", createdAfter: clock.now() });
      expect(server.requests[0].url.searchParams.get("q")).toBe(
        "name contains 'batch' and createdTime > '2026-04-01T10:00:00.000Z'",
      );
    });

    it("should not return a partial list when a page token is rejected", async () => {
      await uploadFiles(["a", "b"]);
      server.settings.pageSizes = [1];
      server.injectFault(createErrorResponse(400, "invalid"), { skipCount: 1 });
      await expect(drive.list()).rejects.toThrow("DRIVE_UNAVAILABLE");
    });

    it("should not read an HTML response as an empty list", async () => {
      server.injectFault({ status: 200, body: "<html></html>" });
      await expect(drive.list()).rejects.toThrow("DRIVE_UNAVAILABLE");
    });
  });

  describe("upload", () => {
    it("should send 512 KiB chunks and report progress after each", async () => {
      const offsets = [];
      const onProgress = ({ transferredBytes }) => offsets.push(transferredBytes);
      await drive.upload("backup-a", LARGE_CONTENT, { onProgress });
      expect(offsets).toEqual([524_288, 1_048_576, 1_200_000]);
    });

    it("should continue from the Range of a 308 response", async () => {
      server.settings.storedChunkSizes = [262_144];
      await drive.upload("backup-a", LARGE_CONTENT);
      expect(getHeaderValues("content-range")).toEqual([
        "bytes 0-524287/1200000",
        "bytes 262144-786431/1200000",
        "bytes 786432-1199999/1200000",
      ]);
    });

    it("should query the offset and resend a chunk after a 503", async () => {
      server.injectFault(BACKEND_ERROR, { skipCount: 1 });
      await drive.upload("backup-a", LARGE_CONTENT);
      expect(getHeaderValues("content-range").slice(0, 3)).toEqual([
        "bytes 0-524287/1200000",
        "bytes */1200000",
        "bytes 0-524287/1200000",
      ]);
    });

    it.each([1, 3])("should not resend chunk %i when its response is lost", async (skipCount) => {
      server.injectFault({ isReset: true }, { skipCount, isCommitted: true });
      const file = await drive.upload("backup-a", LARGE_CONTENT);
      expect(getHeaderValues("content-range")).toHaveLength(4);
      expect((await drive.list()).files).toEqual([file]);
    });

    it("should fail when 308 responses never advance", async () => {
      server.injectFault({ status: 308 }, { skipCount: 1, count: Infinity });
      await expect(drive.upload("backup-a", LARGE_CONTENT)).rejects.toThrow("DRIVE_UNAVAILABLE");
    });

    it("should report an expired session as transient", async () => {
      server.injectFault(createErrorResponse(404, "notFound"), { skipCount: 2 });
      await expect(drive.upload("backup-a", LARGE_CONTENT)).rejects.toThrow("DRIVE_UNAVAILABLE");
    });

    it.each([9, 1_200_000])("should delete %i bytes stored with a wrong checksum", async (size) => {
      server.settings.isTruncatingUploads = true;
      const upload = drive.upload("backup-a", new Uint8Array(size));
      await expect(upload).rejects.toThrow("DRIVE_CHECKSUM_MISMATCH");
      expect((await drive.list()).files).toEqual([]);
    });

    it("should reject an update stored with a wrong checksum", async () => {
      const [{ id }] = await uploadFiles(["a"]);
      server.settings.isTruncatingUploads = true;
      await expect(drive.update(id, SMALL_CONTENT)).rejects.toThrow("DRIVE_CHECKSUM_MISMATCH");
    });
  });

  describe("download", () => {
    it("should request 512 KiB ranges and repeat only one that fails", async () => {
      const { id } = await drive.upload("backup-a", LARGE_CONTENT);
      server.injectFault({ isReset: true }, { skipCount: 1 });
      await drive.download(id);
      expect(getHeaderValues("range")).toEqual([
        "bytes=0-524287",
        "bytes=524288-1048575",
        "bytes=524288-1048575",
        "bytes=1048576-1572863",
      ]);
    });

    it("should accept a whole file when Range is ignored", async () => {
      server.injectFault({ status: 200, body: Buffer.from(LARGE_CONTENT) });
      expect(digestMd5(await drive.download("file-1"))).toBe(digestMd5(LARGE_CONTENT));
    });

    it("should fail when the file shrinks between ranges", async () => {
      const { id } = await drive.upload("backup-a", LARGE_CONTENT);
      server.injectFault({ status: 416 }, { skipCount: 1 });
      await expect(drive.download(id)).rejects.toThrow("DRIVE_UNAVAILABLE");
    });
  });

  describe("errors", () => {
    it("should refresh an expired token once for concurrent requests", async () => {
      server.settings.validAccessToken = "token-2";
      await uploadFiles(["a", "b", "c"]);
      expect(requestAccessToken.mock.calls).toEqual([[undefined], ["token-1"]]);
    });

    describe.each([
      ["JSON", () => drive.list()],
      ["media", () => drive.download("file-1")],
    ])("of a %s request", (_type, sendRequest) => {
      it.each([
        [401, "authError", "DRIVE_RECONNECT_REQUIRED", 2],
        [403, "insufficientPermissions", "DRIVE_RECONNECT_REQUIRED", 1],
        [403, "rateLimitExceeded", "DRIVE_RATE_LIMITED", 4],
        [403, "userRateLimitExceeded", "DRIVE_RATE_LIMITED", 4],
        [403, "storageQuotaExceeded", "DRIVE_STORAGE_FULL", 1],
        [403, "domainPolicy", "DRIVE_REJECTED", 1],
        [429, "tooManyRequests", "DRIVE_RATE_LIMITED", 4],
        [500, "backendError", "DRIVE_UNAVAILABLE", 4],
      ])("should map %i %s to %s after %i requests", async (status, reason, code, count) => {
        server.injectFault(createErrorResponse(status, reason), { count: Infinity });
        await expect(sendRequest()).rejects.toThrow(code);
        expect(server.requests).toHaveLength(count);
      });

      it("should map an HTML error page by its status", async () => {
        server.injectFault({ status: 502, body: "<html></html>" }, { count: Infinity });
        await expect(sendRequest()).rejects.toThrow("DRIVE_UNAVAILABLE");
      });
    });

    it("should succeed on the last retry", async () => {
      server.injectFault(BACKEND_ERROR, { count: 3 });
      await expect(drive.upload("a", SMALL_CONTENT)).resolves.toMatchObject({ sizeBytes: 9 });
    });

    it("should fail on a timeout without retrying", async () => {
      server.injectFault({ isUnanswered: true }, { count: Infinity });
      const client = createClient({ timeoutMs: 50, retryDelaysMs: [60_000] });
      await expect(client.list()).rejects.toThrow("DRIVE_TIMEOUT");
    });

    it("should cancel during a backoff delay", async () => {
      const controller = new AbortController();
      server.injectFault(BACKEND_ERROR);
      setTimeout(() => controller.abort(), 50);
      const listing = createClient({ retryDelaysMs: [60_000] }).list({ signal: controller.signal });
      await expect(listing).rejects.toThrow("DRIVE_CANCELLED");
    });
  });
});
