import { Platform, StyleSheet, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";

import { colors, shadows } from "../../../src/styles/theme";
import { layOutPaper } from "./paperSvg";

const FONT_FAMILY = Platform.OS === "ios" ? "Menlo" : "monospace";

/** Draws a printout as the paper would look. */
const PaperView = ({ printout }) => {
  const { width, height, viewBox, path, words } = layOutPaper(printout);

  return (
    <View role="img" aria-label="Printout" style={[styles.paper, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path d={path} />
        {words.map(({ text, ...textProps }, index) => (
          <Text key={index} fontFamily={FONT_FAMILY} {...textProps}>
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { width: "100%", backgroundColor: colors.surface, ...shadows.card },
});

export default PaperView;
