import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { getForegroundColor } from "../../styles/theme";

const Icon = ({ name, size = 22, tone = "neutral", color, style }) => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={color ?? getForegroundColor(tone)}
    style={style}
  />
);

export default Icon;
