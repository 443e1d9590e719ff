const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.ACCESS_FINE_LOCATION";

/**
 * react-native-bluetooth-classic declares ACCESS_FINE_LOCATION for every Android version, but
 * finding a printer needs it only up to Android 11 (API level 30).
 */
const withLegacyLocationPermission = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest["uses-permission"] = [
      ...modConfig.modResults.manifest["uses-permission"].filter(
        ({ $ }) => $["android:name"] !== PERMISSION_NAME,
      ),
      {
        $: {
          "android:name": PERMISSION_NAME,
          "android:maxSdkVersion": "30",
          "tools:node": "replace",
        },
      },
    ];
    return modConfig;
  });

module.exports = withLegacyLocationPermission;
