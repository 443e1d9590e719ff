import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Logo from "../../src/components/app/Logo";
import { Button, ProgressBar, Screen, Text } from "../../src/components/shared";
import { spacing } from "../../src/styles/theme";
import { writeDemoShop } from "../devData";
import TestLoginList from "./TestLoginList";

const StartScreen = ({ adapters, onStart }) => {
  const [progress, setProgress] = useState(null);
  const isGenerating = progress !== null;

  const openDemoShop = async () => {
    setProgress(0);
    await writeDemoShop(adapters, setProgress);
    onStart();
  };

  const footer = (
    <>
      {isGenerating && <ProgressBar progress={progress} label="Writing six months of orders" />}
      <Button label="Open demo shop" onPress={openDemoShop} />
      <Button variant="secondary" label="Start empty" isDisabled={isGenerating} onPress={onStart} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.heading}>
        <Logo size={72} />
        <Text variant="headline">Kalaf preview</Text>
        <Text tone="secondary" align="center">
          Try a shop with two stores and six months of history, or set up your own.
        </Text>
      </View>
      <TestLoginList />
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
});

export default StartScreen;
