import english from "./en/starterNames.json";

const KEYS_BY_NAME = new Map(
  Object.entries(english.starterNames).map(([key, name]) => [name, key]),
);

/**
 * Returns the stored name of a service, garment type or expense category for display. The names
 * that a business starts with are stored and invoiced in English, and shown in the language of `t`.
 * Any other name is returned unchanged.
 */
export const translateName = (t, name) =>
  KEYS_BY_NAME.has(name) ? t(`starterNames.${KEYS_BY_NAME.get(name)}`) : name;
