import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import App from "../src/App";
import { createI18n } from "../src/locales/i18n";
import { FONT_ASSETS } from "../src/styles/fonts";
import { paperSettings, paperTheme } from "../src/styles/libraryThemes";
import {
  applyDamage,
  applyReset,
  hasBusiness,
  importRequestedDatabase,
  openDevData,
} from "./devData";
import DevFrame from "./panel/DevFrame";
import DevPanel from "./panel/DevPanel";
import StartScreen from "./panel/StartScreen";
import { createStandIns } from "./standIns";
import { createDeviceStandIns } from "./standIns/device";

const i18n = createI18n();

const prepareLaunch = async () => {
  const host = await createDeviceStandIns();
  await applyReset(host);
  const adapters = await createStandIns(host);
  await applyDamage(adapters);
  await importRequestedDatabase(adapters);
  // If the database does not open, App shows its own screen for that.
  return { adapters, isStarted: await hasBusiness(adapters).catch(() => true) };
};

const DevRoot = () => {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const [{ adapters, isStarted }, setLaunch] = useState({});
  useEffect(() => {
    prepareLaunch().then(setLaunch);
  }, []);
  if (!adapters || !areFontsLoaded) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <DevFrame panel={<DevPanel adapters={adapters} />}>
            {isStarted ? (
              <App adapters={adapters} openData={openDevData} />
            ) : (
              <StartScreen
                adapters={adapters}
                onStart={() => setLaunch({ adapters, isStarted: true })}
              />
            )}
          </DevFrame>
        </PaperProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
};

export default DevRoot;
