import { getBusiness } from "../services/business/getBusiness";
import { updateBusiness } from "../services/business/updateBusiness";
import { useServiceMutation, useServiceQuery } from "./services";

export const useBusiness = () => useServiceQuery("business", getBusiness);

export const useUpdateBusiness = () => useServiceMutation(updateBusiness);
