import { Directory, File, Paths } from "expo-file-system";

import { DAY_MS } from "../../utils/dates";

/**
 * Returns the cache file in which to hand `fileName` to another app. That app may read the file
 * long after the share sheet closes, so files are deleted only once they are a day old.
 */
export const prepareOutgoingFile = (fileName) => {
  const directory = new Directory(Paths.cache, "outgoing");
  directory.create({ idempotent: true });
  for (const file of directory.list()) {
    if (Date.now() - file.lastModified > DAY_MS) file.delete();
  }
  return new File(directory, fileName);
};
