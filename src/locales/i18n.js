import { createInstance } from "i18next";

import { getBusinessDate } from "../utils/dates";
import { formatPaise, formatPaiseCompact } from "../utils/money";
import { createDateFormatters } from "./dateFormatters";
import { englishCatalog } from "./en";
import { hindiCatalog } from "./hi";

export const LANGUAGE_STORAGE_KEY = "language";

/** Each `name` is in its own language and is never translated. */
export const LANGUAGES = [
  { code: "en", name: "English" },
  { code: "hi", name: "हिंदी" },
];

const DEFAULT_LANGUAGE = "en";
const RESOURCES = {
  en: { translation: englishCatalog },
  hi: { translation: hindiCatalog },
};

/**
 * Creates a ready i18next instance with the formats `paise`, `compactPaise` and `date`.
 * Hermes has no Intl.PluralRules; i18next then selects `_one` for 1 and `_other` for the rest.
 * @param {string} [language] A language without a catalog gives English.
 * @param {{ now: () => number }} [clock] Decides whether a date needs its year.
 */
export const createI18n = (language, clock = Date) => {
  const i18n = createInstance();
  i18n.init({
    lng: language in RESOURCES ? language : DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    interpolation: { escapeValue: false },
  });

  const { formatter } = i18n.services;
  formatter.add("paise", formatPaise);
  formatter.add("compactPaise", formatPaiseCompact);
  formatter.add("date", (date, textLanguage) => {
    const today = getBusinessDate(clock.now());
    return createDateFormatters(i18n.getFixedT(textLanguage), today).formatDate(date);
  });
  return i18n;
};
