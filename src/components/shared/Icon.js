import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { getForegroundColor } from "../../styles/theme";

const Icon = ({ name, size = 22, tone = "neutral", color }) => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={color ?? getForegroundColor(tone)}
  />
);

export default Icon;
