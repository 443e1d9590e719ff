import { createBusiness } from "../services/business/createBusiness";
import { useServiceMutation } from "./services";

export const useCreateBusiness = () => useServiceMutation(createBusiness);
