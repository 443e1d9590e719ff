import fs from "node:fs";
import path from "node:path";

import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const OFFLINE_FLAGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-gpu",
  "--disable-quic",
  "--disable-sync",
];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
};

/** Starts the system's Chromium, headless, and returns Playwright's Browser. */
export const launchBrowser = (extraFlags = []) =>
  chromium.launch({ executablePath: findChromium(), args: [...OFFLINE_FLAGS, ...extraFlags] });

/**
 * As `launchBrowser`, with a temporary profile on disk, and returns its BrowserContext. The pages
 * of a Browser are incognito, where each file access is a slow message to another process.
 */
export const launchBrowserProfile = (contextOptions) =>
  chromium.launchPersistentContext("", {
    executablePath: findChromium(),
    args: OFFLINE_FLAGS,
    ...contextOptions,
  });
