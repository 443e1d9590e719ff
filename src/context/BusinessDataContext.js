import { createContext, useContext } from "react";

export const BusinessDataContext = createContext(null);

/**
 * Returns `{ database, device, reopen }`. `reopen()` closes the database, opens whichever one is
 * now current, and restarts the interface at the PIN screen; call it after a restore.
 */
export const useBusinessData = () => useContext(BusinessDataContext);
