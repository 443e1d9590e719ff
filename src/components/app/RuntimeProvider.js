import { QueryClientProvider } from "@tanstack/react-query";
import { useMemo } from "react";

import { BusinessDataContext } from "../../context/BusinessDataContext";
import { SessionContext } from "../../context/SessionContext";

/** Provides a `runtime` of `useBusinessRuntime`. */
const RuntimeProvider = ({ runtime, reopen, children }) => {
  const { database, device, queryClient, sessionStore } = runtime;
  const businessData = useMemo(() => ({ database, device, reopen }), [database, device, reopen]);

  return (
    <BusinessDataContext value={businessData}>
      <QueryClientProvider client={queryClient}>
        <SessionContext value={sessionStore}>{children}</SessionContext>
      </QueryClientProvider>
    </BusinessDataContext>
  );
};

export default RuntimeProvider;
