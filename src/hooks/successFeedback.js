import { useToast } from "../components/shared/Toast";
import { useAdapters } from "../context/AdaptersContext";

/** Returns `confirmSuccess(message)`, which shows a toast and gives haptic feedback. */
export const useSuccessFeedback = () => {
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  return (message) => {
    haptics.notifySuccess();
    showToast(message);
  };
};
