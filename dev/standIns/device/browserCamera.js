import { Asset } from "expo-asset";
import { CameraView } from "expo-camera";
import { useImperativeHandle, useState } from "react";
import { Image, View } from "react-native";

import { camera } from "../../../src/adapters/device/camera";
import { drawSamplePhoto } from "./samplePhoto";

const GRANTED = { isGranted: true, canAskAgain: true };

// By default the barcode reader downloads its WebAssembly module from a CDN.
const loadLocalBarcodeReader = async () => {
  const { prepareZXingModule } = await import("barcode-detector");
  const { uri } = Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm"));
  prepareZXingModule({ overrides: { locateFile: () => uri } });
};

const SamplePreview = ({ ref, style, onCodeScanned, onReady }) => {
  const [photo] = useState(drawSamplePhoto);
  useImperativeHandle(ref, () => ({ capture: async () => photo }), [photo]);
  return (
    <View style={style} onLayout={() => onReady?.()}>
      {!onCodeScanned && <Image source={{ uri: photo.uri }} style={{ flex: 1 }} />}
    </View>
  );
};

/** The real camera adapter when the computer has a camera; otherwise a sample picture. */
export const createBrowserCamera = async () => {
  if (await CameraView.isAvailableAsync()) {
    await loadLocalBarcodeReader();
    return camera;
  }
  return {
    Preview: SamplePreview,
    getPermission: async () => GRANTED,
    requestPermission: async () => GRANTED,
  };
};
