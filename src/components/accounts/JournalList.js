import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useJournalEntries } from "../../hooks/accounts";
import { useFormat } from "../../hooks/format";
import { spacing } from "../../styles/theme";
import { EmptyState, PagedList, SectionTitle } from "../shared";
import DocumentSheet from "./DocumentSheet";
import JournalEntryCard from "./JournalEntryCard";

/** `filters` is the input of `listJournalEntries`. */
const JournalList = ({ filters, header }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const entriesQuery = useJournalEntries(filters);
  const [openDocument, setOpenDocument] = useState(null);

  const openSource = ({ document, revisionId, creditNoteNo }) => {
    if (document.sourceType === "invoice") {
      const source = creditNoteNo ? { creditNoteNo } : { revisionId };
      navigation.navigate("InvoicePreview", { orderId: document.orderId, ...source });
    } else {
      setOpenDocument(document);
    }
  };
  const openLinkedEntries = ({ document }) =>
    navigation.navigate("LinkedEntries", { sourceId: document.sourceId });

  const renderEntry = ({ item, previousItem }) => (
    <>
      {item.businessDate !== previousItem?.businessDate && (
        <SectionTitle isSmall title={formatRelativeDate(item.businessDate)} style={styles.date} />
      )}
      <JournalEntryCard
        entry={item}
        selectedAccountId={filters.accountId}
        onOpenSource={openSource}
        onOpenLinked={filters.sourceId ? undefined : openLinkedEntries}
      />
    </>
  );

  return (
    <>
      <PagedList
        query={entriesQuery}
        header={header}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon="book-open-outline"
            tone="violet"
            title={t("accounts.journal.emptyTitle")}
            message={t("accounts.journal.emptyMessage")}
          />
        }
      />
      {openDocument && (
        <DocumentSheet document={openDocument} onClose={() => setOpenDocument(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  date: { marginBottom: spacing.sm },
});

export default JournalList;
