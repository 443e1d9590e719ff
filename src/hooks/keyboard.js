import { useLayoutEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Android sends only the "did" events. On iOS they also cover a transition that began before mount.
const SHOW_EVENTS = ["keyboardWillShow", "keyboardDidShow"];
const HIDE_EVENTS = ["keyboardWillHide", "keyboardDidHide"];

const getCurrentHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/**
 * Returns how far the keyboard extends above the bottom safe area, in dp, or above the tab bar if
 * `tabBarHeight` is given. Unlike KeyboardAvoidingView, it also accounts for a keyboard that was
 * open before the caller mounted.
 */
export const useKeyboardOverlap = (tabBarHeight) => {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(getCurrentHeight);

  useLayoutEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map((name) =>
        Keyboard.addListener(name, (event) => setHeight(event.endCoordinates.height)),
      ),
      ...HIDE_EVENTS.map((name) => Keyboard.addListener(name, () => setHeight(0))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS measures the keyboard from the screen edge, Android from the navigation bar.
  const heightFromEdge = Platform.OS === "ios" ? height : height + insets.bottom;
  return Math.max(heightFromEdge - (tabBarHeight ?? insets.bottom), 0);
};
