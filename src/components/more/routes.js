import AboutScreen from "./AboutScreen";
import MoreScreen from "./MoreScreen";

export const moreRoutes = [
  { name: "More", component: MoreScreen, tab: { icon: "dots-horizontal", labelKey: "more.title" } },
  { name: "About", component: AboutScreen },
];
