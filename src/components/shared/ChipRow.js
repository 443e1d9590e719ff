import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { CHIP_TOUCH_PADDING } from "./Chip";

const ChipRow = ({ isWrapping, children }) =>
  isWrapping ? (
    <View style={styles.wrapping}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  wrapping: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -CHIP_TOUCH_PADDING,
  },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -CHIP_TOUCH_PADDING,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default ChipRow;
