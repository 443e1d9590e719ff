import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import { Icon, Row, Text } from "../shared";

/** An instruction for whoever handles the garments. Draws nothing for empty `text`. */
const NoteLine = ({ icon = "note-text-outline", text, style }) =>
  Boolean(text) && (
    <Row gap={spacing.sm} align="flex-start" style={style}>
      <Icon name={icon} size={18} tone="secondary" />
      <Text variant="small" tone="secondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default NoteLine;
