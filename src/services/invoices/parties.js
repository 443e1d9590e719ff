import { getTranslator } from "../../locales/documentText";
import { formatPhoneNumber } from "../../utils/phoneNumbers";

const t = getTranslator();

/** Returns the non-empty lines of a multi-line field. */
export const splitLines = (text) => (text ?? "").split("\n").filter((line) => line.trim());

/**
 * Returns the lines that go under a seller's or a buyer's name.
 * @param {{ address: ?string, phone: ?string, gstin: ?string }} party
 */
export const formatPartyLines = ({ address, phone, gstin }) =>
  [
    ...splitLines(address),
    phone && t("documents:phone", { phone: formatPhoneNumber(phone) }),
    gstin && t("documents:gstin", { gstin }),
  ].filter(Boolean);
