import { createContext } from "react";

export const SyncSchedulerContext = createContext(null);
