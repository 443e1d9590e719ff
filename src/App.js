import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import BusinessDataProvider from "./components/app/BusinessDataProvider";
import ErrorBoundary from "./components/app/ErrorBoundary";
import { ToastProvider } from "./components/shared";
import SyncProvider from "./components/sync/SyncProvider";
import { AdaptersContext } from "./context/AdaptersContext";
import { useInitialI18n } from "./hooks/language";
import RootNavigator from "./navigation/RootNavigator";
import { openBusinessData } from "./services/database/openBusinessData";
import { FONT_ASSETS } from "./styles/fonts";
import { paperSettings, paperTheme } from "./styles/libraryThemes";
import { colors } from "./styles/theme";

const App = ({ adapters, openData = openBusinessData }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const i18n = useInitialI18n(adapters);
  // The splash screen stays until something renders. If a font fails, the system font is used.
  if (!i18n || !(areFontsLoaded || fontError)) return null;

  return (
    <View style={styles.root}>
      <StatusBar style="dark" />
      <AdaptersContext value={adapters}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={paperTheme} settings={paperSettings}>
              <ToastProvider>
                <BusinessDataProvider openData={openData}>
                  <SyncProvider>
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </SyncProvider>
                </BusinessDataProvider>
              </ToastProvider>
            </PaperProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </AdaptersContext>
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

export default App;
