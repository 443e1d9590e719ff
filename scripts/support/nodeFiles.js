import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";

/** The part of the files adapter that backups use, on a real directory. */
export const createNodeFiles = (directory) => {
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  const exists = async (relativePath) => existsSync(resolvePath(relativePath));

  const prepareDestination = async (relativePath) => {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  };

  return {
    exists,
    readBytes: (source) => fs.readFile(resolvePath(source)),
    writeBytes: async (target, bytes) => fs.writeFile(await prepareDestination(target), bytes),
    appendBytes: async (target, bytes) => fs.appendFile(await prepareDestination(target), bytes),
    move: async (source, target) =>
      fs.rename(resolvePath(source), await prepareDestination(target)),
    remove: (target) => fs.rm(resolvePath(target), { recursive: true, force: true }),
    list: async (source) => ((await exists(source)) ? fs.readdir(resolvePath(source)) : []),
  };
};
