import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import IconButton from "./IconButton";
import Row from "./Row";
import Text from "./Text";

const LEADING_ICONS = { back: "arrow-left", close: "close", home: "home-outline" };

const ScreenHeader = ({ title, subtitle, leading, onLeadingPress, right }) => {
  const { t } = useTranslation();
  // First run and the lock screen render outside the navigator, where useNavigation throws.
  const navigation = useContext(NavigationContext);

  const leaveScreen = () =>
    leading === "home"
      ? navigation.navigate("Tabs", { screen: "Home" }, { pop: true })
      : navigation.goBack();

  return (
    <Row gap={spacing.sm} style={styles.header}>
      {leading !== "none" && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? leaveScreen}
        />
      )}
      <View style={styles.titles}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(right) && (
        <Row gap={spacing.xs} style={styles.right}>
          {right}
        </Row>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: 14,
  },
  titles: { flex: 1, paddingLeft: 2 },
  right: { maxWidth: "45%" },
});

export default ScreenHeader;
