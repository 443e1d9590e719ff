import { TRANSFER_ERROR_CODES } from "./backoff";
import { CHUNK_SIZE_BYTES } from "./constants";
import { getFilePath } from "./fileResource";
import { assertResponse } from "./transport";

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

const parseChunk = ({ status, headers, data }) => {
  // An empty file has no byte 0, so Drive rejects every range of it.
  if (status === RANGE_NOT_SATISFIABLE)
    return { offset: 0, bytes: new Uint8Array(), totalBytes: 0 };
  const bytes = new Uint8Array(data);
  if (status !== PARTIAL_CONTENT) return { offset: 0, bytes, totalBytes: bytes.length };

  const contentRange = headers["content-range"];
  const match = /^bytes (\d+)-\d+\/(\d+)$/.exec(contentRange);
  assertResponse(match && bytes.length > 0, `${bytes.length} bytes, Content-Range ${contentRange}`);
  return { offset: Number(match[1]), bytes, totalBytes: Number(match[2]) };
};

/** Downloads a file in ranges of CHUNK_SIZE_BYTES. The first response gives the total size. */
export const downloadFile = async (transport, fileId, { onProgress, signal }) => {
  const requestChunk = async (offset, retryCodes) => {
    const request = {
      url: getFilePath(fileId),
      params: { alt: "media" },
      headers: { Range: `bytes=${offset}-${offset + CHUNK_SIZE_BYTES - 1}` },
      responseType: "arraybuffer",
      acceptedStatuses: [RANGE_NOT_SATISFIABLE],
      signal,
    };
    return parseChunk(await transport.sendWithRetry(request, retryCodes));
  };

  const firstChunk = await requestChunk(0);
  const { totalBytes } = firstChunk;
  const content = new Uint8Array(totalBytes);
  let transferredBytes = 0;

  const appendChunk = (chunk) => {
    assertResponse(
      chunk.offset === transferredBytes && chunk.totalBytes === totalBytes,
      `expected offset ${transferredBytes} of ${totalBytes}, received ${chunk.offset} of ${chunk.totalBytes}`,
    );
    content.set(chunk.bytes, chunk.offset);
    transferredBytes += chunk.bytes.length;
    onProgress?.({ transferredBytes, totalBytes });
  };

  appendChunk(firstChunk);
  while (transferredBytes < totalBytes) {
    appendChunk(await requestChunk(transferredBytes, TRANSFER_ERROR_CODES));
  }
  return content;
};
