import { useState } from "react";

import Chip from "./Chip";
import OptionSheet from "./OptionSheet";

const SelectChip = ({ title, label, icon, options, value, onChange, isSelected }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        label={label ?? selectedOption?.label ?? title}
        icon={icon}
        trailingIcon="chevron-down"
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SelectChip;
