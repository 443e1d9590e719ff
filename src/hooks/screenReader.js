import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

export const useIsScreenReaderEnabled = () => {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then((isInitiallyEnabled) => {
      if (isInitiallyEnabled) setIsEnabled(true);
    });
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
};
