import { useTranslation } from "react-i18next";

import { Banner, Screen } from "../shared";
import JournalList from "./JournalList";

/** Every journal entry of one document: its original, reversals and corrections. */
const LinkedEntriesScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <Screen title={t("accounts.journal.linkedTitle")} isScrollable={false}>
      <JournalList
        filters={{ sourceId: route.params.sourceId }}
        header={<Banner message={t("accounts.journal.linkedMessage")} />}
      />
    </Screen>
  );
};

export default LinkedEntriesScreen;
