import Chip from "./Chip";
import ChipRow from "./ChipRow";
import Field from "./Field";

const ChoiceChips = ({ options, value, onChange, isWrapping = true, ...fieldProps }) => (
  <Field {...fieldProps}>
    <ChipRow isWrapping={isWrapping}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  </Field>
);

export default ChoiceChips;
