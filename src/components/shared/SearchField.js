import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextField from "./TextField";

const SearchField = ({ value, onChangeText, placeholder, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      accessibilityLabel={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      left={<Icon name="magnify" tone="muted" />}
      right={
        Boolean(value) && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              variant="plain"
              tone="muted"
              label={t("common.clearSearch")}
              onPress={() => onChangeText("")}
            />
          </View>
        )
      }
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});

export default SearchField;
