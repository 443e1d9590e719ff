import assert from "node:assert/strict";
import { createHash } from "node:crypto";

const DEFAULT_FILE_FIELDS = "kind,id,name,mimeType";

export const digestMd5 = (bytes) => createHash("md5").update(bytes).digest("hex");

/** Builds a response in the error format of Google's APIs. */
export const createErrorResponse = (status, reason) => ({
  status,
  json: { error: { code: status, message: reason, errors: [{ domain: "global", reason }] } },
});

/** Returns only the requested `fields`; Drive's defaults omit the size, time and checksum. */
export const convertToFileResource = ({ id, name, content, createdAt }, fields) => {
  const resource = {
    kind: "drive#file",
    id,
    name,
    mimeType: "application/octet-stream",
    size: String(content.length),
    createdTime: new Date(createdAt).toISOString(),
    md5Checksum: digestMd5(content),
  };
  const fieldNames = (fields ?? DEFAULT_FILE_FIELDS).split(",");
  return Object.fromEntries(fieldNames.map((field) => [field, resource[field]]));
};

const splitTokens = (text) => text.toLowerCase().split(/[^a-z0-9]+/);

const matchesTerm = (file, term) => {
  const [, operator, value] = /^(name contains|createdTime >) '([^']*)'$/.exec(term);
  if (operator === "createdTime >") return file.createdAt > Date.parse(value);
  const nameTokens = splitTokens(file.name);
  return splitTokens(value).every((prefix) => nameTokens.some((token) => token.startsWith(prefix)));
};

export const matchesQuery = (file, query) =>
  query === null || query.split(" and ").every((term) => matchesTerm(file, term));

/** Parses a multipart/related body (RFC 2387) of JSON metadata followed by the media. */
export const parseMultipartBody = ({ headers, body }) => {
  const [, boundary] = /^multipart\/related; boundary=(.{1,70})$/.exec(headers["content-type"]);
  const sections = `\r\n${body.toString("latin1")}`.split(`\r\n--${boundary}`);
  assert.equal(sections.length, 4);
  assert.equal(sections[3].trim(), "--");
  assert.match(sections[1], /^\r\nContent-Type: application\/json/);
  const readPart = (text) => Buffer.from(text.slice(text.indexOf("\r\n\r\n") + 4), "latin1");
  return { metadata: JSON.parse(readPart(sections[1])), content: readPart(sections[2]) };
};

/** Answers a media request, with or without a Range header (RFC 9110). */
export const createMediaResponse = (content, range) => {
  if (!range) return { status: 200, body: content };
  const [first, requestedLast] = /^bytes=(\d+)-(\d+)$/.exec(range).slice(1).map(Number);
  if (first >= content.length) {
    const headers = { "Content-Range": `bytes */${content.length}` };
    return { ...createErrorResponse(416, "requestedRangeNotSatisfiable"), headers };
  }
  const last = Math.min(requestedLast, content.length - 1);
  return {
    status: 206,
    headers: { "Content-Range": `bytes ${first}-${last}/${content.length}` },
    body: content.subarray(first, last + 1),
  };
};
