import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { Row, Text } from "../shared";

/** Shows `{ label, value }` figures side by side; large amounts wrap to a second line. */
const FigureRow = ({ figures }) => (
  <Row gap={spacing.sm} style={styles.row}>
    {figures.map(({ label, value }) => (
      <View key={label} accessible style={styles.figure}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {value}
        </Text>
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  figure: { flexGrow: 1, alignItems: "center" },
});

export default FigureRow;
