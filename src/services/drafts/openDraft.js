import { runRead } from "../database/runService";
import { selectGarments } from "../garments/stageEvents";
import { EXPRESS_SERVICE } from "../orders/expressService";
import { getCurrentTerms, getInvoicedTerms } from "../orders/invoiceTerms";
import { getPiecesPerGarment, listOrderLines, resolveOrderLines } from "../orders/orderLines";
import { getEditableOrder, getOrderSummary } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { applyLine, createLine } from "./draftLines";
import { EMPTY_DRAFT } from "./orderDraft";
import { findStoredDraft } from "./storedDraft";

const listGarmentLines = async (reader, revisionId) =>
  (await listOrderLines(reader, revisionId)).filter(
    (line) => line.serviceId !== EXPRESS_SERVICE.id,
  );

const hasTagPerPiece = (row) => row.unit === "kg" && row.tagCodes.length > 1;

/** Converts an `order_lines` row, or a line from `resolveOrderLines`, to a draft line. */
const convertToDraftLine = (row, key) => {
  const { quantityThousandths, unitPricePaise, pieceCount, note, tagCodes } = row;

  return {
    ...createLine(EMPTY_DRAFT, { ...row, piecesPerGarment: getPiecesPerGarment(row) }),
    key,
    quantityThousandths,
    unitPricePaise,
    pieceCount,
    hasTagPerPiece: row.hasTagPerPiece ?? hasTagPerPiece(row),
    note,
    tagCodes,
  };
};

const buildRepeatDraft = async (reader, orderId) => {
  const { customerId, revisionId } = await getOrderSummary(reader, orderId);
  const pastLines = await listGarmentLines(reader, revisionId);
  const services = await reader.all(
    "SELECT id, unit FROM services WHERE is_active AND deleted_at IS NULL",
  );
  const inputs = pastLines
    .filter((line) => services.some(({ id, unit }) => id === line.serviceId && unit === line.unit))
    .map((line) => ({
      ...line,
      // A garment outside the catalog has no list price, so it keeps the price that was charged.
      unitPricePaise: line.garmentName && !line.garmentTypeId ? line.unitPricePaise : undefined,
      hasTagPerPiece: hasTagPerPiece(line),
      note: "",
      tagCodes: [],
    }));
  if (inputs.length === 0) throw new RuleError("NOTHING_TO_REPEAT");

  let draft = { ...EMPTY_DRAFT, customerId };
  for (const [index, row] of (await resolveOrderLines(reader, inputs, [])).entries()) {
    draft = applyLine(draft, convertToDraftLine({ ...inputs[index], ...row }, index), {
      random: reader.random,
    });
  }
  return { draft, skippedLineCount: pastLines.length - inputs.length };
};

/**
 * Returns a draft with the customer and garments of a past order, at today's prices and with new
 * tags. Lines of a service that is no longer offered are skipped.
 * @param {{ orderId: string }} input
 * @returns {Promise<{ draft: object, skippedLineCount: number }>}
 */
export const getRepeatDraft = (context, { orderId }) =>
  runRead(context, PERMISSIONS.serveCustomers, (reader) => buildRepeatDraft(reader, orderId));

/**
 * Returns what a new order starts from.
 * @returns {Promise<{ terms: object, storedDraft: ?object }>} `terms` holds today's rates and
 *   turnaround times.
 */
export const getNewOrderSetup = (context) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => ({
    terms: {
      ...(await getCurrentTerms(reader, reader.storeId)),
      ...(await reader.get("SELECT turnaround_days, express_turnaround_days FROM business")),
    },
    storedDraft: await findStoredDraft(reader),
  }));

/**
 * Returns an issued invoice as a draft, with its tags, stages and photos.
 * @param {{ orderId: string }} input
 * @returns {Promise<{ order: object, invoice: object, terms: object, draft: object }>} `order` is
 *   the summary, `invoice` the `invoices` row, and `terms` are those of the invoice.
 */
export const getCorrectionSetup = (context, { orderId }) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const order = await getEditableOrder(reader, orderId);
    const { revisionId, customerId, isExpress } = order;
    const invoice = await reader.get("SELECT * FROM invoices WHERE revision_id = ?", [revisionId]);
    const garments = await selectGarments(reader, orderId);
    const draft = {
      ...EMPTY_DRAFT,
      customerId,
      isExpress,
      discountPaise: invoice.discountPaise,
      lines: (await listGarmentLines(reader, revisionId)).map(convertToDraftLine),
      photos: await reader.all(
        "SELECT id, tag_code FROM garment_photos WHERE order_id = ? AND deleted_at IS NULL",
        [orderId],
      ),
      savedStages: Object.fromEntries(garments.map(({ tagCode, stage }) => [tagCode, stage])),
    };
    return { order, invoice, draft, terms: await getInvoicedTerms(reader, revisionId) };
  });
