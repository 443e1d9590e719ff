import { useToast } from "../components/shared/Toast";
import { shareFile, sharePdf } from "../services/sharing/shareFiles";
import { useServiceCall } from "./services";

/** Returns `(input) => Promise<boolean>`. A failure is shown as a toast and resolves to false. */
const useShareAction = (service) => {
  const callService = useServiceCall(service);
  const { showErrorToast } = useToast();
  return async (input) => {
    try {
      await callService(input);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
};

export const useSharePdf = () => useShareAction(sharePdf);

export const useShareFile = () => useShareAction(shareFile);
