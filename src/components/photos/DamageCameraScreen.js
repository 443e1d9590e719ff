import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDiscardGuard } from "../../hooks/forms";
import { useAddGarmentPhoto, usePhotoSubject } from "../../hooks/photos";
import { QueryState, Screen } from "../shared";
import DamageCapture from "./DamageCapture";
import { describeGarment } from "./describeGarment";

const DamageCameraScreen = ({ navigation, route }) => {
  const { orderId, tagCode } = route.params;
  const { t } = useTranslation();
  const garmentQuery = usePhotoSubject(orderId, tagCode);
  const addPhoto = useAddGarmentPhoto();
  const [hasUnsavedPhoto, setHasUnsavedPhoto] = useState(false);
  const allowLeave = useDiscardGuard(hasUnsavedPhoto);

  const closeScreen = () => {
    allowLeave();
    navigation.goBack();
  };

  return (
    <Screen
      title={t("photos.title")}
      subtitle={garmentQuery.data && describeGarment(t, garmentQuery.data)}
      leading="close"
      isScrollable={false}
    >
      <QueryState query={garmentQuery}>
        {() => (
          <DamageCapture
            tagCodes={[tagCode]}
            onSave={(photo) => addPhoto.mutateAsync({ ...photo, orderId })}
            onUnsavedChange={setHasUnsavedPhoto}
            onDone={closeScreen}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default DamageCameraScreen;
