import { Pressable, StyleSheet } from "react-native";

const CHECKABLE_ROLES = ["radio", "checkbox", "switch"];

/** The base of every control: sets the accessibility role and state and shows the pressed state. */
const Touchable = ({
  label,
  role = "button",
  isDisabled,
  isSelected,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    accessibilityLabel={label}
    aria-checked={CHECKABLE_ROLES.includes(role) ? Boolean(isSelected) : undefined}
    aria-selected={CHECKABLE_ROLES.includes(role) ? undefined : isSelected}
    disabled={isDisabled}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

export default Touchable;
