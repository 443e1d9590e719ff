import { useTranslation } from "react-i18next";

import { useEditorActions } from "../../context/OrderEditorContext";
import { useToast } from "../../context/ToastContext";
import { useGetRepeatDraft } from "../../hooks/orderEditor";

/** Returns `repeatOrder(orderId)`, which fills the editor with a past order's customer and lines. */
export const useRepeatOrder = () => {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { changeDraft } = useEditorActions();
  const getRepeatDraft = useGetRepeatDraft();

  return async (orderId) => {
    try {
      const { draft, skippedLineCount } = await getRepeatDraft({ orderId });
      changeDraft({ customerId: draft.customerId, lines: draft.lines });
      if (skippedLineCount > 0)
        showToast(t("newOrder.repeat.skipped", { count: skippedLineCount }));
    } catch (error) {
      showErrorToast(error);
    }
  };
};
