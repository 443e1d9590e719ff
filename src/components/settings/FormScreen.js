import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDiscardGuard, useFormSubmit } from "../../hooks/forms";
import { useSuccessFeedback } from "../../hooks/successFeedback";
import { Button, FormErrorBanner, Screen } from "../shared";
import RemoveButton from "./RemoveButton";

/**
 * A settings form that closes once `onSave(values)` resolves. `removal` holds the props of
 * `RemoveButton`.
 */
const FormScreen = ({ title, form, onSave, saveLabel, removal, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSuccess = useSuccessFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useDiscardGuard(isDirty);

  const closeScreen = () => {
    allowLeave();
    navigation.goBack();
  };
  const saveValues = async (values) => {
    await onSave(values);
    confirmSuccess(t("common.saved"));
    closeScreen();
  };
  const submitForm = useFormSubmit(form, saveValues);

  const footer = (
    <>
      <FormErrorBanner control={form.control} />
      <Button label={saveLabel ?? t("common.save")} icon="check" onPress={submitForm} />
    </>
  );

  return (
    <Screen title={title} leading="close" footer={footer}>
      {children}
      {Boolean(removal) && <RemoveButton {...removal} onRemoved={closeScreen} />}
    </Screen>
  );
};

export default FormScreen;
