import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useEditor, useEditorStore } from "../../context/OrderEditorContext";
import { useFormSubmit } from "../../hooks/forms";
import { translateName } from "../../locales/translateName";
import { createLine, selectPhotos } from "../../services/drafts/draftLines";
import PhotoRow from "../photos/PhotoRow";
import { Button, ButtonRow, Chip, ChipRow, FormErrorBanner, Sheet } from "../shared";
import DraftPhotoSheet from "./DraftPhotoSheet";
import LineCameraSheet from "./LineCameraSheet";
import LineFields from "./LineFields";
import { applyFormValues, getFormValues } from "./lineForm";
import { getItemName } from "./lineText";
import { useSaveLine } from "./useSaveLine";

/** Edits a line, or adds one when `line` has no quantity yet. */
const LineSheet = ({ line, onClose }) => {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const saveLine = useSaveLine();
  // The photos of an issued invoice are managed from its garments.
  const hasCamera = useEditor(({ isCorrection }) => !isCorrection);
  const photos = useEditor(({ draft }) => selectPhotos(draft, line.tagCodes));
  const [viewedPhoto, setViewedPhoto] = useState(null);
  const form = useForm({ defaultValues: getFormValues(line) });
  const isNew = line.quantityThousandths === 0;

  const saveThen = (continueEditing) => (values) => {
    const editedLine = applyFormValues(line, values);
    if (saveLine(editedLine)) continueEditing(editorStore.getState(), editedLine);
  };
  const saveAndClose = useFormSubmit(form, saveThen(onClose));
  const saveAndPhotograph = useFormSubmit(
    form,
    saveThen(({ openSheet }) => openSheet(LineCameraSheet, { lineKey: line.key })),
  );
  const saveAndAddLine = useFormSubmit(
    form,
    saveThen(({ draft, openSheet }, editedLine) =>
      openSheet(LineSheet, { line: createLine(draft, editedLine) }),
    ),
  );
  const removeLine = () => {
    if (saveLine({ ...line, quantityThousandths: 0 })) onClose();
  };

  return (
    <>
      <Sheet
        title={
          line.garmentTypeId === null && line.unit === "piece"
            ? t("newOrder.line.otherGarment")
            : getItemName(t, line)
        }
        subtitle={translateName(t, line.serviceName)}
        hasChanges={form.formState.isDirty}
        onClose={onClose}
        footer={
          <ButtonRow>
            {!isNew && (
              <Button
                variant="dangerText"
                icon="trash-can-outline"
                label={t("common.remove")}
                onPress={removeLine}
              />
            )}
            <Button label={t(isNew ? "newOrder.line.add" : "common.done")} onPress={saveAndClose} />
          </ButtonRow>
        }
      >
        <FormErrorBanner control={form.control} />
        <LineFields control={form.control} line={line} />
        {hasCamera &&
          photos.map((photo) => (
            <PhotoRow key={photo.id} photo={photo} onPress={() => setViewedPhoto(photo)} />
          ))}
        <ChipRow isWrapping>
          {hasCamera && (
            <Chip
              icon="camera-plus-outline"
              label={t("newOrder.line.addPhoto")}
              onPress={saveAndPhotograph}
            />
          )}
          {!isNew && (
            <Chip icon="plus" label={t("newOrder.line.addSeparate")} onPress={saveAndAddLine} />
          )}
        </ChipRow>
      </Sheet>
      {viewedPhoto && (
        <DraftPhotoSheet line={line} photo={viewedPhoto} onClose={() => setViewedPhoto(null)} />
      )}
    </>
  );
};

export default LineSheet;
