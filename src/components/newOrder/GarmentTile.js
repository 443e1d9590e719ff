import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import { Card, Icon, Text } from "../shared";

const GarmentTile = ({ icon, name, caption, quantityText, onPress }) => (
  <View style={styles.cell}>
    <Card
      label={name}
      accessibilityHint={caption}
      aria-valuetext={quantityText}
      isSelected={Boolean(quantityText)}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Icon name={icon} size={28} tone={quantityText ? "primary" : "secondary"} />
      <Text variant="smallStrong" align="center" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {caption}
      </Text>
      {Boolean(quantityText) && (
        <View style={styles.badge}>
          <Text variant="captionStrong" tone="inverse">
            {quantityText}
          </Text>
        </View>
      )}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  cell: { width: "33.33%", padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: 90,
    padding: spacing.xs,
  },
  badge: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

export default GarmentTile;
