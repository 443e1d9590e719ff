import { PERMISSIONS } from "../../services/permissions";
import ExpenseCategoriesScreen from "./books/ExpenseCategoriesScreen";
import LedgerAuditScreen from "./books/LedgerAuditScreen";
import StartingBalancesScreen from "./books/StartingBalancesScreen";
import BusinessSettingsScreen from "./business/BusinessSettingsScreen";
import TaxSettingsScreen from "./business/TaxSettingsScreen";
import TurnaroundSettingsScreen from "./business/TurnaroundSettingsScreen";
import GarmentTypeFormScreen from "./catalog/GarmentTypeFormScreen";
import GarmentTypesScreen from "./catalog/GarmentTypesScreen";
import ServiceFormScreen from "./catalog/ServiceFormScreen";
import ServicesScreen from "./catalog/ServicesScreen";
import PriceListScreen from "./prices/PriceListScreen";
import SettingsScreen from "./SettingsScreen";
import RecoveryCodeScreen from "./staff/RecoveryCodeScreen";
import StaffFormScreen from "./staff/StaffFormScreen";
import StaffListScreen from "./staff/StaffListScreen";
import StoreFormScreen from "./stores/StoreFormScreen";
import StoresScreen from "./stores/StoresScreen";

export const settingsRoutes = [
  { name: "Settings", component: SettingsScreen },
  { name: "BusinessSettings", component: BusinessSettingsScreen },
  { name: "TaxSettings", component: TaxSettingsScreen },
  { name: "TurnaroundSettings", component: TurnaroundSettingsScreen },
  { name: "Stores", component: StoresScreen },
  { name: "StoreForm", component: StoreFormScreen },
  { name: "PriceList", component: PriceListScreen },
  { name: "Services", component: ServicesScreen },
  { name: "ServiceForm", component: ServiceFormScreen },
  { name: "GarmentTypes", component: GarmentTypesScreen },
  { name: "GarmentTypeForm", component: GarmentTypeFormScreen },
  { name: "StaffList", component: StaffListScreen },
  { name: "StaffForm", component: StaffFormScreen },
  { name: "RecoveryCode", component: RecoveryCodeScreen },
  { name: "ExpenseCategories", component: ExpenseCategoriesScreen },
  { name: "LedgerAudit", component: LedgerAuditScreen },
  { name: "StartingBalances", component: StartingBalancesScreen },
].map((route) => ({ ...route, permission: PERMISSIONS.manageBusiness }));
