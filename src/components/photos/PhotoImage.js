import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { usePhotoUri } from "../../hooks/photos";
import { colors, radii, spacing, TOUCH_TARGET } from "../../styles/theme";
import { Icon, Text } from "../shared";

/** A stored photo, or a notice when its file is missing or unreadable. */
const PhotoImage = ({ photoId, isThumbnail }) => {
  const { t } = useTranslation();
  const { data: uri, isPending } = usePhotoUri(photoId);
  const [unreadableUri, setUnreadableUri] = useState(null);
  const isAvailable = Boolean(uri) && uri !== unreadableUri;
  const isMissing = !isAvailable && !isPending;

  return (
    <View style={[styles.frame, isThumbnail ? styles.thumbnail : styles.full]}>
      {isAvailable && (
        <Image
          source={{ uri }}
          accessibilityLabel={t("photos.title")}
          resizeMode={isThumbnail ? "cover" : "contain"}
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isMissing && (
        <Icon
          name="image-off-outline"
          size={isThumbnail ? 22 : 40}
          tone={isThumbnail ? "secondary" : "inverse"}
        />
      )}
      {isMissing && !isThumbnail && (
        <Text variant="small" tone="inverse" align="center" style={styles.notice}>
          {t("photos.missingFile")}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  thumbnail: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
  full: {
    flex: 1,
    minHeight: 240,
    borderRadius: radii.lg,
    backgroundColor: colors.cameraBackground,
  },
  notice: { paddingVertical: spacing.md, paddingHorizontal: spacing.xxxl },
});

export default PhotoImage;
