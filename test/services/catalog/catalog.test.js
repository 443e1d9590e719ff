import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

import * as categories from "../../../src/services/catalog/expenseCategories";
import {
  createGarmentType,
  GARMENT_ICONS,
  removeGarmentType,
  updateGarmentType,
} from "../../../src/services/catalog/garmentTypes";
import { getCatalog, getListPrice } from "../../../src/services/catalog/getCatalog";
import {
  createService,
  removeService,
  updateService,
} from "../../../src/services/catalog/services";
import { recordExpense } from "../../../src/services/expenses/saveExpense";
import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const DARNING = { name: "Darning", category: "other", unit: "piece", defaultPricePaise: 8000 };

let business;
let owner;
beforeEach(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
});

const getNames = (rows) => rows.map(({ name }) => name);
const listNames = async (listName, input) => getNames((await getCatalog(owner, input))[listName]);
const listAllNames = (listName) => listNames(listName, { shouldIncludeInactive: true });

describe("starter catalog", () => {
  it("should list five services and never the express surcharge", async () => {
    expect(await listAllNames("services")).toEqual([
      "Dry clean",
      "Wash & iron",
      "Press",
      "By kg",
      "Dyeing",
    ]);
  });

  it("should start with the commonest garments and their dry clean prices", () => {
    const { catalog, serviceIds } = business;
    const tiles = catalog.garmentTypes
      .slice(0, 8)
      .map(({ id, name }) => [name, getListPrice(catalog, serviceIds["Dry clean"], id)]);
    expect(tiles).toEqual([
      ["Shirt", 9000],
      ["Trousers", 10000],
      ["Saree", 25000],
      ["Suit, 2 pc", 35000],
      ["Kurta", 12000],
      ["Blanket", 40000],
      ["Curtain", 18000],
      ["Shoes", 30000],
    ]);
  });

  it("should use only icons that can be chosen and that the icon font has", () => {
    expect(
      business.catalog.garmentTypes.filter(({ icon }) => !GARMENT_ICONS.includes(icon)),
    ).toEqual([]);
    expect(GARMENT_ICONS.filter((icon) => !glyphMap[icon])).toEqual([]);
  });
});

describe("services", () => {
  it("should give a new service its category's SAC", async () => {
    expect((await createService(owner, DARNING)).sac).toBe("999719");
  });

  it.each([
    [{ name: "press" }, "NAME_IN_USE"],
    [{ sac: "9997" }, "SAC_INVALID"],
    [{ unit: "metre" }, "CHOICE_REQUIRED"],
    [{ defaultPricePaise: -1 }, "NUMBER_NEGATIVE"],
  ])("should refuse %j", async (changes, code) => {
    await expect(createService(owner, { ...DARNING, ...changes })).rejects.toMatchObject({ code });
  });

  it("should keep the old name on an issued invoice", async () => {
    await createSampleOrder(business);
    await updateService(owner, { serviceId: business.serviceIds["Dry clean"], name: "Premium" });
    expect(await selectRows(business, "SELECT service_name FROM order_lines")).toEqual([
      { serviceName: "Dry clean" },
    ]);
  });

  it("should not carry prices per piece over to kg", async () => {
    const serviceId = business.serviceIds["Dry clean"];
    await updateService(owner, { serviceId, unit: "kg" });
    expect(getListPrice(await getCatalog(owner), serviceId, business.garmentTypeIds.Saree)).toBe(
      12000,
    );
  });

  it("should not let the express surcharge be edited", async () => {
    await expect(
      updateService(owner, { serviceId: "express", isActive: true }),
    ).rejects.toMatchObject({ code: "CHOICE_REQUIRED" });
  });

  it.each([
    ["remove", removeService],
    ["deactivate", updateService],
  ])("should not %s the last service", async (verb, service) => {
    const [lastId, ...otherIds] = Object.values(business.serviceIds);
    for (const serviceId of otherIds) await removeService(owner, { serviceId });
    await expect(service(owner, { serviceId: lastId, isActive: false })).rejects.toMatchObject({
      code: "LAST_SERVICE",
    });
  });

  it("should archive a removed service that is on an invoice and delete another", async () => {
    await createSampleOrder(business);
    await removeService(owner, { serviceId: business.serviceIds["Dry clean"] });
    await removeService(owner, { serviceId: business.serviceIds.Press });
    expect(await listNames("services")).toEqual(["Wash & iron", "By kg", "Dyeing"]);
    expect(await listAllNames("services")).toEqual(["Dry clean", "Wash & iron", "By kg", "Dyeing"]);
  });
});

describe("garment types", () => {
  it("should list a new type last", async () => {
    await createGarmentType(owner, { name: "Turban", pieceCount: 10 });
    expect((await listNames("garmentTypes")).at(-1)).toBe("Turban");
  });

  it("should move a type to the top", async () => {
    await updateGarmentType(owner, {
      garmentTypeId: business.garmentTypeIds.Jeans,
      shouldSortFirst: true,
    });
    expect((await listNames("garmentTypes")).slice(0, 2)).toEqual(["Jeans", "Shirt"]);
  });

  it.each([0, 11])("should refuse %i pieces", async (pieceCount) => {
    await expect(createGarmentType(owner, { name: "Turban", pieceCount })).rejects.toMatchObject({
      code: "NUMBER_OUT_OF_RANGE",
    });
  });

  it("should archive a removed type that is on an invoice and delete another", async () => {
    await createSampleOrder(business);
    await removeGarmentType(owner, { garmentTypeId: business.garmentTypeIds.Shirt });
    await removeGarmentType(owner, { garmentTypeId: business.garmentTypeIds.Trousers });
    expect((await listNames("garmentTypes"))[0]).toBe("Saree");
    expect((await listAllNames("garmentTypes")).slice(0, 2)).toEqual(["Shirt", "Saree"]);
  });
});

describe("expense categories", () => {
  const listCategoryNames = async (input) =>
    getNames(await categories.listExpenseCategories(owner, input));

  it("should add a category as an expense account with the next code", async () => {
    expect(await categories.createExpenseCategory(owner, { name: "Hangers" })).toMatchObject({
      code: "5012",
      type: "expense",
    });
  });

  it("should refuse the name of a built-in account", async () => {
    await expect(
      categories.createExpenseCategory(owner, { name: "Round off" }),
    ).rejects.toMatchObject({ code: "NAME_IN_USE" });
  });

  it("should not remove a built-in account", async () => {
    await expect(
      categories.removeExpenseCategory(owner, { accountId: "5900" }),
    ).rejects.toMatchObject({ code: "CHOICE_REQUIRED" });
  });

  it("should archive a removed category that has expenses and delete another", async () => {
    const { Rent: rentId, Salaries: salariesId } = business.categoryIds;
    await recordExpense(owner, { accountId: rentId, amountPaise: 50000, paidFrom: "bank" });
    await categories.removeExpenseCategory(owner, { accountId: rentId });
    await categories.removeExpenseCategory(owner, { accountId: salariesId });
    expect((await listCategoryNames())[0]).toBe("Electricity");
    expect((await listCategoryNames({ shouldIncludeArchived: true })).slice(0, 2)).toEqual([
      "Rent",
      "Electricity",
    ]);
  });

  it("should not remove the last category", async () => {
    const [lastId, ...otherIds] = Object.values(business.categoryIds);
    for (const accountId of otherIds) await categories.removeExpenseCategory(owner, { accountId });
    await expect(
      categories.removeExpenseCategory(owner, { accountId: lastId }),
    ).rejects.toMatchObject({ code: "LAST_EXPENSE_CATEGORY" });
  });
});
