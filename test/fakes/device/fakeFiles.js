const DOCUMENT_DIRECTORY_URI = "file:///documents/";

const decodeDataUri = (uri) =>
  Uint8Array.from(atob(uri.split(",")[1]), (character) => character.charCodeAt(0));

/**
 * The files adapter over a key-value `store` with the interface of Map, whose methods may be
 * asynchronous. `importFile` takes base64 data URIs, which the fake camera returns.
 */
export const createFakeFiles = (store = new Map()) => {
  const findPaths = async (path) =>
    [...(await store.keys())].filter((key) => key === path || key.startsWith(`${path}/`));

  const readBytes = async (path) => {
    const bytes = await store.get(path);
    if (!bytes) throw new Error(`No file at path=${path}`);
    return bytes;
  };

  const writeBytes = async (path, bytes) => {
    await store.set(path, new Uint8Array(bytes));
  };

  return {
    readBytes,
    writeBytes,
    getUri: async (path) => `${DOCUMENT_DIRECTORY_URI}${path}`,
    exists: async (path) => (await findPaths(path)).length > 0,
    importFile: (uri, path) => writeBytes(path, decodeDataUri(uri)),

    appendBytes: async (path, bytes) => {
      const existingBytes = (await store.get(path)) ?? [];
      const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      joinedBytes.set(existingBytes);
      joinedBytes.set(bytes, existingBytes.length);
      await store.set(path, joinedBytes);
    },

    move: async (sourcePath, destinationPath) => {
      await writeBytes(destinationPath, await readBytes(sourcePath));
      await store.delete(sourcePath);
    },

    remove: async (path) => {
      for (const key of await findPaths(path)) await store.delete(key);
    },

    list: async (directoryPath) => {
      const paths = await findPaths(directoryPath);
      return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split("/")[0]))];
    },
  };
};
