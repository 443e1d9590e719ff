import { englishCatalog } from "../../src/locales/en";
import { hindiCatalog } from "../../src/locales/hi";
import { listEntries, readFeatureCatalogs } from "./catalogSources";

const englishTexts = new Map(listEntries(englishCatalog));
const hindiTexts = new Map(listEntries(hindiCatalog));

const findKeys = (texts, predicate) =>
  [...texts].filter(([key, text]) => predicate(text, key)).map(([key]) => key);

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

// A singular may spell out its count or leave it out, so `count` is not compared there.
const listParameters = (text, key) =>
  (text.match(/{{.*?}}/g) ?? [])
    .filter((parameter) => !(key.endsWith("_one") && parameter === "{{count}}"))
    .sort();

describe("the Hindi catalog", () => {
  it("should have every English key", () => {
    expect(findKeys(englishTexts, (text, key) => !hindiTexts.has(key))).toEqual([]);
  });

  it("should have no key that English lacks", () => {
    expect(findKeys(hindiTexts, (text, key) => !englishTexts.has(key))).toEqual([]);
  });

  it("should use the parameters and formats of each English text", () => {
    const hasOtherParameters = (text, key) =>
      listParameters(text, key).join() !== listParameters(hindiTexts.get(key) ?? text, key).join();

    expect(findKeys(englishTexts, hasOtherParameters)).toEqual([]);
  });

  it("should have no literal 1 in a singular, because its category includes 0", () => {
    const hasLiteralOne = (text, key) => key.endsWith("_one") && /\b1\b/.test(text);

    expect(findKeys(hindiTexts, hasLiteralOne)).toEqual([]);
  });

  it("should use Latin digits", () => {
    expect(findKeys(hindiTexts, (text) => /[०-९]/.test(text))).toEqual([]);
  });

  it("should leave only the names and menus of other products in English", () => {
    const isEnglish = (text) =>
      !/\p{Script=Devanagari}/u.test(text) && /[a-z]{3}/.test(text.replace(/{{.*?}}/g, ""));

    expect([...hindiTexts.values()].filter(isEnglish)).toEqual([
      "Excel",
      "File › Save As › CSV UTF-8",
      "Google Sheets",
      "File › Download › CSV",
      "Google Contacts",
      "WhatsApp",
      "Excel (CSV)",
    ]);
  });
});

describe.each([
  ["en", englishTexts],
  ["hi", hindiTexts],
])("the feature files of %s", (language, texts) => {
  const featureCatalogs = readFeatureCatalogs(language);

  it("should all be part of the merged catalog", () => {
    const entries = featureCatalogs.flatMap((catalog) => listEntries(catalog));

    expect(findKeys(entries, (text, key) => texts.get(key) !== text)).toEqual([]);
  });

  it("should define each section and each error code once", () => {
    const names = featureCatalogs.flatMap(({ errors, ...sections }) =>
      Object.keys({ ...sections, ...errors }),
    );

    expect(findDuplicates(names)).toEqual([]);
  });

  it("should give each plural text both forms", () => {
    const isFormMissing = (text, key) =>
      ["_one", "_other"].some((suffix) => !texts.has(key.replace(/_(one|other)$/, suffix)));

    expect(findKeys(texts, isFormMissing)).toEqual([]);
  });
});
