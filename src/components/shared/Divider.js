import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { colors } from "../../styles/theme";

// iOS does not draw a dashed border on a single edge, so the dashed form is an SVG line.
const Divider = ({ isDashed, style }) =>
  isDashed ? (
    <Svg height={1} width="100%" style={style}>
      <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.borderStrong} strokeDasharray="3 3" />
    </Svg>
  ) : (
    <View style={[styles.solid, style]} />
  );

const styles = StyleSheet.create({
  solid: { height: 1, backgroundColor: colors.border },
});

export default Divider;
