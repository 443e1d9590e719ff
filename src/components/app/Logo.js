import { LinearGradient } from "expo-linear-gradient";
import { Path, Svg } from "react-native-svg";

import { LOGO } from "../../styles/logo";
import { colors } from "../../styles/theme";

const Logo = ({ size }) => (
  <LinearGradient
    colors={LOGO.gradientColors}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={{ width: size, height: size, borderRadius: (size * LOGO.cornerRadius) / 100 }}
  >
    <Svg width={size} height={size} viewBox={LOGO.viewBox}>
      <Path
        d={LOGO.hangerPath}
        fill="none"
        stroke={colors.textInverse}
        strokeWidth={LOGO.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={LOGO.sparklePath} fill={colors.textInverse} />
    </Svg>
  </LinearGradient>
);

export default Logo;
