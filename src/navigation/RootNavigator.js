import { useState } from "react";

import { onboardingRoutes } from "../components/onboarding/routes";
import { QueryState } from "../components/shared";
import { useSession } from "../context/SessionContext";
import { useSignInData } from "../hooks/session";
import SessionNavigator from "./SessionNavigator";
import StackNavigator from "./StackNavigator";

const LoadedRootNavigator = ({ business, staffMembers }) => {
  const isSignedIn = useSession((session) => session.staff !== null);
  // First run goes on after the business is saved: it still has to show the recovery code.
  const [isFirstRun, setIsFirstRun] = useState(business === null);
  if (isFirstRun && business && isSignedIn) setIsFirstRun(false);

  return isFirstRun ? (
    <StackNavigator routes={onboardingRoutes} />
  ) : (
    <SessionNavigator business={business} staffMembers={staffMembers} />
  );
};

const RootNavigator = () => {
  const query = useSignInData();
  // Rendering nothing keeps the splash screen up.
  if (query.isPending) return null;
  return <QueryState query={query}>{(data) => <LoadedRootNavigator {...data} />}</QueryState>;
};

export default RootNavigator;
