import { useTranslation } from "react-i18next";

import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { isDraftEmpty } from "../../services/drafts/orderDraft";
import { Button, ListCard, ListRow } from "../shared";
import NoteSheet from "./NoteSheet";

const OrderNote = () => {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const [isEmpty, note] = useEditor(({ draft }) => [isDraftEmpty(draft), draft.note]);

  const editNote = () => openSheet(NoteSheet);

  if (isEmpty) return null;
  if (note === "") {
    return (
      <Button
        variant="text"
        size="small"
        icon="note-plus-outline"
        label={t("newOrder.note.add")}
        onPress={editNote}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="note-text-outline"
        tone="neutral"
        title={t("newOrder.note.title")}
        subtitle={note}
        hasChevron
        onPress={editNote}
      />
    </ListCard>
  );
};

export default OrderNote;
