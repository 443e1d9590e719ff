import { useBusinessRuntime } from "../../hooks/businessData";
import OpenFailureScreen from "./OpenFailureScreen";
import RuntimeProvider from "./RuntimeProvider";

const BusinessDataProvider = ({ openData, children }) => {
  const { runtime, error, reopen } = useBusinessRuntime(openData);
  if (error) return <OpenFailureScreen error={error} reopen={reopen} />;
  if (!runtime) return null;

  return (
    <RuntimeProvider runtime={runtime} reopen={reopen}>
      {children}
    </RuntimeProvider>
  );
};

export default BusinessDataProvider;
