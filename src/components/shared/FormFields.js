import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parseAmount } from "../../utils/money";
import AmountField from "./AmountField";
import ChoiceChips from "./ChoiceChips";
import DateField from "./DateField";
import ErrorBanner from "./ErrorBanner";
import SelectField from "./SelectField";
import SwitchRow from "./SwitchRow";
import TextField from "./TextField";

const isBlank = (value) => String(value ?? "").trim() === "";

/** Registers a field and returns it with the props that are left for the input component. */
const useFormField = ({ control, name, isRequired, rules, ...inputProps }, validateFormat) => {
  const { t } = useTranslation();
  const validate = {
    required: (value) => !isRequired || !isBlank(value) || t("common.validation.required"),
    format: (value) => isBlank(value) || validateFormat?.(value),
    custom: (value, values) => rules?.validate?.(value, values),
  };
  const { field, fieldState } = useController({ control, name, rules: { ...rules, validate } });

  return [field, { value: field.value, error: fieldState.error?.message, ...inputProps }];
};

export const FormTextField = (props) => {
  const [{ ref, onChange, onBlur }, inputProps] = useFormField(props);

  return <TextField ref={ref} onChangeText={onChange} onBlur={onBlur} {...inputProps} />;
};

/**
 * A number that `parse` (`parseWeight`, `parsePercent`, …) must accept. The form value is the typed
 * text; convert it with the same function on submit.
 */
export const FormNumberField = ({ parse, component: Input = TextField, ...props }) => {
  const { t } = useTranslation();
  const validateNumber = (text) => {
    const { errorCode } = parse(text);
    return errorCode === undefined || t(`errors.${errorCode}`);
  };
  const [{ ref, onChange, onBlur }, inputProps] = useFormField(
    { isRequired: true, ...props },
    validateNumber,
  );

  return (
    <Input
      ref={ref}
      inputMode="decimal"
      selectTextOnFocus
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
};

export const FormAmountField = (props) => (
  <FormNumberField component={AmountField} parse={parseAmount} {...props} />
);

const FormInput = ({ component: Input, ...props }) => {
  const [{ onChange }, inputProps] = useFormField(props);

  return <Input onChange={onChange} {...inputProps} />;
};

export const FormDateField = (props) => <FormInput component={DateField} {...props} />;

export const FormSelectField = (props) => <FormInput component={SelectField} {...props} />;

export const FormChoiceChips = (props) => <FormInput component={ChoiceChips} {...props} />;

export const FormSwitchRow = (props) => <FormInput component={SwitchRow} {...props} />;

/** Shows the submit error that `useFormSubmit` could not assign to a field. */
export const FormErrorBanner = ({ control }) => {
  const { errors } = useFormState({ control });

  return <ErrorBanner message={errors.root?.submit?.message} />;
};
