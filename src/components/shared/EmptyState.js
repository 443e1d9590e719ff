import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import Button from "./Button";
import IconTile from "./IconTile";
import Text from "./Text";

const EmptyState = ({ icon, tone, title, message, actionLabel, onAction }) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size={64} />
    <View style={styles.texts}>
      {Boolean(title) && (
        <Text variant="heading" align="center">
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text variant="small" tone="secondary" align="center">
          {message}
        </Text>
      )}
    </View>
    {Boolean(actionLabel) && <Button variant="secondary" label={actionLabel} onPress={onAction} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
  },
  texts: { gap: spacing.xs },
});

export default EmptyState;
