import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import { ListCard, ListRow, Row, SectionTitle, Text } from "../shared";

const EXAMPLE_ROWS = [
  ["Name", "Phone", "Dues"],
  ["Anita Rao", "98765 43210", "1,250"],
  ["Imran Sheikh", "91234 56780", ""],
];

const SOURCES = [
  { name: "excel", icon: "file-table-outline", tone: "success" },
  { name: "sheets", icon: "table-large", tone: "primary" },
  { name: "contacts", icon: "contacts-outline", tone: "sky" },
];

const ExampleRow = ({ cells: [name, phone, dues], variant }) => (
  <Row style={styles.exampleRow}>
    <Text variant={variant} style={styles.wideCell}>
      {name}
    </Text>
    <Text variant={variant} isTabular style={styles.wideCell}>
      {phone}
    </Text>
    <Text variant={variant} isTabular align="right" style={styles.narrowCell}>
      {dues}
    </Text>
  </Row>
);

const ImportGuide = () => {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="small" tone="secondary">
        {t("customerImport.description")}
      </Text>
      <SectionTitle title={t("customerImport.example")} isSmall />
      <ListCard>
        {EXAMPLE_ROWS.map((cells, index) => (
          <ExampleRow
            key={cells[0]}
            cells={cells}
            variant={index === 0 ? "smallStrong" : "small"}
          />
        ))}
      </ListCard>
      <Text variant="caption" tone="secondary">
        {t("customerImport.optionalColumns")}
      </Text>
      <SectionTitle title={t("customerImport.sourcesTitle")} isSmall />
      <ListCard>
        {SOURCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`customerImport.sources.${name}.title`)}
            subtitle={t(`customerImport.sources.${name}.steps`)}
          />
        ))}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  exampleRow: { paddingVertical: spacing.sm },
  wideCell: { flex: 2 },
  narrowCell: { flex: 1 },
});

export default ImportGuide;
