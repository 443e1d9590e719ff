import { Directory, File, Paths } from "expo-file-system";

const getFile = (path) => new File(Paths.document, path);

const getEntry = (path) =>
  Paths.info(Paths.join(Paths.document, path)).isDirectory
    ? new Directory(Paths.document, path)
    : getFile(path);

const prepareDestination = (path) => {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

/** Paths are relative to the document directory, whose location changes when iOS updates the app. */
export const files = {
  getUri: async (path) => getFile(path).uri,
  exists: async (path) => getEntry(path).exists,
  readBytes: async (path) => getFile(path).bytes(),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  appendBytes: async (path, bytes) => prepareDestination(path).write(bytes, { append: true }),
  importFile: async (uri, path) =>
    new File(uri).copy(prepareDestination(path), { overwrite: true }),
  move: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),

  remove: async (path) => {
    const entry = getEntry(path);
    if (entry.exists) entry.delete();
  },

  list: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
