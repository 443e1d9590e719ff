import { keepPreviousData } from "@tanstack/react-query";

import { getCustomerStatement } from "../services/customers/customerStatement";
import { setOpeningBalance } from "../services/customers/openingBalances";
import {
  findCustomerByPhone,
  getCustomer,
  listCustomers,
} from "../services/customers/readCustomers";
import {
  createCustomer,
  deleteCustomer,
  setCustomerArchived,
  updateCustomer,
} from "../services/customers/saveCustomer";
import { normalizePhoneNumber } from "../utils/phoneNumbers";
import { useServiceMutation, useServicePages, useServiceQuery } from "./services";

/** @param {{ searchText?: string, filter?: string }} input See `listCustomers`. */
export const useCustomers = (input) =>
  useServicePages("customers", listCustomers, input, { placeholderData: keepPreviousData });

/** The query stays idle without a `customerId`. */
export const useCustomer = (customerId) =>
  useServiceQuery("customer", getCustomer, { customerId }, { enabled: Boolean(customerId) });

/** Looks up `phoneText` once it is a whole phone number. */
export const useCustomerByPhone = (phoneText) => {
  const phone = normalizePhoneNumber(phoneText);
  return useServiceQuery(
    "customerByPhone",
    findCustomerByPhone,
    { phone },
    { enabled: phone !== null },
  );
};

export const useCustomerStatement = (input) =>
  useServiceQuery("customerStatement", getCustomerStatement, input, {
    placeholderData: keepPreviousData,
  });

export const useCreateCustomer = () => useServiceMutation(createCustomer);

export const useUpdateCustomer = () => useServiceMutation(updateCustomer);

export const useSetCustomerArchived = () => useServiceMutation(setCustomerArchived);

export const useDeleteCustomer = () => useServiceMutation(deleteCustomer);

export const useSetOpeningBalance = () => useServiceMutation(setOpeningBalance);
