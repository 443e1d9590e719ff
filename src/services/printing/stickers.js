import { createLocale } from "../../locales/documentText";
import { formatTagCode } from "../../utils/tagCodes";
import { joinDetails } from "../../utils/text";
import { getCustomerRow } from "../customers/customerRows";
import { formatPreferences } from "../customers/preferences";
import { runRead } from "../database/runService";
import { listOrderGarments } from "../garments/garmentRows";
import { describeItem } from "../invoices/invoiceLines";
import { getOrderSummary, requireNotCancelled } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";

/**
 * @typedef {object} Sticker
 * @property {string} tagCode
 * @property {string} tagText The code as people read it.
 * @property {{ text: string, value?: string }[]} rows Up to four; the first names the customer.
 */

/**
 * Returns the stickers of an order's garments, or only that of `tagCode`.
 * @param {{ orderId: string, tagCode?: string }} input
 * @returns {Promise<{ title: string, stickers: Sticker[] }>}
 */
export const getStickers = (context, { orderId, tagCode }) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const order = await getOrderSummary(reader, orderId);
    requireNotCancelled(order);
    const customer = await getCustomerRow(reader, order.customerId);
    const garments = await listOrderGarments(reader, orderId);
    // A label has no room for the year, which dates in the locale's own year leave out.
    const { t, formatShortDate } = createLocale(order.dueDate);
    const date = formatShortDate(order.dueDate);
    const orderRow = { text: order.invoiceNo, value: t("documents:due", { date }) };
    const instructions = joinDetails([
      order.isExpress && t("common.express").toUpperCase(),
      formatPreferences(t, customer),
    ]);

    const buildSticker = (garment, index) => {
      const position = { position: index + 1, tagCount: garments.length };
      const count = garment.linePieceCount;
      const rows = [
        { text: customer.name, value: t("documents:sticker.position", position) },
        {
          text: joinDetails([
            describeItem(t, garment),
            garment.isBag && t("common.pieceCount", { count }),
          ]),
        },
        orderRow,
        { text: instructions },
      ];
      return {
        tagCode: garment.tagCode,
        tagText: formatTagCode(garment.tagCode),
        rows: rows.filter((row) => row.text),
      };
    };

    const stickers = garments
      .map(buildSticker)
      .filter((sticker) => !tagCode || sticker.tagCode === tagCode);
    if (stickers.length === 0) throw new RuleError("TAG_NOT_FOUND");
    return { title: t("documents:sticker.title", { invoiceNo: order.invoiceNo }), stickers };
  });
