import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDraftTotals, useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { useFormSubmit } from "../../hooks/forms";
import { validateDiscount } from "../../services/orders/invoiceRules";
import { formatPercentForInput, parsePercent } from "../../utils/decimal";
import { formatPaiseForInput, parseAmount } from "../../utils/money";
import { Button, ButtonRow, FormChoiceChips, FormNumberField, Sheet } from "../shared";

const NO_DISCOUNT = { discountPaise: 0, discountBasisPoints: 0 };

const getFormValues = ({ discountPaise, discountBasisPoints }) =>
  discountBasisPoints > 0
    ? { isPercent: true, discount: formatPercentForInput(discountBasisPoints) }
    : { isPercent: false, discount: discountPaise > 0 ? formatPaiseForInput(discountPaise) : "" };

const DiscountSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { changeDraft } = useEditorActions();
  const { subtotalPaise } = useDraftTotals();
  const defaultValues = useEditor(({ draft }) => getFormValues(draft));
  const form = useForm({ defaultValues });
  const isPercent = useWatch({ control: form.control, name: "isPercent" });
  const parseDiscount = isPercent ? parsePercent : parseAmount;

  const setDiscount = (discount) => {
    changeDraft({ ...NO_DISCOUNT, ...discount });
    onClose();
  };
  const submitForm = useFormSubmit(form, ({ discount }) => {
    const { value } = parseDiscount(discount);
    setDiscount(
      isPercent
        ? { discountBasisPoints: value }
        : { discountPaise: validateDiscount(value, subtotalPaise) },
    );
  });

  return (
    <Sheet
      title={t("common.discount")}
      subtitle={t("newOrder.discount.subtotal", { subtotalPaise })}
      hasChanges={form.formState.dirtyFields.discount}
      onClose={onClose}
      footer={
        <ButtonRow>
          {defaultValues.discount !== "" && (
            <Button
              variant="dangerText"
              label={t("newOrder.discount.remove")}
              onPress={() => setDiscount(NO_DISCOUNT)}
            />
          )}
          <Button label={t("common.apply")} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormChoiceChips
        control={form.control}
        name="isPercent"
        options={[
          { value: false, icon: "currency-inr", label: t("newOrder.discount.rupees") },
          { value: true, icon: "percent-outline", label: t("newOrder.discount.percent") },
        ]}
      />
      <FormNumberField
        control={form.control}
        name="discount"
        label={t(isPercent ? "newOrder.discount.percentLabel" : "newOrder.discount.rupeesLabel")}
        parse={parseDiscount}
        prefix={!isPercent && "₹"}
        suffix={isPercent && "%"}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
};

export default DiscountSheet;
