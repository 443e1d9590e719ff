// Writes assets/licenses.json, which About shows, from the packages in the phone bundles.
// Run it after changing dependencies: npx tsx scripts/licenses.js
import fs from "node:fs";
import path from "node:path";

import { format, resolveConfig } from "prettier";

import { groupBy } from "../src/utils/collections";
import { exportPhoneBundles } from "./support/phoneBuild";
import { PROJECT_DIRECTORY } from "./support/projectDirectory";

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "assets/licenses.json");
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /^\s*Copyright (\(c\)|©|\d).*$/gim;

const readPackageLicense = (packageDirectory) => {
  const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
  const { name, license } = require(path.join(directory, "package.json"));
  const text = fs
    .readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8"))
    .join("\n\n");
  const copyrightLines = (text.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim());
  const paragraphs = text
    .replace(COPYRIGHT_LINE, "")
    .trim()
    .split(/\n\s*\n/);
  return {
    license,
    notice: [name, ...copyrightLines].join("\n"),
    text: paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " ")).join("\n\n"),
  };
};

const writeLicenses = async () => {
  const sources = exportPhoneBundles().flatMap((bundle) => bundle.sources);
  const directories = new Set(
    sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []),
  );
  const packagesByLicense = groupBy(
    [...directories].sort().map(readPackageLicense),
    ({ license }) => license,
  );
  const licenses = [...packagesByLicense]
    .map(([name, packages]) => ({
      name: name.replace(/[()]/g, "").replace(/ (AND|OR) /g, (operator) => operator.toLowerCase()),
      notices: [...new Set(packages.map(({ notice }) => notice))],
      text: packages.find(({ text }) => text)?.text ?? "",
    }))
    .sort((left, right) => right.notices.length - left.notices.length);

  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  fs.writeFileSync(OUTPUT_PATH, await format(JSON.stringify(licenses), options));
};

writeLicenses();
