import { getBusiness } from "../services/business/getBusiness";
import { getStartingBalances } from "../services/business/getStartingBalances";
import { updateBusiness } from "../services/business/updateBusiness";
import { setStartingBalance } from "../services/transfers/startingBalances";
import { useServiceMutation, useServiceQuery } from "./services";

export const useBusiness = () => useServiceQuery("business", getBusiness);

export const useUpdateBusiness = () => useServiceMutation(updateBusiness);

export const useStartingBalances = () => useServiceQuery("startingBalances", getStartingBalances);

export const useSetStartingBalance = () => useServiceMutation(setStartingBalance);
