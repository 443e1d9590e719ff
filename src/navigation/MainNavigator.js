import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import PrintingProvider from "../components/printing/PrintingProvider";
import { useSession } from "../context/SessionContext";
import { getPermittedRoutes } from "./routes";
import StackNavigator from "./StackNavigator";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const usePermittedRoutes = () => getPermittedRoutes(useSession((session) => session.staff));

const TabNavigator = () => (
  <Tab.Navigator
    backBehavior="firstRoute"
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar {...props} />}
  >
    {usePermittedRoutes()
      .filter((route) => route.tab)
      .map(({ name, component, tab }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ tab }} />
      ))}
  </Tab.Navigator>
);

const MainNavigator = () => {
  const stackRoutes = usePermittedRoutes().filter((route) => !route.tab);
  return (
    <StackNavigator
      routes={[{ name: "Tabs", component: TabNavigator }, ...stackRoutes]}
      layout={({ children }) => <PrintingProvider>{children}</PrintingProvider>}
    />
  );
};

export default MainNavigator;
