import { createContext, useContext } from "react";

export const PrintingContext = createContext(null);

/**
 * Returns `runPrintJob({ print, sharePdf? })`, which resolves to whether `print()` succeeded. A
 * failure opens a sheet with its cause, Retry and Share PDF.
 */
export const useRunPrintJob = () => useContext(PrintingContext);
