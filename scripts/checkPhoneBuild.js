// Checks what a release would contain: no development code, and only the permissions in use.
import assert from "node:assert/strict";

import { exportPhoneBundles, generateNativeManifests } from "./support/phoneBuild";

const DEVELOPMENT_SOURCE = /^\/(dev|test|scripts)\//;
/** Paper's entry point imports every component. See babel.config.js. */
const PAPER_ENTRY = /\/react-native-paper\/(src|lib\/\w+)\/index\./;
// Gradle adds the Bluetooth and network-state permissions from those libraries' own manifests.
const ANDROID_PERMISSIONS = ["ACCESS_FINE_LOCATION", "CAMERA", "INTERNET", "VIBRATE"];
// LocalNetwork belongs to expo-dev-client, whose build phase removes it from a release.
const IOS_PERMISSIONS = ["BluetoothAlways", "Camera", "LocalNetwork"];

const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(1)} MB`;

const checkBundles = () => {
  const bundles = exportPhoneBundles();
  assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ["android", "ios"]);
  for (const { platform, bundleBytes, assetBytes, sources } of bundles) {
    assert(sources.includes("/src/App.js"), `The ${platform} source map does not list /src/App.js`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source) || PAPER_ENTRY.test(source)),
      [],
    );
    console.log(
      `${platform}: Hermes bundle ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)}`,
    );
  }
};

const checkPermissions = () => {
  const { androidManifest, infoPlist } = generateNativeManifests();
  const requestedPermission =
    /<uses-permission(?![^>]*tools:node="remove")[^>]*android:name="[\w.]+\.(\w+)"/g;
  assert.deepEqual(listCaptures(androidManifest, requestedPermission), ANDROID_PERMISSIONS);
  assert.match(androidManifest, /android:allowBackup="false"/);
  assert.deepEqual(
    listCaptures(infoPlist, /<key>NS(\w+)UsageDescription<\/key>/g),
    IOS_PERMISSIONS,
  );
  console.log("The Android manifest and Info.plist request only the expected permissions");
};

checkPermissions();
checkBundles();
