import {
  createExpenseCategory,
  listExpenseCategories,
  removeExpenseCategory,
  updateExpenseCategory,
} from "../services/catalog/expenseCategories";
import {
  createGarmentType,
  removeGarmentType,
  updateGarmentType,
} from "../services/catalog/garmentTypes";
import { getCatalog } from "../services/catalog/getCatalog";
import { raisePrices, setPrices } from "../services/catalog/prices";
import { createService, removeService, updateService } from "../services/catalog/services";
import { useServiceMutation, useServiceQuery } from "./services";

export const useCatalog = (input) => useServiceQuery("catalog", getCatalog, input);

export const useSetPrices = () => useServiceMutation(setPrices);

export const useRaisePrices = () => useServiceMutation(raisePrices);

export const useSaveService = (serviceId) =>
  useServiceMutation(serviceId ? updateService : createService);

export const useRemoveService = () => useServiceMutation(removeService);

export const useSaveGarmentType = (garmentTypeId) =>
  useServiceMutation(garmentTypeId ? updateGarmentType : createGarmentType);

export const useRemoveGarmentType = () => useServiceMutation(removeGarmentType);

export const useExpenseCategories = (input) =>
  useServiceQuery("expenseCategories", listExpenseCategories, input);

export const useSaveExpenseCategory = (accountId) =>
  useServiceMutation(accountId ? updateExpenseCategory : createExpenseCategory);

export const useRemoveExpenseCategory = () => useServiceMutation(removeExpenseCategory);
