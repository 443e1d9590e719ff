import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Image, ScrollView, StyleSheet, View } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { useToast } from "../../context/ToastContext";
import { useCameraPermission } from "../../hooks/camera";
import { useFormSubmit } from "../../hooks/forms";
import { DAMAGE_KINDS } from "../../services/photos/photoRows";
import { MAX_NOTE_LENGTH } from "../../services/validation";
import { colors, radii, spacing } from "../../styles/theme";
import {
  Button,
  ButtonRow,
  Chip,
  EmptyState,
  FormChoiceChips,
  FormErrorBanner,
  FormTextField,
} from "../shared";
import PiecePicker from "./PiecePicker";
import Viewfinder from "./Viewfinder";

/**
 * Takes and describes damage photos of the pieces in `tagCodes`. Fills a screen or a tall sheet.
 * `onSave` receives a `PhotoInput`; `onUnsavedChange` is told whether a capture would be lost.
 */
const DamageCapture = ({ tagCodes, onSave, onUnsavedChange, onDone }) => {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const permission = useCameraPermission();
  const [capture, setCapture] = useState(null);
  const form = useForm({
    defaultValues: { kind: DAMAGE_KINDS[0], note: "", tagCode: tagCodes[0] },
  });
  const { control } = form;
  const { isSubmitting } = form.formState;

  const changeCapture = (nextCapture) => {
    setCapture(nextCapture);
    onUnsavedChange(nextCapture !== null);
  };
  const savePhoto = async (values) => {
    await onSave({ ...capture, ...values });
    haptics.notifySuccess();
  };
  const saveAndClose = useFormSubmit(form, async (values) => {
    await savePhoto(values);
    onDone();
  });
  const saveAndContinue = useFormSubmit(form, async (values) => {
    await savePhoto(values);
    showToast(t("photos.saved"));
    form.setValue("note", "");
    changeCapture(null);
  });

  if (permission.status === "denied") {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t("photos.denied.title")}
          message={t("photos.denied.message")}
        />
        <Button
          label={t(permission.canAskAgain ? "photos.denied.allow" : "photos.denied.openSettings")}
          onPress={permission.request}
        />
        <Button variant="secondary" label={t("photos.denied.skip")} onPress={onDone} />
      </ScrollView>
    );
  }
  if (!capture)
    return <Viewfinder isPermitted={permission.status === "granted"} onCapture={changeCapture} />;

  const kindOptions = DAMAGE_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.damageKinds.${kind}`),
  }));
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.preview}>
          <Image
            source={{ uri: capture.image.uri }}
            accessibilityLabel={t("photos.title")}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <Chip
            icon="camera-retake-outline"
            label={t("photos.retake")}
            onPress={() => changeCapture(null)}
          />
        </View>
        <FormChoiceChips
          control={control}
          name="kind"
          label={t("photos.kind")}
          options={kindOptions}
        />
        <FormTextField
          control={control}
          name="note"
          label={t("common.note")}
          placeholder={t("photos.notePlaceholder")}
          maxLength={MAX_NOTE_LENGTH}
        />
        {tagCodes.length > 1 && <PiecePicker control={control} tagCodes={tagCodes} />}
      </ScrollView>
      <View style={styles.footer}>
        <FormErrorBanner control={control} />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("photos.saveAndContinue")}
            isDisabled={isSubmitting}
            onPress={saveAndContinue}
          />
          <Button
            icon="check"
            label={t("photos.save")}
            isBusy={isSubmitting}
            onPress={saveAndClose}
          />
        </ButtonRow>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  preview: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    overflow: "hidden",
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.cameraBackground,
  },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});

export default DamageCapture;
