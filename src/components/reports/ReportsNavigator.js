import { createNativeStackNavigator } from "@react-navigation/native-stack";

import AnalyticsScreen from "./analytics/AnalyticsScreen";
import ReportListScreen from "./ReportListScreen";

const Stack = createNativeStackNavigator();

/** The Reports tab has its own stack, so that Analytics keeps the tab bar. */
const ReportsNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="ReportList" component={ReportListScreen} />
    <Stack.Screen name="Analytics" component={AnalyticsScreen} />
  </Stack.Navigator>
);

export default ReportsNavigator;
