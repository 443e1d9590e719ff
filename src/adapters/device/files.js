import { Directory, File, FileMode, Paths } from "expo-file-system";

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

/** Returns up to `length` bytes of an expo-file-system File, from `offset`. */
export const readFileRange = (file, offset, length) => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    if (offset >= handle.size) return new Uint8Array(0);
    handle.offset = offset;
    return handle.readBytes(Math.min(length, handle.size - offset));
  } finally {
    handle.close();
  }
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
