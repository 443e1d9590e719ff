import { getHomeSummary } from "../services/home/getHomeSummary";
import { useServiceQuery } from "./services";

export const useHomeSummary = () => useServiceQuery("homeSummary", getHomeSummary);
