// Expenses and transfers are saved, corrected and voided alike, and any of these can move cash.
import { sumBy } from "../../utils/collections";
import { ACCOUNT_IDS } from "../ledger/accounts";
import {
  createDocument,
  getCurrentDetail,
  reviseDocument,
  voidDocument,
} from "../ledger/documents";
import { buildPostingLines } from "../ledger/postingRules";
import { validateReason } from "../validation";
import { explainDrawerDifference } from "./explainDrawerDifference";

const calculateCashIn = (sourceType, detail) =>
  sumBy(
    buildPostingLines(sourceType, detail).filter((line) => line.accountId === ACCOUNT_IDS.cash),
    (line) => line.debitPaise - line.creditPaise,
  );

const getEarliestDate = (...dates) => dates.filter(Boolean).sort()[0];

/**
 * Saves `detail` as a new document. `input` carries `explainsDrawerDifference`. Cash that explains
 * a count moved before it, so the document is dated no later than that count.
 * @param {{ sourceType: "expense" | "transfer", detail: object }} document
 */
export const createCashDocument = async (transaction, { sourceType, detail }, input) => {
  const amountPaise = calculateCashIn(sourceType, detail);
  const countDate = await explainDrawerDifference(transaction, { ...detail, amountPaise }, input);
  const businessDate = getEarliestDate(detail.businessDate, countDate);
  return createDocument(transaction, { sourceType, detail: { ...detail, businessDate } });
};

/** Replaces a document's detail, in the same store. `input` also carries `reason`. */
export const correctCashDocument = async (transaction, { sourceType, sourceId, detail }, input) => {
  const reason = validateReason(input.reason);
  const previous = await getCurrentDetail(transaction, sourceType, sourceId);
  const { storeId } = previous;
  const movement = {
    storeId,
    businessDate: getEarliestDate(previous.businessDate, detail.businessDate),
    amountPaise: calculateCashIn(sourceType, detail) - calculateCashIn(sourceType, previous),
  };
  await explainDrawerDifference(transaction, movement, input);
  return reviseDocument(transaction, {
    sourceType,
    sourceId,
    reason,
    detail: { ...detail, storeId },
  });
};

/** Voids a document. `input` also carries `reason`. */
export const voidCashDocument = async (transaction, { sourceType, sourceId }, input) => {
  const reason = validateReason(input.reason);
  const detail = await getCurrentDetail(transaction, sourceType, sourceId);
  const amountPaise = -calculateCashIn(sourceType, detail);
  await explainDrawerDifference(transaction, { ...detail, amountPaise }, input);
  await voidDocument(transaction, { sourceType, sourceId, reason });
};
