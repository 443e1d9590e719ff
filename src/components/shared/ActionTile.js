import { ActivityIndicator, StyleSheet } from "react-native";

import { useExclusiveAction } from "../../hooks/exclusiveAction";
import { spacing, tones, TOUCH_TARGET } from "../../styles/theme";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

const ActionTile = ({ icon, label, tone = "primary", onPress }) => {
  const [runAction, isRunning] = useExclusiveAction(onPress);

  return (
    <Touchable label={label} aria-busy={isRunning} onPress={() => runAction()} style={styles.tile}>
      {isRunning ? (
        <ActivityIndicator color={tones[tone].foreground} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} tone={tone} size={TOUCH_TARGET} />
      )}
      <Text variant="caption" tone="secondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: spacing.xs, paddingHorizontal: 2 },
  spinner: { height: TOUCH_TARGET },
});

export default ActionTile;
