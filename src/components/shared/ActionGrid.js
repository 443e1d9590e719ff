import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";

const ActionGrid = ({ columnCount = 3, children }) => (
  <View style={styles.grid}>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
});

export default ActionGrid;
