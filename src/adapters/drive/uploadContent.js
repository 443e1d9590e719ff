import { concatenateBytes } from "../../utils/bytes";
import { TRANSFER_ERROR_CODES } from "./backoff";
import { CHUNK_SIZE_BYTES } from "./constants";
import { FILE_FIELDS } from "./fileResource";
import { assertResponse } from "./transport";

const JSON_TYPE = "application/json; charset=UTF-8";
const BINARY_TYPE = "application/octet-stream";
const UPLOAD_FIELDS = `${FILE_FIELDS},md5Checksum`;
const RESUME_INCOMPLETE = 308;
const SESSION_EXPIRED_STATUSES = [404, 410];

const buildMultipartBody = (metadata, bytes, boundary) => {
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${JSON.stringify(metadata)}\r\n` +
      `--${boundary}\r\nContent-Type: ${BINARY_TYPE}\r\n\r\n`,
  );
  const tail = encoder.encode(`\r\n--${boundary}--`);
  return concatenateBytes([head, bytes, tail]).buffer;
};

const uploadMultipart = (transport, { method, path, metadata, bytes, checksum, signal }) => {
  // Content cannot contain its own digest, so it cannot contain this boundary.
  const boundary = `kalaf-${checksum}`;
  return transport.sendWithRetry({
    method,
    url: `/upload${path}`,
    params: { uploadType: "multipart", fields: UPLOAD_FIELDS },
    headers: { "Content-Type": `multipart/related; boundary=${boundary}` },
    data: buildMultipartBody(metadata, bytes, boundary),
    signal,
  });
};

const createSession = async (transport, { method, path, metadata, bytes, signal }) => {
  const { headers } = await transport.sendWithRetry({
    method,
    url: `/upload${path}`,
    params: { uploadType: "resumable", fields: UPLOAD_FIELDS },
    headers: {
      "Content-Type": JSON_TYPE,
      "X-Upload-Content-Type": BINARY_TYPE,
      "X-Upload-Content-Length": String(bytes.length),
    },
    data: metadata,
    signal,
  });
  assertResponse(headers.location, "upload session response has no Location header");
  return headers.location;
};

/** A 308 response has `Range: bytes=0-N`, or no Range header while Drive has stored nothing. */
const getStoredByteCount = ({ headers }) =>
  headers.range ? Number(headers.range.split("-")[1]) + 1 : 0;

const uploadResumable = async (transport, upload) => {
  const { bytes, onProgress, signal } = upload;
  const totalBytes = bytes.length;
  const sessionUrl = await createSession(transport, upload);
  let offset = 0;

  const putRange = async (range, data) => {
    const response = await transport.sendRequest({
      method: "PUT",
      url: sessionUrl,
      headers: { "Content-Type": BINARY_TYPE, "Content-Range": `bytes ${range}/${totalBytes}` },
      data,
      acceptedStatuses: [RESUME_INCOMPLETE, ...SESSION_EXPIRED_STATUSES],
      signal,
    });
    if (response.status === RESUME_INCOMPLETE) offset = getStoredByteCount(response);
    return response;
  };

  const putNextChunk = async ({ isRetry }) => {
    if (isRetry) {
      // Drive may have stored any part of the failed chunk; an empty PUT returns the offset.
      const statusResponse = await putRange("*");
      if (statusResponse.status !== RESUME_INCOMPLETE) return statusResponse;
    }
    const startOffset = offset;
    // axios sends a view's whole underlying buffer, so the chunk is copied into its own.
    const chunk = new Uint8Array(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
    const response = await putRange(`${offset}-${offset + chunk.length - 1}`, chunk.buffer);
    const hasAdvanced = response.status !== RESUME_INCOMPLETE || offset > startOffset;
    assertResponse(hasAdvanced, `upload did not advance from offset ${startOffset}`);
    return response;
  };

  let response = await transport.retryOperation(putNextChunk, TRANSFER_ERROR_CODES, signal);
  while (response.status === RESUME_INCOMPLETE) {
    onProgress?.({ transferredBytes: offset, totalBytes });
    response = await transport.retryOperation(putNextChunk, TRANSFER_ERROR_CODES, signal);
  }
  assertResponse(!SESSION_EXPIRED_STATUSES.includes(response.status), "upload session expired");
  return response;
};

/**
 * Sends `upload.bytes` in one request, or in a resumable session when they exceed one chunk.
 * @returns {Promise<object>} Drive's file resource, with `md5Checksum`.
 */
export const uploadContent = async (transport, upload) => {
  const totalBytes = upload.bytes.length;
  const sendContent = totalBytes > CHUNK_SIZE_BYTES ? uploadResumable : uploadMultipart;
  const { data: resource } = await sendContent(transport, upload);
  assertResponse(resource.id, "upload response has no file id");
  upload.onProgress?.({ transferredBytes: totalBytes, totalBytes });
  return resource;
};
