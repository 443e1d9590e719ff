import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { formatPaiseWithoutSymbol } from "../../utils/money";
import { Text } from "../shared";

/** Up to three small `{ label, amountPaise }` figures side by side. Long amounts wrap whole. */
const FigureColumns = ({ figures }) => (
  <View style={styles.row}>
    {figures.map(({ label, amountPaise }) => (
      <View key={label} style={styles.figure}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="caption" tone={amountPaise === 0 ? "muted" : "default"} isTabular>
          {formatPaiseWithoutSymbol(amountPaise)}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
  figure: { flexGrow: 1, minWidth: "32%" },
});

export default FigureColumns;
