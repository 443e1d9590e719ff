const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** In dark mode, Xiaomi phones invert the colors of every app that does not opt out. */
const withoutForcedDarkMode = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:forceDarkAllowed",
      value: "false",
      targetApi: "29",
    });
    return modConfig;
  });

module.exports = withoutForcedDarkMode;
