import fs from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");

const readFiles = (directory, extension) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8"));

/** Returns `[dottedKey, text]` for each text of a nested catalog. */
export const listEntries = (catalog, prefix = "") =>
  Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );

/** Returns the keys as `t` takes them: without plural suffixes, and each once. */
export const listKeys = (catalog, prefix) => [
  ...new Set(listEntries(catalog, prefix).map(([key]) => key.replace(/_(zero|one|other)$/, ""))),
];

/** Returns the parsed feature files of a language code. */
export const readFeatureCatalogs = (language) =>
  readFiles(path.join(SOURCE_DIRECTORY, "locales", language), ".json").map(JSON.parse);

const SOURCE_TEXT = readFiles(SOURCE_DIRECTORY, ".js").join("\n");

/** Returns the distinct first groups of a global `pattern` over all JavaScript in src/. */
export const findInSource = (pattern) => [
  ...new Set([...SOURCE_TEXT.matchAll(pattern)].map((match) => match[1])),
];
