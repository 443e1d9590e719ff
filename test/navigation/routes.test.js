import { getPermittedRoutes } from "../../src/navigation/routes";

const WORKSHOP_ROUTES = [
  "About",
  "DamageCamera",
  "Home",
  "More",
  "OrderDetail",
  "Orders",
  "PhotoViewer",
  "Scan",
];
const COUNTER_ROUTES = [
  ...WORKSHOP_ROUTES,
  "CorrectInvoice",
  "CustomerDetail",
  "CustomerForm",
  "CustomerStatement",
  "Customers",
  "InvoicePreview",
  "NewOrder",
  "PrinterSettings",
  "TakePayment",
];
const DRAWER_ROUTES = [...COUNTER_ROUTES, "DaySummary", "DrawerCount", "ExpenseForm"];

const getRouteNames = (staff) => getPermittedRoutes(staff).map((route) => route.name);

describe("getPermittedRoutes", () => {
  it.each([
    [{ role: "workshop", canUseDrawer: true }, WORKSHOP_ROUTES],
    [{ role: "counter", canUseDrawer: false }, COUNTER_ROUTES],
    [{ role: "counter", canUseDrawer: true }, DRAWER_ROUTES],
  ])("should register only the routes of %j", (staff, expectedNames) => {
    expect(new Set(getRouteNames(staff))).toEqual(new Set(expectedNames));
  });

  it("should add the books and the settings for an owner", () => {
    expect(getRouteNames({ role: "owner" })).toEqual(
      expect.arrayContaining([
        ...DRAWER_ROUTES,
        "Accounts",
        "Journal",
        "Register",
        "Report",
        "Reports",
        "Settings",
        "CustomerImport",
      ]),
    );
  });

  it.each([
    ["owner", ["Home", "Orders", "Customers", "Accounts", "Reports", "More"]],
    ["counter", ["Home", "Orders", "Customers", "More"]],
    ["workshop", ["Home", "Orders", "More"]],
  ])("should start the tabs of role %s with Home", (role, expectedNames) => {
    const tabRoutes = getPermittedRoutes({ role }).filter((route) => route.tab);

    expect(
      tabRoutes.filter((route, index) => index === 0 || route.tab.icon).map((route) => route.name),
    ).toEqual(expectedNames);
  });
});
