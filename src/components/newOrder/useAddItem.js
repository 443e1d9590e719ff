import { useAdapters } from "../../context/AdaptersContext";
import { useEditorStore } from "../../context/OrderEditorContext";
import { useToast } from "../../context/ToastContext";
import { addGarment, createLine } from "../../services/drafts/draftLines";
import LineSheet from "./LineSheet";

/**
 * Returns `addItem(item)`. A catalog garment is added at once; a weighed or unlisted one opens the
 * line form, because it needs a weight or a name.
 */
export const useAddItem = () => {
  const { haptics, random } = useAdapters();
  const { showErrorToast } = useToast();
  const editorStore = useEditorStore();

  return (item) => {
    const { draft, openSheet, updateDraft } = editorStore.getState();
    if (item.unit === "kg" || item.garmentTypeId === null) {
      openSheet(LineSheet, { line: createLine(draft, item) });
      return;
    }
    try {
      updateDraft((current) => addGarment(current, item, random));
      haptics.notifySelection();
    } catch (error) {
      showErrorToast(error);
    }
  };
};
