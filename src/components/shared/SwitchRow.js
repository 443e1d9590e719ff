import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { spacing, TOUCH_TARGET } from "../../styles/theme";
import Text from "./Text";
import Touchable from "./Touchable";

// The whole row is the control; the switch only shows its state.
const SwitchRow = ({ label, description, value, onChange }) => (
  <Touchable
    role="switch"
    label={label}
    isSelected={value}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <View style={styles.texts}>
      <Text variant="bodyStrong">{label}</Text>
      {Boolean(description) && (
        <Text variant="small" tone="secondary">
          {description}
        </Text>
      )}
    </View>
    <View aria-hidden style={styles.indicator}>
      <Switch value={Boolean(value)} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: "none" },
});

export default SwitchRow;
