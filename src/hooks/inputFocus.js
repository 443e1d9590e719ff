import { useState } from "react";
import { Platform } from "react-native";

/**
 * Returns `[isFocused, focusProps]` for a TextInput. `focusProps` also correct the native
 * `selectTextOnFocus`: iOS ignores it with `autoFocus`, and Android selects the text again on the
 * first layout pass after focus, so that the next keystroke replaces what was typed.
 */
export const useInputFocus = ({ value, selectTextOnFocus = false, onFocus, onBlur }) => {
  const [isFocused, setIsFocused] = useState(false);

  const focusProps = {
    selectTextOnFocus: selectTextOnFocus && !isFocused,
    onFocus: (event) => {
      setIsFocused(true);
      if (Platform.OS === "ios" && selectTextOnFocus && value) {
        event.currentTarget.setSelection(0, value.length);
      }
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return [isFocused, focusProps];
};
