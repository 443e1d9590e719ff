import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import {
  convertToFileResource,
  createErrorResponse,
  createMediaResponse,
  matchesQuery,
  parseMultipartBody,
} from "./protocol";

const CHUNK_UNIT_BYTES = 256 * 1024;
const NOT_FOUND = createErrorResponse(404, "notFound");

/**
 * The Drive v3 endpoints that the app uses. It shares no code with the client or the fake, and
 * asserts on requests that Google's reference does not allow.
 */
export const createDriveApi = ({ clock, settings }) => {
  const files = new Map();
  const sessions = new Map();

  const listFiles = (query) => {
    assert.equal(query.get("spaces"), "appDataFolder");
    const matches = [...files.values()].filter((file) => matchesQuery(file, query.get("q")));
    const [, fileFields] = /^nextPageToken,files\((.+)\)$/.exec(query.get("fields"));
    const start = Number(query.get("pageToken")?.replace("offset-", "") ?? 0);
    const end = start + (settings.pageSizes.shift() ?? Math.min(query.get("pageSize"), 1000));
    // Without orderBy the order is unspecified.
    const page = matches.reverse().slice(start, end);
    const nextPageToken = end < matches.length ? `offset-${end}` : undefined;
    const resources = page.map((file) => convertToFileResource(file, fileFields));
    return { status: 200, json: { nextPageToken, files: resources } };
  };

  const saveFile = ({ fileId, metadata, content, fields }) => {
    const otherFiles = [...files.values()].filter(({ id }) => id !== fileId);
    const usedBytes = otherFiles.reduce((sum, file) => sum + file.content.length, content.length);
    if (usedBytes > settings.quotaBytes) return createErrorResponse(403, "storageQuotaExceeded");
    assert.equal(metadata.parents?.join(), fileId ? undefined : "appDataFolder");

    const file = files.get(fileId) ?? { id: randomUUID(), createdAt: clock.now(), ...metadata };
    file.content = settings.isTruncatingUploads ? content.subarray(1) : content;
    files.set(file.id, file);
    return { status: 200, json: convertToFileResource(file, fields) };
  };

  const startUpload = (request, fileId) => {
    const { origin, searchParams } = request.url;
    const target = { fileId, fields: searchParams.get("fields") };
    if (searchParams.get("uploadType") === "multipart") {
      return saveFile({ ...target, ...parseMultipartBody(request) });
    }
    assert.equal(searchParams.get("uploadType"), "resumable");
    const uploadId = randomUUID();
    const metadata = JSON.parse(request.body);
    sessions.set(uploadId, { ...target, metadata, content: Buffer.alloc(0) });
    const location = `${origin}/upload/drive/v3/files?uploadType=resumable&upload_id=${uploadId}`;
    return { status: 200, headers: { Location: location } };
  };

  const continueUpload = ({ url, headers, body }) => {
    const session = sessions.get(url.searchParams.get("upload_id"));
    const rangeMatch = /^bytes (?:(\d+)-(\d+)|\*)\/(\d+)$/.exec(headers["content-range"]);
    const [first, last, totalBytes] = rangeMatch.slice(1).map(Number);
    if (body.length > 0) {
      assert.equal(first, session.content.length);
      assert.equal(last, first + body.length - 1);
      assert.ok(last === totalBytes - 1 || body.length % CHUNK_UNIT_BYTES === 0);
      const storedBytes = body.subarray(0, settings.storedChunkSizes.shift());
      session.content = Buffer.concat([session.content, storedBytes]);
    }
    const { length } = session.content;
    if (length === totalBytes) return (session.response ??= saveFile(session));
    return { status: 308, headers: length > 0 ? { Range: `bytes=0-${length - 1}` } : {} };
  };

  return (request) => {
    const { pathname, searchParams } = request.url;
    const fileId = /\/files\/(.+)$/.exec(pathname)?.[1];
    if (fileId && !files.has(fileId)) return NOT_FOUND;

    switch (`${request.method} ${fileId ? pathname.replace(fileId, ":id") : pathname}`) {
      case "GET /drive/v3/about":
        assert.equal(searchParams.get("fields"), "user(emailAddress)");
        return { status: 200, json: { user: { emailAddress: "shop@example.com" } } };
      case "GET /drive/v3/files":
        return listFiles(searchParams);
      case "GET /drive/v3/files/:id":
        assert.equal(searchParams.get("alt"), "media");
        return createMediaResponse(files.get(fileId).content, request.headers.range);
      case "DELETE /drive/v3/files/:id":
        files.delete(fileId);
        return { status: 204 };
      case "POST /upload/drive/v3/files":
      case "PATCH /upload/drive/v3/files/:id":
        return startUpload(request, fileId);
      case "PUT /upload/drive/v3/files":
        return continueUpload(request);
      default:
        return NOT_FOUND;
    }
  };
};
