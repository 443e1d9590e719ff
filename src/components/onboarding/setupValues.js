import { parsePercent } from "../../utils/decimal";
import { parseRupees } from "../../utils/money";

export const BUSINESS_DEFAULTS = {
  name: "",
  ownerName: "",
  gstin: "",
  taxRate: "0",
  invoicePrefix: "KL",
};

export const STORE_DEFAULTS = { name: "", code: "", address: "", phone: "", startingCash: "" };

export const convertToBusinessInput = ({ name, gstin, taxRate, invoicePrefix }) => ({
  name,
  gstin,
  invoicePrefix,
  taxRateBasisPoints: parsePercent(taxRate).value,
});

export const convertToStoreInput = ({ startingCash, ...store }) => ({
  ...store,
  startingCashPaise: parseRupees(startingCash) ?? 0,
});
