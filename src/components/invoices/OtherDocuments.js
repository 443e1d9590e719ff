import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import { ListCard, ListRow, SectionTitle } from "../shared";

/** Links to an order's other invoices and credit notes. */
const OtherDocuments = ({ documents, onOpen }) => {
  const { t } = useTranslation();
  const { formatFullDate } = useFormat();

  if (documents.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("invoices.preview.otherDocuments")} isSmall />
      <ListCard>
        {documents.map(({ revisionId, creditNoteNo, number, date }) => {
          const title = t(creditNoteNo ? "invoices.titles.creditNote" : "invoices.titles.invoice");
          return (
            <ListRow
              key={`${revisionId} ${number}`}
              icon={creditNoteNo ? "file-undo-outline" : "receipt-text-outline"}
              tone={creditNoteNo ? "coral" : "primary"}
              title={number}
              subtitle={`${title} · ${formatFullDate(date)}`}
              hasChevron
              onPress={() => onOpen({ revisionId, creditNoteNo })}
            />
          );
        })}
      </ListCard>
    </>
  );
};

export default OtherDocuments;
