import { useState } from "react";

import { useServiceMutation } from "./services";

/** As `useServiceMutation`, for a service that takes `onProgress`. Adds `progress`, from 0 to 1. */
export const useProgressMutation = (service, options) => {
  const [progress, setProgress] = useState(0);
  const mutation = useServiceMutation((context, input) => {
    setProgress(0);
    return service(context, { ...input, onProgress: setProgress });
  }, options);
  return { ...mutation, progress };
};
