import { useAdapters } from "../../context/AdaptersContext";
import { useEditorStore } from "../../context/OrderEditorContext";
import { applyLine, planGarmentRemoval } from "../../services/drafts/draftLines";
import RemoveGarmentsSheet from "./RemoveGarmentsSheet";

/**
 * Returns `saveLine(line)`, which puts an edited line in the draft and returns true. If a photo or
 * a saved tag would be lost, it asks which garments go instead, and returns false.
 */
export const useSaveLine = () => {
  const { random } = useAdapters();
  const editorStore = useEditorStore();

  return (line) => {
    const { draft, openSheet, updateDraft } = editorStore.getState();
    const plan = planGarmentRemoval(draft, line);
    const commitLine = (removedGarments) =>
      updateDraft((current) => applyLine(current, line, { random, removedGarments }));

    if (plan.needsConfirmation)
      openSheet(RemoveGarmentsSheet, { line, plan, onConfirm: commitLine });
    else commitLine(plan.removedGarments);
    return !plan.needsConfirmation;
  };
};
