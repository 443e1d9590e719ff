import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PREFERENCE_OPTIONS } from "../../services/customers/customerRows";
import { ChoiceChips } from "../shared";

/** Tapping the selected option clears the preference. */
const PreferenceField = ({ control, name }) => {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const options = PREFERENCE_OPTIONS[name].map((option) => ({
    value: option,
    label: t(`customers.preferences.${name}.${option}`),
  }));

  return (
    <ChoiceChips
      label={t(`customers.fields.${name}`)}
      options={options}
      value={value}
      onChange={(option) => onChange(option === value ? "" : option)}
    />
  );
};

/** The form fields `starch`, `packing` and `fragrance`; "" means no preference. */
const PreferenceFields = ({ control }) =>
  Object.keys(PREFERENCE_OPTIONS).map((name) => (
    <PreferenceField key={name} control={control} name={name} />
  ));

export default PreferenceFields;
