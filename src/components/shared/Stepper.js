import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radii } from "../../styles/theme";
import IconButton from "./IconButton";
import Row from "./Row";
import Text from "./Text";

const Stepper = ({ label, value, onChange, minimum = 0, maximum = Infinity }) => {
  const { t } = useTranslation();

  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="plain"
        tone="default"
        label={t("common.decrease", { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bodyStrong" align="center" isTabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="plain"
        tone="default"
        label={t("common.increase", { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  stepper: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 22, marginHorizontal: -4 },
});

export default Stepper;
