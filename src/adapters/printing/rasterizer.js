import { useRef } from "react";
import { PixelRatio, StyleSheet, Text, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import UPNG from "upng-js";
import { createStore, useStore } from "zustand";

import { createBitmap } from "../../services/printing/bitmaps";
import { createTaskQueue } from "../../utils/taskQueue";

/** Above the midpoint, so that thin anti-aliased strokes stay unbroken. */
const DARK_THRESHOLD = 160;
/** Leaves room for the vowel signs above and below a line of an Indian script. */
const LINE_HEIGHT_RATIO = 1.45;

const decodeCapture = (base64, widthDots) => {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const image = UPNG.decode(bytes.buffer);
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]);
  return createBitmap({
    // Layout rounding can add a pixel.
    width: Math.min(image.width, widthDots),
    height: image.height,
    isDark: (x, y) => pixels[(y * image.width + x) * 4] < DARK_THRESHOLD,
  });
};

// Sizes are divided by the pixel ratio, so that one pixel of the capture is one printer dot.
const TextCanvas = ({ request, onCapture, onError }) => {
  const viewRef = useRef(null);
  const { text, widthDots, fontSizeDots, isBold, isCentered, isSingleLine } = request;
  const fontSize = fontSizeDots / PixelRatio.get();
  const textStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    fontWeight: isBold ? "bold" : "normal",
    textAlign: isCentered ? "center" : "left",
  };

  // The native view is mounted after the layout event. Only renderInContext draws off screen on iOS.
  const captureText = () =>
    requestAnimationFrame(() =>
      captureRef(viewRef, { result: "base64", useRenderInContext: true }).then(onCapture, onError),
    );

  return (
    <View
      ref={viewRef}
      testID="text-canvas"
      aria-hidden
      collapsable={false}
      onLayout={captureText}
      style={[styles.canvas, { width: widthDots / PixelRatio.get() }]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={isSingleLine ? 1 : undefined}
        style={[styles.text, textStyle]}
      >
        {text}
      </Text>
    </View>
  );
};

/**
 * Creates the `rasterizer` adapter, which draws text in any script with the phone's own fonts.
 * `renderText({ text, widthDots, fontSizeDots, isBold?, isCentered?, isSingleLine? })` resolves to
 * a bitmap. `Host` must be mounted once, anywhere in the app.
 */
export const createRasterizer = () => {
  const store = createStore(() => ({ job: null }));
  const enqueue = createTaskQueue();
  let jobCount = 0;

  const Host = () => {
    const job = useStore(store, (state) => state.job);
    return job && <TextCanvas key={job.id} {...job} />;
  };

  const renderText = (request) =>
    enqueue(async () => {
      jobCount += 1;
      const capture = new Promise((onCapture, onError) => {
        store.setState({ job: { id: jobCount, request, onCapture, onError } });
      });
      const base64 = await capture.finally(() => store.setState({ job: null }));
      return decodeCapture(base64, request.widthDots);
    });

  return { Host, renderText };
};

const styles = StyleSheet.create({
  canvas: { position: "absolute", top: 0, right: "100%", backgroundColor: "white" },
  text: { color: "black" },
});
