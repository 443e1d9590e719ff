import { useRef, useState } from "react";

/**
 * Returns `[runAction, isRunning]`. While the promise returned by `action` is pending, further
 * calls are ignored. The ref rejects a second tap that arrives before the next render.
 */
export const useExclusiveAction = (action) => {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = async () => {
    if (isRunningRef.current) return;
    const result = action();
    if (typeof result?.then !== "function") return;

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};
