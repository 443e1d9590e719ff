import { countDrawer } from "../services/drawer/countDrawer";
import { getDaySummary } from "../services/drawer/daySummary";
import { getDrawer } from "../services/drawer/drawerState";
import { useServiceMutation, useServiceQuery } from "./services";

export const useDrawer = (storeId) => useServiceQuery("drawer", getDrawer, { storeId });

export const useDaySummary = (input) => useServiceQuery("daySummary", getDaySummary, input);

export const useCountDrawer = () => useServiceMutation(countDrawer);
