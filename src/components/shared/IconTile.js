import { StyleSheet, View } from "react-native";

import { tones } from "../../styles/theme";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "primary", size = 40 }) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tones[tone].background,
      },
    ]}
  >
    <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

export default IconTile;
