import { createContext, useContext } from "react";

export const AdaptersContext = createContext(null);

/** Returns the adapters that were passed to `<App adapters />`. */
export const useAdapters = () => useContext(AdaptersContext);
