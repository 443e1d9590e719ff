import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { buildCodePath, encodeQrCode } from "../../services/printing/codes";
import { colors } from "../../styles/theme";

const buildSymbol = (value) => {
  const code = encodeQrCode(value);
  return { path: buildCodePath(code), width: code.width };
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
