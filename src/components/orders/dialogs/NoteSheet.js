import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../../hooks/forms";
import { useSetOrderNote } from "../../../hooks/orders";
import { Button, FormErrorBanner, FormTextField, Sheet } from "../../shared";

const NoteSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: setNote } = useSetOrderNote();
  const form = useForm({ defaultValues: { note: order.note } });
  const submitForm = useFormSubmit(form, async ({ note }) => {
    await setNote({ orderId: order.orderId, note });
    onClose();
  });

  return (
    <Sheet
      title={t("orders.note.title", { invoiceNo: order.invoiceNo })}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("orders.note.save")} onPress={submitForm} />}
    >
      <FormErrorBanner control={form.control} />
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="note"
        label={t("common.note")}
      />
    </Sheet>
  );
};

export default NoteSheet;
