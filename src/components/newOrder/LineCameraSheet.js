import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { useImportPhoto } from "../../hooks/photos";
import { translateName } from "../../locales/translateName";
import { joinDetails } from "../../utils/text";
import DamageCapture from "../photos/DamageCapture";
import { Sheet } from "../shared";
import { getItemName } from "./lineText";

const LineCameraSheet = ({ lineKey, onClose }) => {
  const { t } = useTranslation();
  const { updateDraft } = useEditorActions();
  const line = useEditor(({ draft }) => draft.lines.find(({ key }) => key === lineKey));
  const importPhoto = useImportPhoto();
  const [hasUnsavedPhoto, setHasUnsavedPhoto] = useState(false);

  const attachPhoto = async (input) => {
    const photo = await importPhoto.mutateAsync(input);
    updateDraft((draft) => ({ ...draft, photos: [...draft.photos, photo] }));
  };

  return (
    <Sheet
      title={t("photos.title")}
      subtitle={joinDetails([getItemName(t, line), translateName(t, line.serviceName)])}
      isTall
      isScrollable={false}
      hasChanges={hasUnsavedPhoto}
      onClose={onClose}
    >
      <DamageCapture
        tagCodes={line.tagCodes}
        onSave={attachPhoto}
        onUnsavedChange={setHasUnsavedPhoto}
        onDone={onClose}
      />
    </Sheet>
  );
};

export default LineCameraSheet;
