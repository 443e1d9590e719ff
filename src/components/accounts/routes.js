import { PERMISSIONS } from "../../services/permissions";
import AccountsScreen from "./AccountsScreen";
import ActivityScreen from "./ActivityScreen";
import DaySummaryScreen from "./DaySummaryScreen";
import DrawerCountScreen from "./DrawerCountScreen";
import ExpenseFormScreen from "./ExpenseFormScreen";
import JournalScreen from "./JournalScreen";
import LinkedEntriesScreen from "./LinkedEntriesScreen";
import MonthlyDocumentsScreen from "./MonthlyDocumentsScreen";
import RegisterScreen from "./RegisterScreen";
import TransferFormScreen from "./TransferFormScreen";

const { manageBusiness } = PERMISSIONS;

export const accountsRoutes = [
  {
    name: "Accounts",
    component: AccountsScreen,
    permission: manageBusiness,
    tab: { icon: "wallet-outline", labelKey: "accounts.title" },
  },
  { name: "Register", component: RegisterScreen, permission: manageBusiness },
  { name: "MonthlyDocuments", component: MonthlyDocumentsScreen, permission: manageBusiness },
  { name: "TransferForm", component: TransferFormScreen, permission: manageBusiness },
  { name: "Journal", component: JournalScreen, permission: manageBusiness },
  { name: "LinkedEntries", component: LinkedEntriesScreen, permission: manageBusiness },
  { name: "Activity", component: ActivityScreen, permission: manageBusiness },
  { name: "ExpenseForm", component: ExpenseFormScreen, permission: PERMISSIONS.useDrawer },
  { name: "DrawerCount", component: DrawerCountScreen, permission: PERMISSIONS.useDrawer },
  { name: "DaySummary", component: DaySummaryScreen, permission: PERMISSIONS.useDrawer },
];
