import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../components/shared";
import { colors, radii, spacing } from "../styles/theme";

const TabButton = ({ icon, label, isSelected, onPress }) => {
  const tone = isSelected ? "primary" : "secondary";
  return (
    <Touchable
      role="tab"
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} size={24} tone={tone} />
      </View>
      <Text
        variant={isSelected ? "captionStrong" : "caption"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, labelKey } = descriptors[key].options.tab;
        if (!icon) return null;
        return (
          <TabButton
            key={key}
            icon={icon}
            label={t(labelKey)}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primarySoft },
});

export default TabBar;
