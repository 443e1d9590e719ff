import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { PROJECT_DIRECTORY } from "./projectDirectory";

export const runExpo = (cwd, commandArguments) =>
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });

const withTemporaryDirectory = (work) => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "kalaf-"));
  try {
    return work(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
};

/**
 * Exports the Android and iOS Hermes bundles.
 * @returns {{ platform: string, bundleBytes: number, assetBytes: number, sources: string[] }[]}
 *   `sources` are the bundled modules, as "/src/App.js".
 */
export const exportPhoneBundles = () =>
  withTemporaryDirectory((directory) => {
    runExpo(PROJECT_DIRECTORY, ["export", "--source-maps", "--output-dir", directory]);
    const readJson = (name) => JSON.parse(fs.readFileSync(path.join(directory, name), "utf8"));
    const getSize = (name) => fs.statSync(path.join(directory, name)).size;

    return Object.entries(readJson("metadata.json").fileMetadata).map(
      ([platform, { bundle, assets }]) => ({
        platform,
        bundleBytes: getSize(bundle),
        assetBytes: assets.reduce((sum, asset) => sum + getSize(asset.path), 0),
        sources: readJson(`${bundle}.map`).sources,
      }),
    );
  });

/** Runs `expo prebuild` in a temporary copy. Returns the text of the two permission files. */
export const generateNativeManifests = () =>
  withTemporaryDirectory((directory) => {
    for (const name of ["app.json", "package.json", "assets", "plugins"]) {
      fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(PROJECT_DIRECTORY, "node_modules"),
      path.join(directory, "node_modules"),
    );
    runExpo(directory, ["prebuild", "--no-install"]);

    const readText = (name) => fs.readFileSync(path.join(directory, name), "utf8");
    return {
      androidManifest: readText("android/app/src/main/AndroidManifest.xml"),
      infoPlist: readText("ios/Kalaf/Info.plist"),
    };
  });
