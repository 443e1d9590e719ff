import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDraftTotals } from "../../context/OrderEditorContext";
import { formatPaise } from "../../utils/money";
import { Button, Row, Text } from "../shared";

const LiveTotal = () => {
  const { t } = useTranslation();
  const { pieceCount, taxPaise, totalPaise } = useDraftTotals();

  return (
    <View accessible style={styles.total}>
      <Text variant="caption" tone="secondary">
        {t(taxPaise > 0 ? "newOrder.pieceCountWithTax" : "common.pieceCount", {
          count: pieceCount,
        })}
      </Text>
      <Text variant="headline" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatPaise(totalPaise)}
      </Text>
    </View>
  );
};

const TotalBar = (buttonProps) => (
  <Row>
    <LiveTotal />
    <Button icon="check" style={styles.button} {...buttonProps} />
  </Row>
);

const styles = StyleSheet.create({
  total: { minWidth: "46%", maxWidth: "60%" },
  button: { flex: 1 },
});

export default TotalBar;
