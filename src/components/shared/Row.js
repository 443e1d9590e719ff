import { View } from "react-native";

import { spacing } from "../../styles/theme";

const Row = ({ gap = spacing.md, align = "center", justify, style, ...viewProps }) => (
  <View
    style={[{ flexDirection: "row", gap, alignItems: align, justifyContent: justify }, style]}
    {...viewProps}
  />
);

export default Row;
