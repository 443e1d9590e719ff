import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

// The outer row keeps the pill at its content width in a column and in a row alike.
const Badge = ({ label, tone = "primary", icon }) => (
  <View style={styles.container}>
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      {Boolean(icon) && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
  },
});

export default Badge;
