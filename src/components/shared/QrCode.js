import createQrCode from "qrcode-generator";
import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { colors } from "../../styles/theme";

const QUIET_ZONE_MODULES = 4;

const buildSymbol = (value) => {
  const code = createQrCode(0, "M");
  code.addData(value);
  code.make();

  const moduleCount = code.getModuleCount();
  let path = "";
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (code.isDark(row, column)) {
        path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
      }
    }
  }
  return { path, width: moduleCount + 2 * QUIET_ZONE_MODULES };
};

const QrCode = ({ value, size = 240, label }) => {
  const { path, width } = useMemo(() => buildSymbol(value), [value]);

  return (
    <View accessible role="img" accessibilityLabel={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${width}`}>
        <Rect width={width} height={width} fill={colors.surface} />
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
};

export default QrCode;
