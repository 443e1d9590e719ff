const path = require("node:path");

const { expo } = require("../app.json");

// Native projects are generated from the root configuration, so its plugins are not needed here.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, "web"],
  icon: path.join("..", expo.icon),
  plugins: [],
  web: { favicon: "../assets/splash-icon.png" },
};
