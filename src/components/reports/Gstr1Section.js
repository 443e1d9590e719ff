import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { STATE_NAMES } from "../../services/tax/stateNames";
import { formatPercent } from "../../utils/decimal";
import { ListCard, ListRow, SectionTitle, Text } from "../shared";
import TaxTable from "./TaxTable";

const Gstr1Section = ({ report, filter }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { b2bSales, b2cSales, sacTotals, numberRanges } = report.gstr1;

  const getTableProps = (getName) => ({
    isSmall: true,
    stateTaxName: report.stateTaxName,
    getLabel: (row) =>
      t("reports.tax.atRate", { name: getName(row), rate: formatPercent(row.taxRateBasisPoints) }),
  });
  const stateTableProps = getTableProps((row) => STATE_NAMES[row.placeOfSupply]);
  const sacTableProps = getTableProps((row) => row.sac);

  return (
    <>
      <SectionTitle title={t("reports.tax.gstr1")} />
      <Text variant="caption" tone="secondary">
        {t("reports.tax.gstr1Hint")}
      </Text>
      <TaxTable
        {...stateTableProps}
        title={t("reports.tax.b2bSales")}
        rows={b2bSales}
        actionLabel={t("reports.tax.b2bAction")}
        onAction={() => navigation.navigate("B2bDocuments", filter)}
      />
      <TaxTable {...stateTableProps} title={t("reports.tax.b2cSales")} rows={b2cSales} />
      <TaxTable
        {...sacTableProps}
        title={t("reports.tax.b2bSac")}
        rows={sacTotals.filter((row) => row.hasBuyerGstin)}
      />
      <TaxTable
        {...sacTableProps}
        title={t("reports.tax.b2cSac")}
        rows={sacTotals.filter((row) => !row.hasBuyerGstin)}
      />
      <SectionTitle title={t("reports.tax.numberRanges")} isSmall />
      <ListCard>
        {numberRanges.map(({ isCreditNote, firstNo, lastNo, issuedCount }) => (
          <ListRow
            key={firstNo}
            title={firstNo === lastNo ? firstNo : t("reports.tax.numberRange", { firstNo, lastNo })}
            subtitle={t(`reports.sales.${isCreditNote ? "creditNoteCount" : "invoiceCount"}`, {
              count: issuedCount,
            })}
          />
        ))}
      </ListCard>
    </>
  );
};

export default Gstr1Section;
