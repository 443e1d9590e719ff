import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

// The start and end markers of a JPEG file.
const CAPTURED_PHOTO = { uri: "data:image/jpeg;base64,/9j/2Q==", width: 4000, height: 3000 };

const FakeCameraPreview = ({ ref, onReady, ...props }) => {
  const notifyReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    notifyReady();
  }, []);
  useImperativeHandle(ref, () => ({ capture: async () => CAPTURED_PHOTO }), []);
  return <View testID="camera-preview" {...props} />;
};

export const createFakeCamera = () => {
  let permission = { isGranted: true, canAskAgain: true };
  return {
    Preview: FakeCameraPreview,
    getPermission: async () => permission,
    requestPermission: async () => permission,
    setPermission: (changes) => {
      permission = { ...permission, ...changes };
    },
  };
};

export const createFakeImages = () => ({
  shrink: async ({ uri, width, height }, maxEdgePx) => {
    const scale = Math.min(1, maxEdgePx / Math.max(width, height));
    return { uri, width: Math.round(width * scale), height: Math.round(height * scale) };
  },
});
