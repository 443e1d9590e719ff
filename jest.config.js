const NODE_PROJECT = {
  testEnvironment: "node",
  transform: {
    "\\.js$": [
      "babel-jest",
      { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
    ],
  },
};

const createPhoneProject = (platform, directories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpPhoneTests.js"],
  // These packages are published as JSX, Flow or ES modules.
  transformIgnorePatterns: [
    "/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|uuid)",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: "100%",
  // Each test file loads its own SQLite module, whose memory returns only when the worker restarts.
  workerIdleMemoryLimit: "700MB",
  projects: [
    {
      ...NODE_PROJECT,
      displayName: "node",
      testMatch: ["<rootDir>/test/{services,utils,locales,invariants,contracts}/**/*.test.js"],
    },
    createPhoneProject("android", ["components", "hooks", "navigation", "acceptance", "adapters"]),
    createPhoneProject("ios", ["acceptance"]),
    { ...NODE_PROJECT, displayName: "e2e", testMatch: ["<rootDir>/test/e2e/**/*.test.js"] },
  ],
};
