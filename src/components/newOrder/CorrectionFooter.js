import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraftTotals, useEditor, useEditorStore } from "../../context/OrderEditorContext";
import { useDiscardGuard } from "../../hooks/forms";
import { useCorrectInvoice } from "../../hooks/orderEditor";
import { useToday } from "../../hooks/services";
import { useSuccessFeedback } from "../../hooks/successFeedback";
import { convertToInvoiceInput } from "../../services/drafts/orderDraft";
import { keepsInvoiceNumber } from "../../services/orders/invoiceRules";
import { ChipRow, ReasonDialog } from "../shared";
import BuyerChangeNotice from "./BuyerChangeNotice";
import CorrectionTotals from "./CorrectionTotals";
import { DiscountChip } from "./TermChips";
import TotalBar from "./TotalBar";

const REASON_KEYS = ["quantity", "price", "garment", "discount"];
const BUYER_REASON_KEYS = ["customer", "customerDetails"];

const CorrectionFooter = ({ order, buyerChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSuccess = useSuccessFeedback();
  const today = useToday();
  const editorStore = useEditorStore();
  const correctInvoice = useCorrectInvoice();
  const { totalPaise } = useDraftTotals();
  const draft = useEditor((state) => state.draft);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(editorStore.getInitialState().draft);
  const allowLeave = useDiscardGuard(hasChanges);
  const [isConfirming, setIsConfirming] = useState(false);
  const { orderId, invoiceNo } = order;
  const reasonKeys = buyerChange ? [...BUYER_REASON_KEYS, ...REASON_KEYS] : REASON_KEYS;

  const saveCorrection = async (reason) => {
    await correctInvoice.mutateAsync({ ...convertToInvoiceInput(draft), orderId, reason });
    confirmSuccess(t("newOrder.correction.saved"));
    allowLeave();
    navigation.goBack();
  };

  return (
    <>
      <ChipRow>
        <DiscountChip />
      </ChipRow>
      <TotalBar
        label={t("common.save")}
        isDisabled={!hasChanges && !buyerChange}
        onPress={() => setIsConfirming(true)}
      />
      <ReasonDialog
        isVisible={isConfirming}
        title={t("newOrder.correction.confirmTitle", { invoiceNo })}
        message={t(
          keepsInvoiceNumber(order, today)
            ? "newOrder.correction.sameNumber"
            : "newOrder.correction.newNumber",
        )}
        reasons={reasonKeys.map((key) => t(`newOrder.correction.reasons.${key}`))}
        confirmLabel={t("newOrder.correction.confirm")}
        onConfirm={saveCorrection}
        onClose={() => setIsConfirming(false)}
      >
        {buyerChange && <BuyerChangeNotice {...buyerChange} />}
        <CorrectionTotals order={order} totalPaise={totalPaise} />
      </ReasonDialog>
    </>
  );
};

export default CorrectionFooter;
