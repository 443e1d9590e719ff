import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { EMPTY_DRAFT, isDraftEmpty } from "../../services/drafts/orderDraft";
import { Banner, ConfirmDialog } from "../shared";
import CustomerSheet from "./CustomerSheet";
import { useDraftCustomer } from "./useDraftCustomer";
import { useRepeatOrder } from "./useRepeatOrder";

/** Starts the order that the route asks for. Replacing a restored draft needs a confirmation. */
const NewOrderStart = ({ customerId = null, repeatOrderId }) => {
  const { t } = useTranslation();
  const { changeDraft, openSheet } = useEditorActions();
  const repeatOrder = useRepeatOrder();
  const customer = useDraftCustomer().data;
  const [hasContent, draftCustomerId] = useEditor(({ draft }) => [
    !isDraftEmpty(draft),
    draft.customerId,
  ]);
  const isOtherOrderRequested =
    Boolean(repeatOrderId) || (customerId !== null && customerId !== draftCustomerId);
  const [isRestored, setIsRestored] = useState(hasContent);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(
    hasContent && isOtherOrderRequested,
  );

  const startOrder = () => {
    changeDraft({ ...EMPTY_DRAFT, customerId });
    if (repeatOrderId) repeatOrder(repeatOrderId);
    else if (!customerId) openSheet(CustomerSheet);
  };
  const discardAndStart = () => {
    setIsRestored(false);
    startOrder();
  };

  const startUnlessRestored = useEffectEvent(() => {
    if (!isRestored) startOrder();
  });
  useEffect(() => {
    startUnlessRestored();
  }, []);

  return (
    <>
      {isRestored && hasContent && (
        <Banner
          tone="warning"
          icon="history"
          message={t("newOrder.restored.notice")}
          actionLabel={t("newOrder.restored.startOver")}
          onAction={() => setIsConfirmingDiscard(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={
          customer
            ? t("newOrder.restored.namedTitle", { name: customer.name })
            : t("newOrder.restored.title")
        }
        message={t("newOrder.leave.discardHint")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("newOrder.restored.resume")}
        onConfirm={discardAndStart}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
};

export default NewOrderStart;
