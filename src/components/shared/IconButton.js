import { StyleSheet, View } from "react-native";

import { useExclusiveAction } from "../../hooks/exclusiveAction";
import { colors, radii, shadows, TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, label, onPress, variant = "raised", tone = "neutral", isDisabled }) => {
  const [runAction] = useExclusiveAction(onPress);

  return (
    <Touchable
      label={label}
      onPress={() => runAction()}
      isDisabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} tone={variant === "filled" ? "inverse" : tone} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2 },
  circle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  raised: { backgroundColor: colors.surface, ...shadows.card },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
});

export default IconButton;
