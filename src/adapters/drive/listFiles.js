import { APP_DATA_FOLDER, FILE_FIELDS, FILES_PATH, parseFileResource } from "./fileResource";
import { assertResponse } from "./transport";

const PAGE_SIZE = 1000;

/**
 * `name contains` is neither a substring nor a prefix test: Drive splits a name at punctuation and
 * matches the start of any token, ignoring case. The query therefore carries only the first token
 * of `namePrefix`, which selects a superset, and `listFiles` applies the exact prefix.
 */
const buildQuery = (namePrefix, createdAfter) => {
  const [firstToken] = namePrefix.match(/^[a-z0-9]*/i);
  const terms = [];
  if (firstToken) terms.push(`name contains '${firstToken}'`);
  if (createdAfter) terms.push(`createdTime > '${new Date(createdAfter).toISOString()}'`);
  return terms.length > 0 ? terms.join(" and ") : undefined;
};

const compareByCreation = (left, right) =>
  left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);

/** Reads every page. A page may be short or empty; only a missing nextPageToken ends the list. */
export const listFiles = async (transport, { namePrefix = "", createdAfter, signal }) => {
  const params = {
    spaces: APP_DATA_FOLDER,
    q: buildQuery(namePrefix, createdAfter),
    pageSize: PAGE_SIZE,
    fields: `nextPageToken,files(${FILE_FIELDS})`,
  };
  const filesById = new Map();
  let serverTime;
  let pageToken;

  do {
    const { status, headers, data } = await transport.sendWithRetry({
      url: FILES_PATH,
      params: { ...params, pageToken },
      // A rejected pageToken is transient: the next listing starts from the first page.
      acceptedStatuses: pageToken ? [400] : [],
      signal,
    });
    assertResponse(Array.isArray(data.files), `list response with status ${status} has no files`);
    serverTime ??= Date.parse(headers.date);
    data.files.forEach((resource) => filesById.set(resource.id, parseFileResource(resource)));
    pageToken = data.nextPageToken;
  } while (pageToken);

  assertResponse(Number.isFinite(serverTime), "list response has no valid Date header");
  const files = [...filesById.values()].filter(({ name }) => name.startsWith(namePrefix));
  return { files: files.sort(compareByCreation), serverTime };
};
