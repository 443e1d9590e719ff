import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../../hooks/forms";
import { useSetOrderRack } from "../../../hooks/orders";
import { MAX_RACK_LENGTH } from "../../../services/orders/updateOrder";
import { Button, ButtonRow, FormErrorBanner, FormTextField, Sheet } from "../../shared";

/** `order` needs only `orderId`, `invoiceNo`, `customerName` and `rack`. */
const RackSheet = ({ order, isJustPacked, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: setRack } = useSetOrderRack();
  const { orderId, invoiceNo, customerName } = order;
  const form = useForm({ defaultValues: { rack: order.rack } });
  const submitForm = useFormSubmit(form, async ({ rack }) => {
    await setRack({ orderId, rack });
    onClose();
  });

  return (
    <Sheet
      title={t(isJustPacked ? "orders.rack.packedTitle" : "orders.rack.title", { invoiceNo })}
      subtitle={t("orders.rack.question", { name: customerName })}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {isJustPacked && (
            <Button variant="secondary" label={t("orders.later")} onPress={onClose} />
          )}
          <Button label={t("orders.rack.save")} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormErrorBanner control={form.control} />
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="rack"
        label={t("orders.rack.label")}
        placeholder={t("orders.rack.placeholder")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_RACK_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
};

export default RackSheet;
