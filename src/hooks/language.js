import { getLocales } from "expo-localization";
import { useEffect, useState } from "react";

import { createI18n, LANGUAGE_STORAGE_KEY, LANGUAGES } from "../locales/i18n";

/** Returns the first of the phone's preferred languages that has a catalog, or undefined. */
const findPhoneLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((languageCode) => LANGUAGES.some(({ code }) => code === languageCode));

/** Creates the i18next instance in the stored language, or else the phone's. Null while loading. */
export const useInitialI18n = ({ storage, clock }) => {
  const [i18n, setI18n] = useState(null);

  useEffect(() => {
    const initializeI18n = (storedLanguage) => {
      const instance = createI18n(storedLanguage ?? findPhoneLanguage(), clock);
      instance.on("languageChanged", (language) => storage.setItem(LANGUAGE_STORAGE_KEY, language));
      setI18n(instance);
    };
    // Unreadable storage is reported when the business data opens, which needs a language first.
    storage.getItem(LANGUAGE_STORAGE_KEY).then(initializeI18n, () => initializeI18n(null));
  }, [storage, clock]);

  return i18n;
};
