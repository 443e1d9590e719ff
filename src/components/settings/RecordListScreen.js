import { useTranslation } from "react-i18next";

import { Button, EmptyState, ListCard, QueryState, Screen, SectionTitle, Text } from "../shared";

const isArchivedRecord = (record) => record.isArchived || record.isActive === false;

/** Lists `records`, the archived ones last, above a button that adds one. */
const RecordListScreen = ({
  title,
  description,
  query,
  records = query.data,
  renderRow,
  addLabel,
  onAdd,
  children,
}) => {
  const { t } = useTranslation();

  const renderLists = () => {
    const activeRecords = records.filter((record) => !isArchivedRecord(record));
    const archivedRecords = records.filter(isArchivedRecord);
    return (
      <>
        {activeRecords.length > 0 ? (
          <ListCard>{activeRecords.map(renderRow)}</ListCard>
        ) : (
          <EmptyState icon="playlist-plus" message={t("settings.emptyList")} />
        )}
        {archivedRecords.length > 0 && (
          <>
            <SectionTitle title={t("settings.archived")} isSmall />
            <ListCard>{archivedRecords.map(renderRow)}</ListCard>
          </>
        )}
      </>
    );
  };

  return (
    <Screen title={title} footer={<Button icon="plus" label={addLabel} onPress={onAdd} />}>
      <Text variant="small" tone="secondary">
        {description}
      </Text>
      <QueryState query={query}>{renderLists}</QueryState>
      {children}
    </Screen>
  );
};

export default RecordListScreen;
