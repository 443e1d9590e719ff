import { formatPercent } from "../../utils/decimal";

/** Formats basis points as the initial text of a percentage field: 1250 gives "12.5". */
export const formatPercentForInput = (basisPoints) => formatPercent(basisPoints).replace("%", "");
