/** Returns a function that runs async tasks one at a time, in call order. */
export const createTaskQueue = () => {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; the queue only needs to continue.
    tail = result.catch(() => {});
    return result;
  };
};
