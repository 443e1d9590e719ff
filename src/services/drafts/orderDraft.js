// A draft is the state of the order editor, as plain JSON.
import { sumBy } from "../../utils/collections";
import { getDefaultDueDate } from "../orders/dueDates";
import { calculateOrderTotals } from "../orders/invoiceTotals";
import { countPieces } from "./draftLines";

export const EMPTY_DRAFT = {
  customerId: null,
  lines: [],
  photos: [],
  /** Stage by tag code of the garments that are already saved. Only a correction has any. */
  savedStages: {},
  isExpress: false,
  /** Null follows the business's turnaround. */
  dueDate: null,
  discountPaise: 0,
  discountBasisPoints: 0,
  /** `{ amountPaise, method, isRounded }`, or null. */
  advance: null,
  note: "",
};

/** Tells whether a draft holds nothing that is worth asking about before it is dropped. */
export const isDraftEmpty = (draft) => draft.lines.length === 0 && draft.note === "";

/**
 * Returns the result of `calculateOrderTotals` with `pieceCount`.
 * @param {{ taxRateBasisPoints: number, expressSurchargeBasisPoints: number }} terms
 */
export const calculateDraftTotals = (draft, terms) => {
  const totals = calculateOrderTotals({
    ...draft,
    taxRateBasisPoints: terms.taxRateBasisPoints,
    expressSurchargeBasisPoints: draft.isExpress ? terms.expressSurchargeBasisPoints : null,
  });
  return {
    ...totals,
    pieceCount: sumBy(draft.lines, (line) => countPieces(line).pieceCount),
  };
};

/**
 * Returns the chosen due date, or the usual one if none was chosen or it has passed since.
 * @param {{ turnaroundDays: number, expressTurnaroundDays: number }} terms
 */
export const getDraftDueDate = (draft, terms, today) =>
  draft.dueDate !== null && draft.dueDate >= today
    ? draft.dueDate
    : getDefaultDueDate(terms, today, draft.isExpress);

/** Turns Express on or off. Turning it on drops a chosen date that is later than the express one. */
export const toggleExpress = (draft, terms, today) => {
  const isExpress = !draft.isExpress;
  const isTooLate =
    isExpress && getDraftDueDate(draft, terms, today) > getDefaultDueDate(terms, today, true);
  return { ...draft, isExpress, dueDate: isTooLate ? null : draft.dueDate };
};

/** Returns the part of a draft that `createOrder` and `correctInvoice` both take. */
export const convertToInvoiceInput = ({
  customerId,
  lines,
  isExpress,
  discountPaise,
  discountBasisPoints,
}) => ({
  customerId,
  lines,
  isExpress,
  discountPaise,
  discountBasisPoints,
});

/** Returns the input of `createOrder`. */
export const convertToOrderInput = (draft, terms, today) => ({
  ...convertToInvoiceInput(draft),
  dueDate: getDraftDueDate(draft, terms, today),
  advance: draft.advance,
  photos: draft.photos,
  note: draft.note,
});
