import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Returns `openTab(name, params)`, which closes every stacked screen and shows that tab or Home. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => navigation.navigate("Tabs", { screen: name, params }, { pop: true }),
    [navigation],
  );
};

/** Takes over Android's back button while the calling component is mounted. */
export const useBackButton = (onPress) => {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
