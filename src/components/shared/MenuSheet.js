import ListRow from "./ListRow";
import Sheet from "./Sheet";

const MenuSheet = ({ items, onClose, ...sheetProps }) => {
  const selectItem = (item) => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet onClose={onClose} gap={0} {...sheetProps}>
      {items.filter(Boolean).map((item) => (
        <ListRow
          key={item.label}
          label={item.label}
          title={item.label}
          titleTone={item.tone === "error" ? "error" : "default"}
          subtitle={item.description}
          icon={item.icon}
          tone={item.tone}
          onPress={() => selectItem(item)}
        />
      ))}
    </Sheet>
  );
};

export default MenuSheet;
