import { createStore, listStores, removeStore, updateStore } from "../services/stores/stores";
import { useServiceMutation, useServiceQuery } from "./services";

export const useStores = (input) => useServiceQuery("stores", listStores, input);

export const useSaveStore = (storeId) => useServiceMutation(storeId ? updateStore : createStore);

export const useRemoveStore = () => useServiceMutation(removeStore);
