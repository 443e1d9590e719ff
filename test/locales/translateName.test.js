import { englishCatalog } from "../../src/locales/en";
import { createI18n } from "../../src/locales/i18n";
import { translateName } from "../../src/locales/translateName";
import { EXPRESS_SERVICE } from "../../src/services/orders/expressService";
import { createTestBusiness } from "../support/createTestBusiness";

describe("translateName", () => {
  it.each([
    ["hi", "Saree", "साड़ी"],
    ["hi", "Rent", "किराया"],
    ["en", "Wash & iron", "Wash & iron"],
  ])("should show in %s the starter name %j as %j", (language, name, expected) => {
    expect(translateName(createI18n(language).t, name)).toBe(expected);
  });

  it.each(["Banarasi saree", "constructor", "$t(common.save)"])(
    "should leave the owner's name %j unchanged",
    (name) => {
      expect(translateName(createI18n("hi").t, name)).toBe(name);
    },
  );

  it("should know exactly the names that a new business starts with", async () => {
    const { serviceIds, garmentTypeIds, categoryIds } = await createTestBusiness();
    const storedNames = Object.keys({ ...serviceIds, ...garmentTypeIds, ...categoryIds });

    expect(new Set(Object.values(englishCatalog.starterNames))).toEqual(
      new Set([...storedNames, EXPRESS_SERVICE.name]),
    );
  });
});
