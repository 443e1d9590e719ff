const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const NO_DEVELOPMENT_IMPORTS = {
  regex: "^[./]+/(dev|test|scripts)/",
  message: "Shipped code receives stand-ins through the adapters prop.",
};
const NO_USER_INTERFACE_IMPORTS = {
  regex: "^(react|expo|@expo|@react-nati|@react-navi)|/(adapters|components|context|hooks)/",
  message: "Services and utilities run in Node; they receive adapters through the context.",
};
const NO_STORAGE_IMPORTS = {
  regex: "/(adapters|services/database)/",
  message: "Components reach the database and the adapters through hooks.",
};
const NO_SHARED_FILE_IMPORTS = {
  regex: "/shared/",
  message: "Import shared controls from the index of components/shared.",
};
const NO_COMPONENT_IMPORTS = {
  regex: "/components/",
  message: "Components import hooks and contexts, never the reverse.",
};

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    "no-restricted-imports": ["error", { patterns: [NO_DEVELOPMENT_IMPORTS, ...patterns] }],
  },
});

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "android/", "ios/", "coverage/"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "import/newline-after-import": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent"],
          // Sibling imports follow parent imports with no blank line between them.
          pathGroups: [{ pattern: "./**", group: "parent", position: "after" }],
          distinctGroup: false,
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          named: { import: true },
        },
      ],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  restrictImports(["index.js", "src/**"]),
  restrictImports(["src/services/**", "src/utils/**"], NO_USER_INTERFACE_IMPORTS),
  restrictImports(["src/components/**"], NO_STORAGE_IMPORTS, NO_SHARED_FILE_IMPORTS),
  restrictImports(["src/context/**", "src/hooks/**"], NO_COMPONENT_IMPORTS),
  {
    files: ["test/**", "scripts/**", "**/*.config.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
