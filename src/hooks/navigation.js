import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns `openTab(name, params)`, which closes every stacked screen and shows that tab or Home. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => navigation.navigate("Tabs", { screen: name, params }, { pop: true }),
    [navigation],
  );
};
