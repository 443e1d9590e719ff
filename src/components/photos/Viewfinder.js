import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { useIsScreenVisible } from "../../hooks/focus";
import { colors, radii, spacing } from "../../styles/theme";
import { Button, ErrorBanner, IconButton, Text } from "../shared";

const Viewfinder = ({ isPermitted, onCapture }) => {
  const { t } = useTranslation();
  const { camera, clock } = useAdapters();
  const isScreenVisible = useIsScreenVisible();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const capturePhoto = async () => {
    try {
      onCapture({ image: await cameraRef.current.capture(), takenAt: clock.now() });
    } catch {
      setHasFailed(true);
    }
  };

  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {isPermitted && isScreenVisible && (
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? "flashlight-off" : "flashlight"}
            variant={isTorchOn ? "filled" : "raised"}
            label={t(isTorchOn ? "photos.torchOff" : "photos.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      {hasFailed ? (
        <ErrorBanner message={t("photos.captureFailed")} />
      ) : (
        <Text variant="small" tone="secondary" align="center">
          {t("photos.hint")}
        </Text>
      )}
      <Button
        icon="camera-outline"
        label={t("photos.capture")}
        isDisabled={!isReady}
        onPress={capturePhoto}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  frame: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.lg,
    backgroundColor: colors.cameraBackground,
  },
  torch: { position: "absolute", top: spacing.sm, right: spacing.sm },
});

export default Viewfinder;
