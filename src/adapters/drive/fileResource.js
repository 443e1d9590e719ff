/**
 * @typedef {object} DriveFile
 * @property {string} id
 * @property {string} name Not unique.
 * @property {number} sizeBytes
 * @property {number} createdAt Epoch milliseconds on Drive's clock.
 */

export const APP_DATA_FOLDER = "appDataFolder";
export const FILES_PATH = "/drive/v3/files";
export const FILE_FIELDS = "id,name,size,createdTime";

export const getFilePath = (fileId) => `${FILES_PATH}/${encodeURIComponent(fileId)}`;

/** @returns {DriveFile} */
export const parseFileResource = ({ id, name, size, createdTime }) => ({
  id,
  name,
  sizeBytes: Number(size),
  createdAt: Date.parse(createdTime),
});
