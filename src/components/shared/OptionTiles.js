import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import Card from "./Card";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

const OptionTiles = ({ options, value, onChange }) => (
  <Row role="radiogroup" gap={spacing.sm} align="stretch">
    {options.map((option) => (
      <Card
        key={option.value}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.tile}
      >
        <Icon
          name={option.icon}
          size={24}
          tone={option.value === value ? "primary" : "secondary"}
        />
        <Text variant="smallStrong" align="center">
          {option.label}
        </Text>
      </Card>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
  },
});

export default OptionTiles;
