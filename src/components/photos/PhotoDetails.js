import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useFormat } from "../../hooks/format";
import { spacing } from "../../styles/theme";
import { getBusinessDate } from "../../utils/dates";
import { Card, Icon, Row, Text } from "../shared";
import PhotoImage from "./PhotoImage";

/** A photo at full size with its kind, note and time. Fills a screen or a tall sheet. */
const PhotoDetails = ({ photo, children }) => {
  const { t } = useTranslation();
  const { formatFullDate, formatTime } = useFormat();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PhotoImage photoId={photo.id} />
      {children}
      <Card isCompact style={styles.card}>
        <Text variant="bodyStrong">{t(`common.damageKinds.${photo.kind}`)}</Text>
        {photo.note !== "" && <Text variant="small">{photo.note}</Text>}
        <Row gap={spacing.xs}>
          <Icon name="clock-outline" size={16} tone="secondary" />
          <Text variant="small" tone="secondary" style={styles.time}>
            {t("photos.takenAt", {
              date: formatFullDate(getBusinessDate(photo.takenAt)),
              time: formatTime(photo.takenAt),
            })}
          </Text>
        </Row>
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  card: { gap: spacing.xs },
  time: { flex: 1 },
});

export default PhotoDetails;
