import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMonthlyDocuments } from "../../hooks/accounts";
import { useFormat } from "../../hooks/format";
import { useToday } from "../../hooks/services";
import { translateName } from "../../locales/translateName";
import { spacing } from "../../styles/theme";
import { formatPaiseCompact } from "../../utils/money";
import {
  AmountRow,
  Button,
  Card,
  EmptyState,
  ProgressBar,
  Screen,
  StoreFilterChip,
} from "../shared";
import CardList from "./CardList";
import { MonthStepper } from "./DateSteppers";
import { describeDocument, EXPENSE_APPEARANCE, TRANSFER_APPEARANCE } from "./describeDocument";
import DocumentSheet, { FORM_ROUTE_NAMES } from "./DocumentSheet";
import MoneyRow from "./MoneyRow";

const ExpenseTotals = ({ groups, totalPaise }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.expenseTotals}>
      <AmountRow label={t("common.total")} amountPaise={totalPaise} emphasis="total" />
      {groups.map(({ id, name, amountPaise }) => (
        <View key={id}>
          <AmountRow label={translateName(t, name)} amountPaise={amountPaise} />
          <ProgressBar label={translateName(t, name)} progress={amountPaise / totalPaise} />
        </View>
      ))}
    </Card>
  );
};

const TransferTotals = ({ groups }) => {
  const { t } = useTranslation();

  return (
    <Card>
      {groups.map(({ id, amountPaise }) => (
        <AmountRow
          key={id}
          label={t(`accounts.transfer.kinds.${id}`)}
          amountPaise={amountPaise}
          emphasis="strong"
        />
      ))}
    </Card>
  );
};

const LAYOUTS = {
  expense: { Totals: ExpenseTotals, appearance: EXPENSE_APPEARANCE },
  transfer: { Totals: TransferTotals, appearance: TRANSFER_APPEARANCE },
};

/** Lists a month's expenses or transfers, as `route.params.sourceType` says. */
const MonthlyDocumentsScreen = ({ navigation, route }) => {
  const { sourceType } = route.params;
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const [month, setMonth] = useState(useToday());
  const [storeId, setStoreId] = useState(route.params.storeId);
  const [openDocument, setOpenDocument] = useState(null);
  const documentsQuery = useMonthlyDocuments({ sourceType, month, storeId });
  const { Totals, appearance } = LAYOUTS[sourceType];

  const renderRow = (document) => {
    const { label, ...description } = describeDocument(t, document);
    return (
      <MoneyRow
        {...description}
        details={[
          formatShortDate(document.businessDate),
          document.method && t(`accounts.names.${document.method}`),
          document.note,
        ]}
        value={formatPaiseCompact(document.amountPaise)}
        onPress={() => setOpenDocument(document)}
      />
    );
  };

  return (
    <Screen
      title={t(`accounts.${sourceType}.title`)}
      right={<StoreFilterChip value={storeId} onChange={setStoreId} />}
      toolbar={<MonthStepper value={month} onChange={setMonth} />}
      isScrollable={false}
      overlay={
        <Button
          isFloating
          icon="plus"
          label={t(`accounts.${sourceType}.add`)}
          onPress={() => navigation.navigate(FORM_ROUTE_NAMES[sourceType], { storeId })}
        />
      }
    >
      <CardList
        query={documentsQuery}
        header={documentsQuery.rows.length > 0 && <Totals {...documentsQuery.firstPage} />}
        renderRow={renderRow}
        empty={
          <EmptyState
            {...appearance}
            title={t(`accounts.${sourceType}.emptyTitle`)}
            message={t(`accounts.${sourceType}.emptyMessage`)}
          />
        }
      />
      {openDocument && (
        <DocumentSheet document={openDocument} onClose={() => setOpenDocument(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  expenseTotals: { gap: spacing.sm },
});

export default MonthlyDocumentsScreen;
