import { PERMISSIONS } from "../../services/permissions";
import RankingScreen from "./analytics/RankingScreen";
import B2bDocumentsScreen from "./B2bDocumentsScreen";
import ReportScreen from "./ReportScreen";
import ReportsNavigator from "./ReportsNavigator";

const permission = PERMISSIONS.manageBusiness;

export const reportsRoutes = [
  {
    name: "Reports",
    component: ReportsNavigator,
    permission,
    tab: { icon: "chart-box-outline", labelKey: "reports.title" },
  },
  { name: "Report", component: ReportScreen, permission },
  { name: "B2bDocuments", component: B2bDocumentsScreen, permission },
  { name: "Ranking", component: RankingScreen, permission },
];
