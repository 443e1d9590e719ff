import { renewRecoveryCode } from "../services/staff/recoveryCode";
import { createStaff, listStaff, removeStaff, updateStaff } from "../services/staff/staff";
import { useServiceMutation, useServiceQuery } from "./services";

export const useStaffList = () => useServiceQuery("staff", listStaff);

export const useSaveStaff = (staffId) => useServiceMutation(staffId ? updateStaff : createStaff);

export const useRemoveStaff = () => useServiceMutation(removeStaff);

export const useRenewRecoveryCode = () => useServiceMutation(renewRecoveryCode);
