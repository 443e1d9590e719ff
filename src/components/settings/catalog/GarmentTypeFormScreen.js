import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRemoveGarmentType, useSaveGarmentType } from "../../../hooks/catalog";
import { GARMENT_ICONS, PIECE_COUNT_RANGE } from "../../../services/catalog/garmentTypes";
import { FormSwitchRow, FormTextField, ListCard } from "../../shared";
import FormScreen from "../FormScreen";
import FormStepperRow from "../FormStepperRow";
import FormIconPicker from "./FormIconPicker";

const NEW_GARMENT_TYPE = { name: "", icon: GARMENT_ICONS[0], pieceCount: 1, isActive: true };

const GarmentTypeFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id: garmentTypeId, ...garmentType } = route.params?.garmentType ?? NEW_GARMENT_TYPE;
  const { mutateAsync: saveGarmentType } = useSaveGarmentType(garmentTypeId);
  const { mutateAsync: removeGarmentType } = useRemoveGarmentType();
  const form = useForm({ defaultValues: { ...garmentType, shouldSortFirst: false } });
  const { control } = form;

  const removal = {
    name: garmentType.name,
    label: t("settings.garmentTypes.remove"),
    message: t("settings.catalogRemoveMessage"),
    onRemove: () => removeGarmentType({ garmentTypeId }),
  };

  return (
    <FormScreen
      title={t(garmentTypeId ? "settings.garmentTypes.edit" : "settings.garmentTypes.new")}
      form={form}
      onSave={(values) => saveGarmentType({ ...values, garmentTypeId })}
      removal={garmentTypeId && removal}
    >
      <FormTextField control={control} name="name" label={t("common.name")} isRequired />
      <ListCard>
        <FormStepperRow
          control={control}
          name="pieceCount"
          label={t("settings.garmentTypes.pieces")}
          description={t("settings.garmentTypes.piecesHint")}
          {...PIECE_COUNT_RANGE}
        />
        {Boolean(garmentTypeId) && (
          <FormSwitchRow control={control} name="isActive" label={t("settings.showAtCounter")} />
        )}
        <FormSwitchRow
          control={control}
          name="shouldSortFirst"
          label={t("settings.garmentTypes.sortFirst")}
          description={t("settings.garmentTypes.sortFirstHint")}
        />
      </ListCard>
      <FormIconPicker control={control} name="icon" />
    </FormScreen>
  );
};

export default GarmentTypeFormScreen;
