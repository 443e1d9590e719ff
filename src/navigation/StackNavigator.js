import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Portal } from "react-native-paper";

import { DiscardDialog } from "../components/shared";
import { navigationTheme } from "../styles/libraryThemes";

const Stack = createNativeStackNavigator();

/** A navigation root that starts at the first of `routes` and hosts its screens' sheets. */
const StackNavigator = ({ routes, layout }) => (
  <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
    <Portal.Host>
      <Stack.Navigator layout={layout} screenOptions={{ headerShown: false }}>
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      <DiscardDialog />
    </Portal.Host>
  </NavigationContainer>
);

export default StackNavigator;
