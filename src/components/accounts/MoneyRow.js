import { StyleSheet, View } from "react-native";

import { spacing, TOUCH_TARGET } from "../../styles/theme";
import { IconTile, Row, Text, Touchable } from "../shared";

const ICON_SIZE = 36;

/** Wraps between parts, so that an invoice number never breaks at a hyphen. */
const DetailLine = ({ parts }) => (
  <View style={styles.details}>
    {parts.map((part, index) => (
      <Text key={index} variant="caption" tone="secondary" numberOfLines={2} style={styles.detail}>
        {index < parts.length - 1 ? `${part} ·` : part}
      </Text>
    ))}
  </View>
);

/** The dense row of every Accounts list. `details` share a line; each of `notes` has its own. */
const MoneyRow = ({
  icon,
  tone,
  title,
  details,
  notes = [],
  value,
  valueTone,
  valueCaption,
  isStruckOut,
  onPress,
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      <Row>
        <IconTile icon={icon} tone={isStruckOut ? "neutral" : tone} size={ICON_SIZE} />
        <View style={styles.texts}>
          <Text variant="smallStrong" tone={isStruckOut ? "muted" : "default"} numberOfLines={1}>
            {title}
          </Text>
          <DetailLine parts={details.filter(Boolean)} />
        </View>
        <View style={styles.values}>
          <Text
            variant="bodyStrong"
            tone={isStruckOut ? "muted" : valueTone}
            isTabular
            style={isStruckOut && styles.struckOut}
          >
            {value}
          </Text>
          {Boolean(valueCaption) && (
            <Text variant="caption" tone="secondary" isTabular>
              {valueCaption}
            </Text>
          )}
        </View>
      </Row>
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="caption" tone="secondary" numberOfLines={2} style={styles.note}>
          {note}
        </Text>
      ))}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: "center", minHeight: TOUCH_TARGET, paddingVertical: 6 },
  note: { marginLeft: ICON_SIZE + spacing.md },
  texts: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: 3 },
  detail: { maxWidth: "100%" },
  values: { alignItems: "flex-end" },
  struckOut: { textDecorationLine: "line-through" },
});

export default MoneyRow;
