import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import { formatPaise } from "../../utils/money";
import { Card, Text } from "../shared";

/** A report's main figure, with its breakdown as `children`. */
const TotalCard = ({ label, amountPaise, tone, caption, children }) => (
  <Card>
    <Text variant="small" tone="secondary">
      {label}
    </Text>
    <Text variant="display" tone={tone} isTabular numberOfLines={1} adjustsFontSizeToFit>
      {formatPaise(amountPaise)}
    </Text>
    {Boolean(caption) && (
      <Text variant="small" tone="secondary">
        {caption}
      </Text>
    )}
    {Boolean(children) && <View style={styles.breakdown}>{children}</View>}
  </Card>
);

const styles = StyleSheet.create({
  breakdown: {
    marginTop: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default TotalCard;
