import { useTranslation } from "react-i18next";

import { useDaySummary } from "../../hooks/drawer";
import { useFormat } from "../../hooks/format";
import { usePermission, useToday } from "../../hooks/services";
import { translateName } from "../../locales/translateName";
import { PERMISSIONS } from "../../services/permissions";
import { PAYMENT_METHOD_ICONS } from "../../styles/theme";
import { formatPaise, formatPaiseCompact } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import PrintDaySummaryButton from "../printing/PrintDaySummaryButton";
import {
  AmountRow,
  Banner,
  Button,
  ButtonRow,
  Card,
  QueryState,
  Screen,
  SectionTitle,
} from "../shared";
import CountComparison from "./CountComparison";
import { DayStepper } from "./DateSteppers";
import FigureRow from "./FigureRow";
import MoneyRow from "./MoneyRow";

/** `rows` are props of `AmountRow`. A section without rows is left out. */
const AmountSection = ({ title, rows, totalPaise }) => {
  const { t } = useTranslation();

  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle isSmall title={title} />
      <Card isCompact>
        {rows.map((row, index) => (
          <AmountRow key={index} label={row.label} amountPaise={row.amountPaise} />
        ))}
        {totalPaise !== undefined && (
          <AmountRow label={t("common.total")} amountPaise={totalPaise} emphasis="strong" />
        )}
      </Card>
    </>
  );
};

const BankPayments = ({ payments }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat();

  return (
    <>
      <SectionTitle isSmall title={t("accounts.daySummary.bankPayments")} />
      <Card isCompact>
        {payments.map(({ id, method, customerName, createdAt, invoiceNos, amountPaise }) => (
          <MoneyRow
            key={id}
            icon={PAYMENT_METHOD_ICONS[method]}
            tone={amountPaise > 0 ? "success" : "coral"}
            title={customerName}
            details={[formatTime(createdAt), t(`common.methods.${method}`), ...invoiceNos]}
            value={formatPaise(amountPaise)}
          />
        ))}
      </Card>
    </>
  );
};

const DaySummary = ({ summary }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { closingCount, bankPayments } = summary;

  const figures = [
    { label: t("accounts.daySummary.orders"), value: summary.orderCount },
    { label: t("accounts.daySummary.pieces"), value: summary.pieceCount },
    { label: t("accounts.daySummary.sales"), value: formatPaiseCompact(summary.salesPaise) },
  ];
  const methodRows = summary.methods.map((row) => ({
    ...row,
    label: t(`common.methods.${row.method}`),
  }));
  const personRows = summary.people.map((row) => ({ ...row, label: row.name }));
  const expenseRows = summary.expenses.map((row) => ({
    ...row,
    label: joinDetails([translateName(t, row.name), t(`accounts.names.${row.paidFrom}`), row.note]),
  }));
  const cashRows = [
    { label: t("accounts.daySummary.openingCash"), amountPaise: summary.openingCashPaise },
    { label: t("accounts.register.cashIn"), amountPaise: summary.cashInPaise },
    { label: t("accounts.register.cashOut"), amountPaise: summary.cashOutPaise },
    { label: t("accounts.register.closingCash"), amountPaise: summary.closingCashPaise },
  ];

  return (
    <>
      <Card>
        <FigureRow figures={figures} />
      </Card>
      {closingCount && (
        <>
          <SectionTitle
            isSmall
            title={t("accounts.daySummary.closedBy", {
              name: closingCount.staffName,
              time: formatTime(closingCount.countedAt),
            })}
          />
          <CountComparison count={closingCount} />
          {closingCount.note !== "" && (
            <Banner tone="neutral" icon="note-text-outline" message={closingCount.note} />
          )}
        </>
      )}
      <AmountSection
        title={t("accounts.daySummary.takings")}
        rows={methodRows}
        totalPaise={summary.takingsPaise}
      />
      <AmountSection title={t("accounts.daySummary.people")} rows={personRows} />
      {bankPayments.length > 0 && <BankPayments payments={bankPayments} />}
      <AmountSection
        title={t("accounts.expense.title")}
        rows={expenseRows}
        totalPaise={summary.expensesPaise}
      />
      <AmountSection title={t("accounts.cashInDrawer")} rows={cashRows} />
    </>
  );
};

const DaySummaryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const canChangeDay = usePermission(PERMISSIONS.manageBusiness);
  const { storeId, businessDate = today } = route.params ?? {};
  const summaryQuery = useDaySummary({ storeId, businessDate });

  return (
    <Screen
      title={t("accounts.daySummary.title")}
      subtitle={summaryQuery.data?.storeName}
      toolbar={
        canChangeDay && (
          <DayStepper
            value={businessDate}
            onChange={(date) => navigation.setParams({ businessDate: date })}
          />
        )
      }
      footer={
        <ButtonRow>
          <PrintDaySummaryButton storeId={storeId} businessDate={businessDate} />
          <Button label={t("common.done")} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <QueryState query={summaryQuery}>{(summary) => <DaySummary summary={summary} />}</QueryState>
    </Screen>
  );
};

export default DaySummaryScreen;
