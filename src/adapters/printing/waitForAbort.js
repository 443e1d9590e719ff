/** Resolves once `signal` is aborted. */
export const waitForAbort = (signal) =>
  new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener("abort", () => resolve());
  });
