import { joinDetails } from "../../utils/text";
import { PREFERENCE_OPTIONS } from "./customerRows";

/**
 * Returns a customer's preferences in the language of `t`: "Light starch · Hang", or "" for none.
 * @param {{ starch?: string, packing?: string, fragrance?: string }} customer
 */
export const formatPreferences = (t, customer) =>
  joinDetails(
    Object.keys(PREFERENCE_OPTIONS)
      .filter((field) => customer[field])
      .map((field) => t(`customers.preferences.${field}.${customer[field]}`)),
  );
