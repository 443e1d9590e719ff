import { useAdapters } from "../context/AdaptersContext";
import { useToast } from "../context/ToastContext";

/** Returns `confirmSuccess(message)`, which shows a toast and gives haptic feedback. */
export const useSuccessFeedback = () => {
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  return (message) => {
    haptics.notifySuccess();
    showToast(message);
  };
};
