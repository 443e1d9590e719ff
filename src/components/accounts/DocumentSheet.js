import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useVoidDocument } from "../../hooks/accounts";
import { useFormat } from "../../hooks/format";
import { useSuccessFeedback } from "../../hooks/successFeedback";
import { formatPaise } from "../../utils/money";
import { AmountRow, Banner, Button, ButtonRow, Card, ReasonDialog, Sheet } from "../shared";
import { describeDocument } from "./describeDocument";

export const FORM_ROUTE_NAMES = { expense: "ExpenseForm", transfer: "TransferForm" };

const VOIDABLE_SOURCE_TYPES = ["expense", "transfer", "payment"];

const VoidDialog = ({ document, onClose }) => {
  const { t } = useTranslation();
  const voidDocument = useVoidDocument(document);
  const confirmSuccess = useSuccessFeedback();
  const { title } = describeDocument(t, document);

  const confirmVoid = async (reason) => {
    await voidDocument(reason);
    confirmSuccess(t("accounts.void.done"));
  };

  return (
    <ReasonDialog
      isDestructive
      title={t("accounts.void.title", { title, amountPaise: document.amountPaise })}
      message={t(document.paymentGroupId ? "accounts.void.groupMessage" : "accounts.void.message")}
      reasons={[t("accounts.void.mistake"), t("accounts.void.duplicate")]}
      confirmLabel={t("accounts.void.action")}
      onConfirm={confirmVoid}
      onClose={onClose}
    />
  );
};

const DocumentFacts = ({ document }) => {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const isCount = document.sourceType === "drawer_count";

  const facts = {
    "accounts.drawer.expected": isCount && formatPaise(document.expectedPaise),
    "accounts.drawer.counted": isCount && formatPaise(document.countedPaise),
    "accounts.documents.invoice": document.invoiceNos?.join(", ") ?? document.invoiceNo,
    "common.date": formatDate(document.businessDate),
    "accounts.documents.enteredAt": formatDateTime(document.createdAt),
    "accounts.documents.enteredBy": document.staffName,
    "accounts.documents.approvedBy": document.approverName,
    "common.note": document.note,
    "common.reason": document.reason,
  };

  return (
    <Card>
      <AmountRow label={t("common.amount")} amountPaise={document.amountPaise} emphasis="total" />
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([labelKey, value]) => (
          <AmountRow key={labelKey} label={t(labelKey)} value={value} />
        ))}
    </Card>
  );
};

/** Shows a `DocumentDetail`, with the actions that still apply to it. */
const DocumentSheet = ({ document, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const [isVoiding, setIsVoiding] = useState(false);
  const { sourceType, sourceId, orderId, status } = document;
  const { title, label } = describeDocument(t, document);
  const isCurrent = status === "current";

  const openScreen = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };

  const actions = [
    isCurrent &&
      VOIDABLE_SOURCE_TYPES.includes(sourceType) && {
        label: t("accounts.void.action"),
        variant: "dangerText",
        onPress: () => setIsVoiding(true),
      },
    isCurrent &&
      sourceType in FORM_ROUTE_NAMES && {
        label: t("accounts.form.correct"),
        onPress: () => openScreen(FORM_ROUTE_NAMES[sourceType], { sourceId }),
      },
    document.groupSize > 1
      ? {
          label: t("customers.statement.title"),
          onPress: () => openScreen("CustomerStatement", { customerId: document.customerId }),
        }
      : orderId && {
          label: t("accounts.documents.openOrder"),
          onPress: () => openScreen("OrderDetail", { orderId }),
        },
  ].filter(Boolean);
  const buttons = actions.map((action) => (
    <Button key={action.label} variant="secondary" {...action} />
  ));

  if (isVoiding) return <VoidDialog document={document} onClose={onClose} />;
  return (
    <Sheet
      title={title}
      subtitle={label}
      footer={buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>}
      onClose={onClose}
    >
      {!isCurrent && (
        <Banner
          tone="warning"
          title={t(`accounts.documents.changes.${status}`, {
            name: document.changedByName,
            time: formatDateTime(document.changedAt),
          })}
          message={
            sourceType === "drawer_count"
              ? t("accounts.documents.countReplaced")
              : document.changeReason
          }
        />
      )}
      <DocumentFacts document={document} />
    </Sheet>
  );
};

export default DocumentSheet;
