import { StyleSheet, View } from "react-native";

import { radii, tones } from "../../styles/theme";
import Text from "./Text";

const AVATAR_TONES = ["coral", "sky", "violet", "primary"];

const getInitials = (name) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();

const selectTone = (name) => {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
};

const Avatar = ({ name, size = 40, tone = selectTone(name) }) => (
  <View
    aria-hidden
    style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].background }]}
  >
    <Text variant={size > 48 ? "title" : "bodyStrong"} tone={tone} allowFontScaling={false}>
      {getInitials(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});

export default Avatar;
