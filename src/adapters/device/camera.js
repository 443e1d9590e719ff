import { Camera, CameraView } from "expo-camera";
import { useEffect, useImperativeHandle, useRef } from "react";

const SCANNER_SETTINGS = { barcodeTypes: ["code128", "qr"] };

const convertToPermission = ({ granted, canAskAgain }) => ({ isGranted: granted, canAskAgain });

const CameraPreview = ({ ref, style, isTorchOn = false, onCodeScanned, onReady }) => {
  const viewRef = useRef(null);
  // A running scanner may hold on to the first callback that it was given.
  const onCodeScannedRef = useRef(onCodeScanned);
  useEffect(() => {
    onCodeScannedRef.current = onCodeScanned;
  });
  useImperativeHandle(ref, () => ({ capture: () => viewRef.current.takePictureAsync() }), []);

  return (
    <CameraView
      ref={viewRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScannedRef.current?.(data))}
      onCameraReady={onReady}
    />
  );
};

export const camera = {
  Preview: CameraPreview,
  getPermission: async () => convertToPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertToPermission(await Camera.requestCameraPermissionsAsync()),
};
