import { auditLedger } from "../services/audit/auditLedger";
import { rebuildDerivedTables } from "../services/audit/derivedTables";
import { useProgressMutation } from "./progress";

export const useAuditLedger = () => useProgressMutation(auditLedger);

export const useRebuildDerivedTables = () => useProgressMutation(rebuildDerivedTables);
