import { groupBy } from "../../utils/collections";
import { normalizeLine } from "../../utils/text";
import { MAX_NAME_LENGTH } from "../validation";
import { parseFileNames } from "./fileNames";
import { readMarker } from "./marker";

/** UTF-8 takes at most three bytes for each UTF-16 code unit. */
const MAX_MARKER_BYTES = 3 * MAX_NAME_LENGTH;

/** Returns `{ id, name }` of the business in this database, or null before first run. */
export const findLocalBusiness = ({ database }) =>
  database.read((reader) => reader.get("SELECT id, name FROM business"));

const readBusinessName = async (context, files) => {
  const markers = files.filter(
    ({ kind, sizeBytes }) => kind === "marker" && sizeBytes <= MAX_MARKER_BYTES,
  );
  for (const marker of markers.reverse()) {
    const name = await readMarker(context, marker.id);
    if (name) return normalizeLine(name);
  }
  return "";
};

/**
 * Lists the businesses that have files in the signed-in account, most recently changed first.
 * @returns {Promise<{ id: string, name: string, updatedAt: number, isCurrent: boolean }[]>} `name`
 *   is "" if the business has no marker; `isCurrent` marks the one in this database.
 */
export const listDriveBusinesses = async (context) => {
  const localBusiness = await findLocalBusiness(context);
  const { files } = await context.drive.list();
  const businesses = [];
  for (const [id, ownFiles] of groupBy(parseFileNames(files), (file) => file.businessId)) {
    businesses.push({
      id,
      name: await readBusinessName(context, ownFiles),
      updatedAt: ownFiles.at(-1).createdAt,
      isCurrent: id === localBusiness?.id,
    });
  }
  return businesses.sort((left, right) => right.updatedAt - left.updatedAt);
};
