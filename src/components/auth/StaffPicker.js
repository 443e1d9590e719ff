import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { spacing } from "../../styles/theme";
import { Card, Text } from "../shared";
import StaffAvatar from "./StaffAvatar";

const StaffPicker = ({ staffMembers, selectedId, isCompact, onSelect }) => {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  // A card cut by the screen edge shows that the row scrolls.
  const visibleCardCount = staffMembers.length > 3 ? 3.4 : Math.max(staffMembers.length, 2);
  const cardPitch = (frame.width - 2 * spacing.lg + spacing.sm) / visibleCardCount;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.cards}
    >
      {staffMembers.map((staff) => (
        <Card
          key={staff.id}
          role="radio"
          isSelected={staff.id === selectedId}
          onPress={() => onSelect(staff.id)}
          style={[styles.card, { width: cardPitch - spacing.sm }]}
        >
          <StaffAvatar staff={staff} size={isCompact ? 36 : 44} />
          <Text
            variant="bodyStrong"
            align="center"
            numberOfLines={isCompact ? 1 : 2}
            style={styles.name}
          >
            {staff.name}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {t(`common.roles.${staff.role}`)}
          </Text>
        </Card>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  cards: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  card: { alignItems: "center", paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  name: { maxWidth: "100%", marginTop: spacing.xs },
});

export default StaffPicker;
