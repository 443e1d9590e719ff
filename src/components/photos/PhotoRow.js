import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/format";
import { spacing } from "../../styles/theme";
import { joinDetails } from "../../utils/text";
import { Text, Touchable } from "../shared";
import PhotoImage from "./PhotoImage";

/** A photo's thumbnail and description. Opens the viewer unless `onPress` is given. */
const PhotoRow = ({ photo, onPress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();

  const openViewer = () =>
    navigation.navigate("PhotoViewer", { orderId: photo.orderId, photoId: photo.id });

  return (
    <Touchable onPress={onPress ?? openViewer} style={styles.row}>
      <PhotoImage photoId={photo.id} isThumbnail />
      <View style={styles.texts}>
        <Text variant="smallStrong">{t(`common.damageKinds.${photo.kind}`)}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {joinDetails([photo.note, formatDateTime(photo.takenAt)])}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
});

export default PhotoRow;
