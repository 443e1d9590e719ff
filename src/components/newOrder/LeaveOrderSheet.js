import { useTranslation } from "react-i18next";

import { useEditorActions } from "../../context/OrderEditorContext";
import { EMPTY_DRAFT } from "../../services/drafts/orderDraft";
import { MenuSheet } from "../shared";

const LeaveOrderSheet = ({ onLeave, onClose }) => {
  const { t } = useTranslation();
  const { changeDraft } = useEditorActions();

  const discardAndLeave = () => {
    changeDraft(EMPTY_DRAFT);
    onLeave();
  };

  return (
    <MenuSheet
      title={t("newOrder.leave.title")}
      onClose={onClose}
      items={[
        {
          icon: "content-save-outline",
          label: t("newOrder.leave.keep"),
          description: t("newOrder.leave.keepHint"),
          onPress: onLeave,
        },
        {
          icon: "trash-can-outline",
          tone: "error",
          label: t("newOrder.leave.discard"),
          description: t("newOrder.leave.discardHint"),
          onPress: discardAndLeave,
        },
      ]}
    />
  );
};

export default LeaveOrderSheet;
