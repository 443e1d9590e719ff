import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { DiscardDialog, SheetHost } from "../components/shared";
import { navigationTheme } from "../styles/libraryThemes";

const Stack = createNativeStackNavigator();

/** A navigation root that starts at the first of `routes` and hosts its screens' sheets. */
const StackNavigator = ({ routes, layout }) => (
  <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
    <SheetHost>
      <Stack.Navigator layout={layout} screenOptions={{ headerShown: false }}>
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      <DiscardDialog />
    </SheetHost>
  </NavigationContainer>
);

export default StackNavigator;
