import { Children, cloneElement } from "react";
import { StyleSheet, View } from "react-native";

import Row from "./Row";

/** Lays out its children with equal widths and heights. */
const ButtonRow = ({ children }) => (
  <Row align="stretch">
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={styles.cell}>
        {cloneElement(child, { style: [styles.button, child.props.style] })}
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  cell: { flex: 1 },
  button: { flexGrow: 1 },
});

export default ButtonRow;
