import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

const ListRow = ({
  title,
  titleTone,
  subtitle,
  icon,
  tone,
  left,
  value,
  valueTone,
  right,
  hasChevron,
  onPress,
  style,
  ...touchableProps
}) => {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : left}
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={titleTone} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="bodyStrong" tone={valueTone} align="right" isTabular style={styles.value}>
          {value}
        </Text>
      )}
      {Boolean(right) && <View>{right}</View>}
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: "55%" },
});

export default ListRow;
