import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { MAX_NOTE_LENGTH } from "../../services/validation";
import { normalizeText } from "../../utils/text";
import { Button, FormTextField, Sheet } from "../shared";

const NoteSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { changeDraft } = useEditorActions();
  const note = useEditor(({ draft }) => draft.note);
  const { control, getValues } = useForm({ defaultValues: { note } });

  const saveAndClose = () => {
    changeDraft({ note: normalizeText(getValues("note")) });
    onClose();
  };

  return (
    <Sheet
      title={t("newOrder.note.title")}
      onClose={saveAndClose}
      footer={<Button label={t("common.done")} onPress={saveAndClose} />}
    >
      <FormTextField
        control={control}
        name="note"
        label={t("newOrder.note.label")}
        placeholder={t("newOrder.note.placeholder")}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
};

export default NoteSheet;
