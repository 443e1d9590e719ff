import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useActivity } from "../../hooks/accounts";
import { useFormat } from "../../hooks/format";
import { useToday } from "../../hooks/services";
import { formatPaiseCompact } from "../../utils/money";
import { EmptyState, Screen, SelectChip } from "../shared";
import CardList from "./CardList";
import { MonthStepper } from "./DateSteppers";
import { describeDocument } from "./describeDocument";
import DocumentSheet from "./DocumentSheet";
import MoneyRow from "./MoneyRow";

const KIND_APPEARANCE = {
  correction: { icon: "pencil-outline", tone: "sky" },
  cancellation: { icon: "cancel", tone: "error" },
  void: { icon: "close-circle-outline", tone: "error" },
  refund: { icon: "cash-refund", tone: "coral" },
  write_off: { icon: "eraser", tone: "error" },
  discount: { icon: "sale-outline", tone: "warning" },
  below_list: { icon: "tag-arrow-down-outline", tone: "warning" },
  unpaid_delivery: { icon: "cash-clock", tone: "coral" },
  step_back: { icon: "undo", tone: "violet" },
};

const ActivityRow = ({ action, onPress }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { kind, document, reason, staffName, approverName, amountPaise, previousAmountPaise } =
    action;
  const { title, label } = describeDocument(t, document);
  const isStepBack = kind === "step_back";

  const subject = [
    title,
    (kind === "void" || !document.orderId) && label,
    document.invoiceNo,
    isStepBack && t("accounts.activity.backTo", { stage: t(`common.stages.${action.stage}`) }),
  ];
  const author = t(approverName ? "accounts.activity.approvedAuthor" : "accounts.activity.author", {
    staffName,
    approverName,
    time: formatDateTime(action.createdAt),
  });

  return (
    <MoneyRow
      {...KIND_APPEARANCE[kind]}
      title={t(`accounts.activity.kinds.${kind}`)}
      details={subject}
      notes={[reason && t("accounts.activity.quotedReason", { reason }), author]}
      value={!isStepBack && formatPaiseCompact(amountPaise)}
      valueCaption={
        kind === "correction" && t("accounts.activity.previousAmount", { previousAmountPaise })
      }
      onPress={onPress}
    />
  );
};

const ActivityScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(useToday());
  const [kind, setKind] = useState(null);
  const [openDocument, setOpenDocument] = useState(null);
  const activityQuery = useActivity({ month, kind });

  const kindOptions = [
    { value: null, label: t("accounts.activity.everything"), icon: "format-list-bulleted" },
    ...Object.entries(KIND_APPEARANCE).map(([value, appearance]) => ({
      value,
      label: t(`accounts.activity.kinds.${value}`),
      ...appearance,
    })),
  ];
  const openSource = (document) =>
    document.orderId
      ? navigation.navigate("OrderDetail", { orderId: document.orderId })
      : setOpenDocument(document);

  return (
    <Screen
      title={t("accounts.activity.title")}
      right={
        <SelectChip
          title={t("accounts.activity.show")}
          options={kindOptions}
          value={kind}
          isSelected={kind !== null}
          onChange={setKind}
        />
      }
      toolbar={<MonthStepper value={month} onChange={setMonth} />}
      isScrollable={false}
    >
      <CardList
        query={activityQuery}
        renderRow={(action) => (
          <ActivityRow action={action} onPress={() => openSource(action.document)} />
        )}
        empty={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title={t("accounts.activity.emptyTitle")}
            message={t("accounts.activity.emptyMessage")}
          />
        }
      />
      {openDocument && (
        <DocumentSheet document={openDocument} onClose={() => setOpenDocument(null)} />
      )}
    </Screen>
  );
};

export default ActivityScreen;
