import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { AmountRow, ListCard, SectionTitle } from "../shared";
import FigureColumns from "./FigureColumns";

/** Returns a row's three parts of GST, or none if its tax is not split. */
export const listTaxParts = (t, row, stateTaxName) => {
  const parts = [
    { label: t("reports.tax.cgst"), amountPaise: row.cgstPaise },
    { label: stateTaxName, amountPaise: row.sgstPaise },
    { label: t("reports.tax.igst"), amountPaise: row.igstPaise },
  ];
  return parts.some((part) => part.amountPaise !== 0) ? parts : [];
};

/** One table of the tax report under its title. Without rows it draws nothing. */
const TaxTable = ({ rows, getLabel, stateTaxName, ...titleProps }) => {
  const { t } = useTranslation();
  if (rows.length === 0) return null;

  return (
    <>
      <SectionTitle {...titleProps} />
      <ListCard>
        {rows.map((row) => (
          <View key={getLabel(row)} style={styles.row}>
            <AmountRow
              label={getLabel(row)}
              value={t("reports.tax.amount", { taxPaise: row.taxPaise })}
              emphasis="strong"
            />
            <AmountRow
              label={t("reports.tax.taxableValue")}
              amountPaise={row.taxablePaise}
              tone="secondary"
            />
            <FigureColumns figures={listTaxParts(t, row, stateTaxName)} />
          </View>
        ))}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});

export default TaxTable;
