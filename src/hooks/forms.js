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

/** The blocked action that `DiscardDialog` asks about. */
export const useDiscardRequest = create((set) => ({
  discardChanges: null,
  clearRequest: () => set({ discardChanges: null }),
}));

/** Asks whether to drop unsaved input, and calls `discardChanges` if the answer is yes. */
export const confirmDiscard = (discardChanges) => useDiscardRequest.setState({ discardChanges });

/**
 * Asks before the screen closes while `hasChanges` is true; `onBlocked(leaveScreen)` replaces the
 * standard question. Returns a function that turns the guard off; call it before navigating away
 * after a save.
 */
export const useDiscardGuard = (hasChanges, onBlocked = confirmDiscard) => {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeaveAllowedRef.current) leaveScreen();
    else onBlocked(leaveScreen);
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
};
