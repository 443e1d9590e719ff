import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGES } from "../../locales/i18n";
import { ListRow, OptionSheet } from "../shared";

const OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

// The row names every language, so that someone who cannot read the current one finds it.
const LANGUAGE_NAMES = LANGUAGES.map(({ name }) => name).join(" / ");

const LanguageRow = () => {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="web"
        tone="violet"
        title={t("more.language")}
        subtitle={LANGUAGE_NAMES}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t("more.language")}
        options={OPTIONS}
        value={i18n.language}
        onSelect={(code) => i18n.changeLanguage(code)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default LanguageRow;
