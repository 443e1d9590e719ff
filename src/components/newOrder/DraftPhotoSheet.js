import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useEditorActions } from "../../context/OrderEditorContext";
import DeletePhotoDialog from "../photos/DeletePhotoDialog";
import { describeGarment } from "../photos/describeGarment";
import PhotoDetails from "../photos/PhotoDetails";
import { Button, Sheet } from "../shared";

const DraftPhotoSheet = ({ line, photo, onClose }) => {
  const { t } = useTranslation();
  const { updateDraft } = useEditorActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const deletePhoto = () => {
    updateDraft((draft) => ({
      ...draft,
      photos: draft.photos.filter(({ id }) => id !== photo.id),
    }));
    onClose();
  };

  return (
    <>
      <Sheet
        title={describeGarment(t, { ...line, tagCode: photo.tagCode })}
        isTall
        isScrollable={false}
        onClose={onClose}
        footer={
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t("photos.delete.action")}
            onPress={() => setIsConfirmingDelete(true)}
          />
        }
      >
        <PhotoDetails photo={photo} />
      </Sheet>
      <DeletePhotoDialog
        isVisible={isConfirmingDelete}
        onConfirm={deletePhoto}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
};

export default DraftPhotoSheet;
