import { StyleSheet } from "react-native";

import Field, { inputStyles } from "./Field";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** Looks like a text field, but opens a picker. */
const PickerField = ({ label, text, placeholder, icon, error, hint, onPress, style }) => (
  <Field label={label} error={error} hint={hint} style={style}>
    <Touchable
      label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={[inputStyles.box, Boolean(error) && inputStyles.invalid]}
    >
      <Text tone={text ? "default" : "muted"} numberOfLines={1} style={styles.text}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} tone="secondary" />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default PickerField;
