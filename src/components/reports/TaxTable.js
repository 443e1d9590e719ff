import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { AmountRow, ListCard, SectionTitle } from "../shared";
import FigureColumns from "./FigureColumns";

/** Returns a row's taxable value and those parts of its GST that are not zero. */
export const listTaxFigures = (t, row, stateTaxName) => [
  { label: t("reports.tax.taxableValue"), amountPaise: row.taxablePaise },
  ...[
    { label: t("reports.tax.cgst"), amountPaise: row.cgstPaise },
    { label: stateTaxName, amountPaise: row.sgstPaise },
    { label: t("reports.tax.igst"), amountPaise: row.igstPaise },
  ].filter((figure) => figure.amountPaise !== 0),
];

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
            <FigureColumns figures={listTaxFigures(t, row, stateTaxName)} />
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
