import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { create } from "zustand";

import { useErrorMessage } from "./format";

/**
 * Returns the submit handler of a react-hook-form form. An error thrown by `onValid` appears under
 * the field named by `error.field`, or in `FormErrorBanner` when the form has no such field.
 * `fieldNames` maps a service's field names to the form's where they differ.
 */
export const useFormSubmit = (form, onValid, fieldNames = {}) => {
  const getErrorMessage = useErrorMessage();

  return form.handleSubmit(async (values) => {
    try {
      await onValid(values);
    } catch (error) {
      const fieldName = fieldNames[error.field] ?? error.field;
      const errorPath =
        fieldName && form.getValues(fieldName) !== undefined ? fieldName : "root.submit";
      form.setError(errorPath, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });
};

/** The blocked navigation that `DiscardDialog` asks about. */
export const useDiscardRequest = create((set) => ({
  leaveScreen: null,
  clearRequest: () => set({ leaveScreen: null }),
}));

/**
 * Asks before the screen closes while `hasChanges` is true. Returns a function that turns the
 * guard off; call it before navigating away after a save.
 */
export const useDiscardGuard = (hasChanges) => {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeaveAllowedRef.current) leaveScreen();
    else useDiscardRequest.setState({ leaveScreen });
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
};
