import JoinBusinessScreen from "../backup/JoinBusinessScreen";
import SetupScreen from "./SetupScreen";
import WelcomeScreen from "./WelcomeScreen";

/** The stack that is shown until this device has a business. */
export const onboardingRoutes = [
  { name: "Welcome", component: WelcomeScreen },
  { name: "Setup", component: SetupScreen, options: { gestureEnabled: false } },
  { name: "JoinBusiness", component: JoinBusinessScreen },
];
