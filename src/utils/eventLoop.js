/** Resolves in a later task, so that rendering and input continue during long work. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

export const waitForDuration = (durationMs) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));
