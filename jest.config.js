module.exports = {
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/{services,utils,locales,invariants,contracts}/**/*.test.js"],
      transform: {
        "\\.js$": [
          "babel-jest",
          { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
        ],
      },
    },
  ],
};
