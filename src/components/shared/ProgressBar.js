import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../styles/theme";

/** `progress` runs from 0 to 1. */
const ProgressBar = ({ progress, label }) => {
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.primaryAccent },
});

export default ProgressBar;
