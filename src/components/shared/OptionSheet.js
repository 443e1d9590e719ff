import Icon from "./Icon";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

const OptionSheet = ({ isVisible, title, options, value, onSelect, onClose }) => {
  const selectOption = (option) => {
    onClose();
    onSelect(option.value);
  };

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} gap={0}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            title={option.label}
            titleTone={isSelected ? "primary" : "default"}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            right={
              <Icon
                name={isSelected ? "radiobox-marked" : "radiobox-blank"}
                tone={isSelected ? "primary" : "muted"}
              />
            }
            onPress={() => selectOption(option)}
          />
        );
      })}
    </Sheet>
  );
};

export default OptionSheet;
