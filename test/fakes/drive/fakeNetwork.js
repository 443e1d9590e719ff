/** The `network` adapter, plus `setState({ isOnline?, isWifi? })`. */
export const createFakeNetwork = () => {
  const listeners = new Set();
  const connection = { isOnline: true, isWifi: true };
  const readState = () => ({
    isOnline: connection.isOnline,
    isWifi: connection.isOnline && connection.isWifi,
  });

  return {
    getState: async () => readState(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setState(changes) {
      Object.assign(connection, changes);
      listeners.forEach((listener) => listener(readState()));
    },
  };
};
