// Runs the scenes in `scenes/` in a phone-sized Chromium and saves their captures.
//
//   npm run screenshots -- --output DIRECTORY [--only FEATURE[/SCENE],...] [--size 360x640]
//                          [--language hi] [--url URL_OF_A_RUNNING_DEV_SERVER]
//
// Each scripts/scenes/FEATURE.js exports `scenes`, a list of `{ name, role, isEmpty, run(app) }`.
// A scene starts on Home in the demo shop, signed in with `role` (default "owner"; null stays on
// the PIN screen), or at first run when `isEmpty` is set. `app` is the driver of
// support/appDriver.js, plus `capture(name)`, `getOutputPath(fileName)` and `browser`.
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { openApp } from "./support/appDriver";
import { launchBrowser } from "./support/browser";
import { runScript } from "./support/commandLine";
import { startDevServer } from "./support/devServer";

const SCENE_DIRECTORY = path.join(__dirname, "scenes");
const SPINNER_SELECTOR = '[role="progressbar"]:not([aria-valuenow]):visible';
const SPINNER_TIMEOUT_MS = 8000;
const ANIMATION_DURATION_MS = 450;

const { values: options } = parseArgs({
  options: {
    output: { type: "string", default: "screenshots" },
    only: { type: "string" },
    size: { type: "string", default: "390x844" },
    language: { type: "string", default: "en" },
    url: { type: "string" },
  },
});

const parseViewport = (size) => {
  const match = /^(\d+)x(\d+)$/.exec(size);
  if (!match) throw new Error(`Expected --size as WIDTHxHEIGHT, received ${size}`);
  return { width: Number(match[1]), height: Number(match[2]) };
};

const loadScenes = (selectors) => {
  const scenes = selectors.flatMap((selector) => {
    const [feature, sceneName] = selector.split("/");
    return require(path.join(SCENE_DIRECTORY, feature))
      .scenes.filter((scene) => !sceneName || scene.name === sceneName)
      .map((scene) => ({ role: "owner", ...scene, feature }));
  });
  if (scenes.length === 0) throw new Error(`No scene matches --only ${selectors}`);
  return scenes;
};

const listFeatures = () => fs.readdirSync(SCENE_DIRECTORY).map((name) => path.parse(name).name);

const runScene = async (browser, app, scene) => {
  const getOutputPath = (fileName) => path.resolve(options.output, `${scene.feature}-${fileName}`);
  const capture = async (name = scene.name) => {
    // A scene may show a busy state on purpose, so a spinner that stays is captured as it is.
    await app.page
      .locator(SPINNER_SELECTOR)
      .first()
      .waitFor({ state: "hidden", timeout: SPINNER_TIMEOUT_MS })
      .catch(() => {});
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await app.page.screenshot({ path: getOutputPath(`${name}.png`) });
    console.log(getOutputPath(`${name}.png`));
  };

  try {
    if (scene.isEmpty) await app.startEmpty();
    else if (scene.role) await app.signIn(scene.role);
    await scene.run({ ...app, browser, capture, getOutputPath });
    if (app.consoleErrors.length > 0) throw new Error("The page logged console errors");
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAILED ${scene.feature}/${scene.name}: ${error.message}`);
    for (const message of app.consoleErrors.splice(0)) console.error(message);
    await capture(`${scene.name}-failure`);
  }
};

const runScenes = async (browser, scenes, appOptions) => {
  let demoApp = null;
  for (const scene of scenes) {
    if (scene.isEmpty) {
      const emptyApp = await openApp(browser, appOptions);
      await runScene(browser, emptyApp, scene);
      await emptyApp.page.close();
      continue;
    }
    if (demoApp) {
      await demoApp.page.reload();
    } else {
      demoApp = await openApp(browser, appOptions);
      await demoApp.openDemoShop();
    }
    await runScene(browser, demoApp, scene);
  }
};

const saveScreenshots = async () => {
  const viewport = parseViewport(options.size);
  const scenes = loadScenes(options.only?.split(",") ?? listFeatures());
  fs.mkdirSync(options.output, { recursive: true });

  const server = options.url ? null : await startDevServer();
  const browser = await launchBrowser();
  try {
    const url = options.url ?? server.url;
    await runScenes(browser, scenes, {
      url,
      viewport,
      language: options.language,
      deviceScaleFactor: 2,
    });
  } finally {
    await browser.close();
    await server?.stop();
  }
};

runScript(saveScreenshots);
