import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteGarmentPhoto, useOrderPhotos } from "../../hooks/photos";
import { usePermission } from "../../hooks/services";
import { useSharePhoto } from "../../hooks/sharing";
import { PERMISSIONS } from "../../services/permissions";
import { EmptyState, IconButton, QueryState, Row, Screen, Text } from "../shared";
import DeletePhotoDialog from "./DeletePhotoDialog";
import { describeGarment } from "./describeGarment";
import PhotoDetails from "./PhotoDetails";

const PhotoPager = ({ photos, index, onSelect }) => {
  const { t } = useTranslation();

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t("photos.previous")}
        isDisabled={index === 0}
        onPress={() => onSelect(photos[index - 1].id)}
      />
      <Text variant="smallMedium" tone="secondary">
        {t("photos.position", { photoNumber: index + 1, photoCount: photos.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("photos.next")}
        isDisabled={index === photos.length - 1}
        onPress={() => onSelect(photos[index + 1].id)}
      />
    </Row>
  );
};

const PhotoActions = ({ photoId, onDelete }) => {
  const { t } = useTranslation();
  const sharePhoto = useSharePhoto();
  const canShare = usePermission(PERMISSIONS.serveCustomers);
  const canDelete = usePermission(PERMISSIONS.amendRecords);

  return (
    <>
      {canShare && (
        <IconButton
          icon="share-variant-outline"
          label={t("photos.share")}
          onPress={() => sharePhoto({ photoId })}
        />
      )}
      {canDelete && (
        <IconButton icon="trash-can-outline" label={t("photos.delete.action")} onPress={onDelete} />
      )}
    </>
  );
};

const PhotoViewerScreen = ({ navigation, route }) => {
  const { orderId, photoId } = route.params;
  const { t } = useTranslation();
  const photosQuery = useOrderPhotos(orderId);
  const deletePhoto = useDeleteGarmentPhoto();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const photo = photosQuery.data?.find(({ id }) => id === photoId);

  const deleteAndClose = async () => {
    await deletePhoto.mutateAsync({ photoId });
    navigation.goBack();
  };

  return (
    <Screen
      title={photo?.invoiceNo ?? t("photos.title")}
      subtitle={photo && describeGarment(t, photo)}
      leading="close"
      isScrollable={false}
      right={
        photo && <PhotoActions photoId={photoId} onDelete={() => setIsConfirmingDelete(true)} />
      }
    >
      <QueryState query={photosQuery}>
        {(photos) =>
          photo ? (
            <PhotoDetails photo={photo}>
              {photos.length > 1 && (
                <PhotoPager
                  photos={photos}
                  index={photos.indexOf(photo)}
                  onSelect={(id) => navigation.setParams({ photoId: id })}
                />
              )}
            </PhotoDetails>
          ) : (
            <EmptyState
              icon="image-off-outline"
              title={t("errors.PHOTO_NOT_FOUND")}
              actionLabel={t("common.goBack")}
              onAction={navigation.goBack}
            />
          )
        }
      </QueryState>
      <DeletePhotoDialog
        isVisible={isConfirmingDelete}
        onConfirm={deleteAndClose}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
};

export default PhotoViewerScreen;
