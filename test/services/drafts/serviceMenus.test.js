import { createI18n } from "../../../src/locales/i18n";
import { buildServiceMenu, searchMenu } from "../../../src/services/drafts/serviceMenus";

const PRESS = { id: "press", name: "Press", unit: "piece", defaultPricePaise: 1500 };
const BY_KG = { id: "byKg", name: "By kg", unit: "kg", defaultPricePaise: 7900 };
const CATALOG = {
  services: [PRESS, BY_KG],
  garmentTypes: ["Shirt", "T-shirt", "Blanket"].map((name) => ({ id: name, name, pieceCount: 1 })),
  prices: [{ serviceId: "byKg", garmentTypeId: "Blanket", pricePaise: 12000 }],
};

describe("buildServiceMenu", () => {
  it("should offer a mixed bag and the separately priced garments under a kg service", () => {
    expect(buildServiceMenu(CATALOG, BY_KG).usualItems).toMatchObject([
      { garmentName: null, listPricePaise: 7900 },
      { garmentName: "Blanket", listPricePaise: 12000 },
    ]);
  });
});

describe("searchMenu", () => {
  it.each([
    [" SHIRT ", ["Shirt", "T-shirt"]],
    ["t shirt", ["T-shirt"]],
    ["टी शर्ट", ["T-shirt"]],
    ["tent", []],
  ])("should match %j to %j", (searchText, expected) => {
    const items = searchMenu(createI18n("hi").t, buildServiceMenu(CATALOG, PRESS), searchText);

    expect(items.map((item) => item.garmentName)).toEqual(expected);
  });
});
