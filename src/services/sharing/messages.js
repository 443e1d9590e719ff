import { formatPhoneNumber } from "../../utils/phoneNumbers";
import { getCustomerRow } from "../customers/customerRows";
import { substituteSymbols } from "../printing/printerText";
import { PDF_MIME_TYPE } from "./shareFiles";

/**
 * @typedef {{ name: string, phone: string, email: ?string, subject: string, text: string }} Message
 */

/** Returns `{ businessName, gstin, upiId, storeName, address, phone }` as they are today. */
export const getSender = (reader, storeId) =>
  reader.get(
    `SELECT business.name business_name, business.gstin, business.upi_id, store.name store_name,
            store.address, store.phone
     FROM business, stores store WHERE store.id = ?`,
    [storeId],
  );

/** Returns today's contact details, which may differ from those stored on an invoice. */
export const getCorrespondents = async (reader, { customerId, storeId }) => ({
  customer: await getCustomerRow(reader, customerId),
  sender: await getSender(reader, storeId),
});

/**
 * Addresses a message, and puts `paragraphs` between a greeting and the shop's name.
 * @param {{ subject: string, paragraphs: Array[] }} layout Falsy lines are left out.
 * @returns {Message}
 */
export const buildMessage = (t, { customer, sender }, { subject, paragraphs }) => {
  const { name, phone, email } = customer;
  const signature = [
    `${sender.businessName}, ${sender.storeName}`,
    sender.phone && formatPhoneNumber(sender.phone),
  ];
  const text = [[t("invoices.messages.greeting", { name })], ...paragraphs, signature]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
  return { name, phone, email, subject, text };
};

const composeMessage = (sharing, { channel, message, attachmentUri }) => {
  const { phone, email, subject, text } = message;
  if (channel === "whatsApp") return sharing.composeWhatsApp({ phone, text });
  // One "₹" would switch the SMS to UCS-2, which holds 70 characters a part instead of 160.
  if (channel === "sms") return sharing.composeSms({ phone, text: substituteSymbols(text) });
  return sharing.composeEmail({ email, subject, text, attachmentUri });
};

/**
 * Opens the channel's app with the message filled in, or the share sheet if the app is missing.
 * @param {{ channel: "whatsApp" | "sms" | "email", message: Message, attachmentUri?: string }} input
 *   `attachmentUri` is a PDF.
 */
export const sendMessage = async ({ sharing }, input) => {
  if (await composeMessage(sharing, input)) return;
  await (input.attachmentUri
    ? sharing.shareFile({ uri: input.attachmentUri, mimeType: PDF_MIME_TYPE })
    : sharing.shareText(input.message.text));
};
