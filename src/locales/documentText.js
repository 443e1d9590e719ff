import { createDateFormatters } from "./dateFormatters";
import documents from "./documents.json";
import { createI18n } from "./i18n";

const DOCUMENT_LANGUAGE = "en";

// Printed documents stay in English, so the "documents:" namespace has no translations.
const i18n = createI18n(DOCUMENT_LANGUAGE);
i18n.addResourceBundle(DOCUMENT_LANGUAGE, "documents", documents);

/** Returns a `t` function for services. Without `language` it is that of printed documents. */
export const getTranslator = (language = DOCUMENT_LANGUAGE) => i18n.getFixedT(language);

/** Returns `t`, `today` and the functions of `createDateFormatters`, in `language` as above. */
export const createLocale = (today, language) => {
  const t = getTranslator(language);
  return { t, today, ...createDateFormatters(t, today) };
};
