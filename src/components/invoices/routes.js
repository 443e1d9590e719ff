import { PERMISSIONS } from "../../services/permissions";
import InvoicePreviewScreen from "./InvoicePreviewScreen";

export const invoicesRoutes = [
  {
    name: "InvoicePreview",
    component: InvoicePreviewScreen,
    permission: PERMISSIONS.serveCustomers,
  },
];
