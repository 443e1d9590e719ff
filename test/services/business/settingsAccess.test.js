import { rebuildDerivedTables } from "../../../src/services/audit/derivedTables";
import { getStartingBalances } from "../../../src/services/business/getStartingBalances";
import { updateBusiness } from "../../../src/services/business/updateBusiness";
import * as categories from "../../../src/services/catalog/expenseCategories";
import * as garmentTypes from "../../../src/services/catalog/garmentTypes";
import { getCatalog } from "../../../src/services/catalog/getCatalog";
import { raisePrices, setPrices } from "../../../src/services/catalog/prices";
import * as services from "../../../src/services/catalog/services";
import { exportCustomers } from "../../../src/services/customerImport/exportCustomers";
import { importCustomers } from "../../../src/services/customerImport/importCustomers";
import { previewCustomerImport } from "../../../src/services/customerImport/previewCustomerImport";
import { renewRecoveryCode } from "../../../src/services/staff/recoveryCode";
import { createStaff, removeStaff, updateStaff } from "../../../src/services/staff/staff";
import { createStore, removeStore, updateStore } from "../../../src/services/stores/stores";
import { addSecondStore } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { createFaultInjector } from "../../support/faultInjection";

const WRITE_SERVICES = [
  updateBusiness,
  createStore,
  updateStore,
  removeStore,
  createStaff,
  updateStaff,
  removeStaff,
  renewRecoveryCode,
  services.createService,
  services.updateService,
  services.removeService,
  garmentTypes.createGarmentType,
  garmentTypes.updateGarmentType,
  garmentTypes.removeGarmentType,
  categories.createExpenseCategory,
  categories.updateExpenseCategory,
  categories.removeExpenseCategory,
  setPrices,
  raisePrices,
  importCustomers,
];
const OWNER_SERVICES = [
  ...WRITE_SERVICES,
  getStartingBalances,
  previewCustomerImport,
  exportCustomers,
  rebuildDerivedTables,
];
const DENIAL = { code: "PERMISSION_DENIED" };

const buildCases = (functions) => functions.map((service) => [service.name, service]);

/** Returns one input that is valid for each of `OWNER_SERVICES`. */
const buildInput = async (business) => {
  const item = {
    serviceId: business.serviceIds["By kg"],
    garmentTypeId: business.garmentTypeIds.Shirt,
  };
  return {
    ...item,
    name: "New name",
    storeId: (await addSecondStore(business)).storeId,
    staffId: business.workshop.staffId,
    accountId: business.categoryIds.Rent,
    role: "workshop",
    pin: "4321",
    category: "other",
    unit: "piece",
    defaultPricePaise: 5000,
    raiseBasisPoints: 1000,
    prices: [
      { ...item, pricePaise: 9500 },
      { ...item, garmentTypeId: null, pricePaise: 8500 },
    ],
    customers: [{ name: "Meera Nair", phone: "9000000001", openingBalancePaise: 50000 }],
    file: { sizeBytes: 23, readBytes: async () => Buffer.from("Name,Phone\nA,9000000001") },
  };
};

describe("settings services", () => {
  describe("roles", () => {
    let business;
    let input;
    beforeAll(async () => {
      business = await createTestBusiness();
      input = await buildInput(business);
    });

    it.each(buildCases(OWNER_SERVICES))(
      "should refuse %s to all but an owner",
      async (name, service) => {
        const { owner, counter, workshop } = business;
        for (const context of [
          { ...counter, approverId: owner.staffId },
          workshop,
          { ...owner, staffId: null },
        ]) {
          await expect(service(context, input)).rejects.toMatchObject(DENIAL);
        }
      },
    );

    it("should hide prices from workshop staff", async () => {
      await expect(getCatalog(business.workshop)).rejects.toMatchObject(DENIAL);
    });

    it.each(["counter", "workshop"])(
      "should hide expense categories from %s staff without the drawer",
      async (role) => {
        await expect(categories.listExpenseCategories(business[role])).rejects.toMatchObject(
          DENIAL,
        );
      },
    );
  });

  it.each(buildCases(WRITE_SERVICES))(
    "should roll back %s when any statement fails",
    async (name, service) => {
      const { sqlite, listNonAtomicStatements } = createFaultInjector();
      const business = await createTestBusiness({ adapters: { sqlite } });
      const input = await buildInput(business);
      expect(
        await listNonAtomicStatements(business.database, () => service(business.owner, input)),
      ).toEqual([]);
    },
  );
});
