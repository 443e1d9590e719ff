import { useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { useIsScreenVisible } from "../../hooks/focus";
import { colors, radii, spacing } from "../../styles/theme";
import { Text } from "../shared";

/** The camera reports a code on every frame. It counts again once unseen for this long. */
const RESCAN_DELAY_MS = 2000;
const WINDOW_HEIGHT_RATIO = 0.32;

const TagScanner = ({ mode, hint, isEnabled, isTorchOn, onScan }) => {
  const { camera, clock, KeepAwake } = useAdapters();
  const { height } = useWindowDimensions();
  const isScreenVisible = useIsScreenVisible();
  const lastSeenAtRef = useRef(new Map());

  const handleCode = (code) => {
    // A receipt has a UPI QR code beside its barcode, and the camera may read that first.
    if (code.startsWith("upi://")) return;
    const key = `${mode}:${code}`;
    const now = clock.monotonicNow();
    const lastSeenAt = lastSeenAtRef.current.get(key) ?? -Infinity;
    lastSeenAtRef.current.set(key, now);
    if (now - lastSeenAt >= RESCAN_DELAY_MS) onScan(code);
  };

  return (
    <View style={[styles.viewfinder, { height: height * WINDOW_HEIGHT_RATIO }]}>
      {isEnabled && isScreenVisible && (
        <>
          <camera.Preview
            style={StyleSheet.absoluteFill}
            isTorchOn={isTorchOn}
            onCodeScanned={handleCode}
          />
          <KeepAwake />
        </>
      )}
      <View style={styles.frame} />
      <View style={styles.hint}>
        <Text variant="small" tone="inverse" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    overflow: "hidden",
    borderRadius: radii.lg,
    backgroundColor: colors.cameraBackground,
  },
  frame: {
    width: "73%",
    height: "48%",
    borderWidth: 3,
    borderColor: colors.cameraFrame,
    borderRadius: radii.lg,
  },
  hint: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.cameraBackground,
  },
});

export default TagScanner;
