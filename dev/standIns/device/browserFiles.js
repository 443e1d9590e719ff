import { createStore, del, get, keys, set } from "idb-keyval";

import { createFakeFiles } from "../../../test/fakes/device/fakeFiles";

/** The files adapter on IndexedDB. */
export const createBrowserFiles = () => {
  const store = createStore("kalaf-files", "files");
  const files = createFakeFiles({
    get: (path) => get(path, store),
    set: (path, bytes) => set(path, bytes, store),
    delete: (path) => del(path, store),
    keys: () => keys(store),
  });
  return {
    ...files,
    importFile: async (uri, path) => files.writeBytes(path, await (await fetch(uri)).arrayBuffer()),
    // As on a phone, a missing file still has a URI, which then fails to load.
    getUri: async (path) => URL.createObjectURL(new Blob([(await get(path, store)) ?? ""])),
  };
};
