import { StyleSheet, View } from "react-native";

import { spacing, TOUCH_TARGET } from "../../styles/theme";
import Badge from "./Badge";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

const SectionTitle = ({
  title,
  count,
  actionLabel,
  onAction,
  isSmall,
  tone = isSmall ? "secondary" : "default",
  style,
}) => (
  <Row style={[!isSmall && styles.large, style]}>
    <Row gap={spacing.sm} style={styles.titleGroup}>
      <Text
        variant={isSmall ? "smallStrong" : "heading"}
        tone={tone}
        role="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {count !== undefined && (
        <View>
          <Badge label={String(count)} />
        </View>
      )}
    </Row>
    {Boolean(actionLabel) && (
      <Touchable label={actionLabel} onPress={() => onAction()} style={styles.action}>
        <Text variant="smallStrong" tone="primary">
          {actionLabel}
        </Text>
      </Touchable>
    )}
  </Row>
);

const styles = StyleSheet.create({
  large: { marginTop: spacing.xs },
  titleGroup: { flex: 1 },
  title: { flexShrink: 1 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    marginVertical: -spacing.md,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});

export default SectionTitle;
