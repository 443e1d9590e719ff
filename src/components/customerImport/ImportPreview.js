import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/SessionContext";
import { spacing } from "../../styles/theme";
import { Button, Card, ErrorBanner, IconButton, Row, Screen, Text } from "../shared";
import ImportSummary from "./ImportSummary";
import PreviewRow from "./PreviewRow";

/** Each name is a list in the result of `previewCustomerImport`. */
const GROUPS = [
  { name: "newCustomers", tone: "success" },
  { name: "existingCustomers", tone: "default" },
  { name: "refusedRows", tone: "error" },
];

const ImportPreview = ({ preview, error, onImport, onPickFile }) => {
  const { t } = useTranslation();
  const activeStoreId = useSession((session) => session.storeId);
  const [storeId, setStoreId] = useState(activeStoreId);
  const [groupName, setGroupName] = useState(
    GROUPS.find(({ name }) => preview[name].length > 0).name,
  );
  const { fileName, newCustomers } = preview;
  const rows = preview[groupName];

  const renderGroupTile = ({ name, tone }) => {
    const label = t(`customerImport.groups.${name}.title`);
    const count = preview[name].length;
    return (
      <Card
        key={name}
        role="tab"
        label={t("common.labeledValue", { label, value: count })}
        isSelected={name === groupName}
        onPress={() => setGroupName(name)}
        style={styles.tile}
      >
        <Text variant="title" tone={count > 0 ? tone : "muted"} isTabular>
          {count}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {label}
        </Text>
      </Card>
    );
  };

  const listHeader = (
    <View style={styles.listHeader}>
      {groupName === "newCustomers" && rows.length > 0 && (
        <ImportSummary preview={preview} storeId={storeId} onChangeStore={setStoreId} />
      )}
      <Text variant="small" tone="secondary">
        {t(`customerImport.groups.${groupName}.${rows.length > 0 ? "description" : "empty"}`)}
      </Text>
    </View>
  );
  const footer =
    newCustomers.length === 0 ? (
      <Button label={t("customerImport.chooseAnotherFile")} onPress={onPickFile} />
    ) : (
      <>
        <ErrorBanner error={error} />
        <Button
          icon="check"
          label={t("customerImport.add", { count: newCustomers.length })}
          onPress={() => onImport({ customers: newCustomers, storeId })}
        />
      </>
    );

  return (
    <Screen
      title={t("settings.customerImport.title")}
      subtitle={fileName}
      right={
        newCustomers.length > 0 && (
          <IconButton
            icon="folder-open-outline"
            label={t("customerImport.chooseAnotherFile")}
            onPress={onPickFile}
          />
        )
      }
      toolbar={
        <Row role="tablist" gap={spacing.sm} align="stretch">
          {GROUPS.map(renderGroupTile)}
        </Row>
      }
      footer={footer}
      isScrollable={false}
    >
      <FlashList
        key={groupName}
        data={rows}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ListHeaderComponent={listHeader}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});

export default ImportPreview;
