import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "../../hooks/format";
import { spacing } from "../../styles/theme";
import { PinPad, Text } from "../shared";

/** Takes a PIN twice, then awaits `onComplete(pin)`. A mismatch or a rejection starts over. */
const NewPinPad = ({ onComplete }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [firstPin, setFirstPin] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const isFirstEntry = firstPin === null;

  const acceptPin = async (pin) => {
    setFirstPin(isFirstEntry ? pin : null);
    setErrorMessage(isFirstEntry || pin === firstPin ? null : t("auth.pinMismatch"));
    if (pin !== firstPin) return;
    try {
      await onComplete(pin);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <View style={styles.container}>
      <Text variant="heading" align="center" aria-live="polite">
        {t(isFirstEntry ? "auth.choosePin" : "auth.repeatPin")}
      </Text>
      <PinPad error={errorMessage} onComplete={acceptPin} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
});

export default NewPinPad;
