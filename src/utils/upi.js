import { formatPaiseAsDecimal } from "./money";

/** Payment apps are reported to refuse a longer `tn` parameter. */
const MAX_NOTE_LENGTH = 50;

/**
 * Returns the `upi://pay` link that a payment app reads from a QR code. The link is ASCII.
 * @param {{ upiId: string, payeeName: string, amountPaise: number, note?: string }} payment
 */
export const buildUpiLink = ({ upiId, payeeName, amountPaise, note }) => {
  const parameters = {
    pa: encodeURIComponent(upiId).replace("%40", "@"),
    pn: encodeURIComponent(payeeName),
    am: formatPaiseAsDecimal(amountPaise),
    cu: "INR",
    // Slicing by code point keeps surrogate pairs whole; encodeURIComponent throws on a half.
    tn: encodeURIComponent([...(note ?? "")].slice(0, MAX_NOTE_LENGTH).join("")),
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== "")
    .map(([name, value]) => `${name}=${value}`);
  return `upi://pay?${query.join("&")}`;
};
