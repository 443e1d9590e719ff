import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createDateFormatters } from "../locales/dateFormatters";
import { PromptDismissedError } from "./callWithPrompts";
import { useToday } from "./services";

// SQLite's SQLITE_FULL text, then the file errors of Android and iOS.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|isn.t enough space/i;

/** Returns the functions of `createDateFormatters` for the current language. */
export const useFormat = () => {
  const { t } = useTranslation();
  const today = useToday();

  return useMemo(() => createDateFormatters(t, today), [t, today]);
};

/** Returns a function that gives the user's text for an error, or null when there is none to show. */
export const useErrorMessage = () => {
  const { t, i18n } = useTranslation();

  return useCallback(
    (error) => {
      if (!error || error instanceof PromptDismissedError) return null;
      if (i18n.exists(`errors.${error.code}`, error.parameters))
        return t(`errors.${error.code}`, error.parameters);
      return t(
        STORAGE_FULL_PATTERN.test(error.message)
          ? "common.storageFullError"
          : "common.unexpectedError",
      );
    },
    [t, i18n],
  );
};
