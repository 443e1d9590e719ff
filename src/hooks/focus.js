import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useSession } from "../context/SessionContext";

/** Like React Navigation's `useIsFocused`, but also usable outside a navigator, where it is true. */
export const useIsScreenFocused = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const removers = ["focus", "blur"].map((event) => navigation?.addListener(event, listener));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

export const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

const isInBackground = () => AppState.currentState === "background";

/** True while the screen is focused, unlocked and in the foreground. Cameras run only then. */
export const useIsScreenVisible = () => {
  const isFocused = useIsScreenFocused();
  const isLocked = useSession((session) => session.isLocked);
  const isBackgrounded = useSyncExternalStore(subscribeToAppState, isInBackground);
  return isFocused && !isLocked && !isBackgrounded;
};
