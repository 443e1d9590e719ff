import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../context/AdaptersContext";
import { useEditor, useEditorActions, useEditorStore } from "../../context/OrderEditorContext";
import { useDiscardGuard } from "../../hooks/forms";
import { useCreateOrder } from "../../hooks/orderEditor";
import { useToday } from "../../hooks/services";
import { convertToOrderInput, isDraftEmpty } from "../../services/drafts/orderDraft";
import { Button, ChipRow, ErrorBanner } from "../shared";
import CustomerSheet from "./CustomerSheet";
import LeaveOrderSheet from "./LeaveOrderSheet";
import { AdvanceChip, DiscountChip, DueDateChip } from "./TermChips";
import TotalBar from "./TotalBar";
import { useDraftCustomer } from "./useDraftCustomer";
import { useRepeatOrder } from "./useRepeatOrder";

// The repeat button is in the footer so that the tiles do not move when the first tap hides it.
const OrderShortcuts = () => {
  const { t } = useTranslation();
  const repeatOrder = useRepeatOrder();
  const lastOrderId = useDraftCustomer().data?.lastOrderId;
  const hasLines = useEditor(({ draft }) => draft.lines.length > 0);

  if (lastOrderId && !hasLines) {
    return (
      <Button
        variant="secondary"
        size="small"
        icon="repeat"
        label={t("newOrder.repeat.action")}
        onPress={() => repeatOrder(lastOrderId)}
      />
    );
  }
  return (
    <ChipRow isWrapping>
      <DueDateChip />
      <DiscountChip />
      <AdvanceChip />
    </ChipRow>
  );
};

const NewOrderFooter = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const today = useToday();
  const editorStore = useEditorStore();
  const { openSheet } = useEditorActions();
  const createOrder = useCreateOrder();
  const [failure, setFailure] = useState(null);
  // A failure is shown until the draft that caused it changes.
  const isFailureCurrent = useEditor(({ draft }) => draft === failure?.draft);
  const hasContent = useEditor(({ draft }) => !isDraftEmpty(draft));
  const allowLeave = useDiscardGuard(hasContent, (onLeave) =>
    openSheet(LeaveOrderSheet, { onLeave }),
  );

  const saveOrder = async () => {
    const { draft, terms } = editorStore.getState();
    // An edit made during the save would be stored as a draft again after the order has cleared it.
    editorStore.setState({ isSubmitted: true });
    try {
      const { orderId } = await createOrder.mutateAsync(convertToOrderInput(draft, terms, today));
      haptics.notifySuccess();
      allowLeave();
      navigation.replace("InvoicePreview", { orderId, isNew: true });
    } catch (error) {
      editorStore.setState({ isSubmitted: false });
      setFailure({ error, draft });
      if (error.field === "customerId") openSheet(CustomerSheet);
    }
  };

  return (
    <>
      {isFailureCurrent && (
        <ErrorBanner
          error={failure.error}
          message={failure.error.field === "advance" ? t("newOrder.advance.exceedsTotal") : null}
        />
      )}
      <OrderShortcuts />
      <TotalBar label={t("newOrder.save")} onPress={saveOrder} />
    </>
  );
};

export default NewOrderFooter;
