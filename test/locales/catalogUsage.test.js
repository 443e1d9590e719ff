import documents from "../../src/locales/documents.json";
import { englishCatalog } from "../../src/locales/en";
import { findInSource, listKeys } from "./catalogSources";

// The keys of `starterNames` are looked up by their text; translateName.test.js checks them.
const { errors, starterNames, ...sections } = englishCatalog;
const documentKeys = listKeys(documents, "documents:");
const allKeys = [...listKeys(englishCatalog), ...documentKeys];

const KEY_PREFIX = `(?:documents:|(?:${Object.keys(englishCatalog).join("|")})\\.)`;

/** Keys passed to `t`, and keys held in variables, which are recognized by their section. */
const literalKeys = [
  ...findInSource(/\bt\(\s*"([^"]+)"/g),
  ...findInSource(new RegExp(`"(${KEY_PREFIX}[\\w.]+)(?<!\\.(?:db|json|zip))"`, "g")),
];

/** One pattern for each template such as `common.stages.${stage}`, with a group per expression. */
const keyPatterns = findInSource(new RegExp(`\`(${KEY_PREFIX}[\\w.]*\\$\\{[^\`]+)\``, "g")).map(
  (template) => new RegExp(`^${template.replace(/\${[^$]*}/g, "(\\w+)").replaceAll(".", "\\.")}$`),
);

/** What an expression in a template can evaluate to: a string, SQL literal or property name. */
const sourceWords = new Set([...findInSource(/["'](\w+)["']/g), ...findInSource(/\b(\w+):/g)]);

const isKeyReferenced = (key) =>
  literalKeys.includes(key) ||
  keyPatterns.some((pattern) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every((word) => sourceWords.has(word)),
  );

// i18next appends the `context` option to a key, as in "advance_cash".
const isKeyUsed = (key) => [key, key.replace(/_[a-z]+$/, "")].some(isKeyReferenced);

describe("catalog keys", () => {
  it("should include every literal key in the source", () => {
    expect(literalKeys.filter((key) => !allKeys.includes(key))).toEqual([]);
  });

  it("should match every key template in the source", () => {
    expect(keyPatterns.filter((pattern) => !allKeys.some((key) => pattern.test(key)))).toEqual([]);
  });

  it("should all be used in the source", () => {
    expect([...listKeys(sections), ...documentKeys].filter((key) => !isKeyUsed(key))).toEqual([]);
  });
});

describe("error texts", () => {
  // Codes reach `throw` through tables and arguments, so every UPPER_SNAKE_CASE string counts as
  // one. The prefix ERR_ belongs to the codes of Expo modules.
  const sourceCodes = findInSource(/"((?!ERR_)[A-Z][A-Z\d]*(?:_[A-Z\d]+)+)"/g);
  // The customer import catches the error of each row and shows it as that row's cause.
  const catalogCodes = [...listKeys(errors), ...listKeys(sections.customerImport.causes)];

  it("should cover every error code in the source", () => {
    expect(sourceCodes.filter((code) => !catalogCodes.includes(code))).toEqual([]);
  });

  it("should cover no code that the source lacks", () => {
    expect(catalogCodes.filter((code) => !sourceCodes.includes(code))).toEqual([]);
  });
});
