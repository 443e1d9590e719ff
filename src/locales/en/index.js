import { mergeCatalogs } from "../mergeCatalogs";
import accounts from "./accounts.json";
import app from "./app.json";
import auth from "./auth.json";
import backup from "./backup.json";
import common from "./common.json";
import core from "./core.json";
import customerImport from "./customerImport.json";
import customers from "./customers.json";
import home from "./home.json";
import invoices from "./invoices.json";
import more from "./more.json";
import newOrder from "./newOrder.json";
import onboarding from "./onboarding.json";
import orders from "./orders.json";
import payments from "./payments.json";
import photos from "./photos.json";
import printing from "./printing.json";
import reports from "./reports.json";
import scan from "./scan.json";
import settings from "./settings.json";
import starterNames from "./starterNames.json";
import sync from "./sync.json";

export const englishCatalog = mergeCatalogs([
  accounts,
  app,
  auth,
  backup,
  common,
  core,
  customerImport,
  customers,
  home,
  invoices,
  more,
  newOrder,
  onboarding,
  orders,
  payments,
  photos,
  printing,
  reports,
  scan,
  settings,
  starterNames,
  sync,
]);
