import NetInfo from "@react-native-community/netinfo";

/** `isWifi` is false on a metered hotspot, so that large transfers do not spend its mobile data. */
const convertToNetworkState = ({ type, isConnected, details }) => {
  // isConnected is null while the state is unknown; a request is then worth attempting.
  const isOnline = isConnected !== false;
  return { isOnline, isWifi: isOnline && type === "wifi" && !details.isConnectionExpensive };
};

export const createNetwork = () => {
  // By default NetInfo polls a Google URL every minute on iOS. A failed Drive request gives the
  // same information without the traffic.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** @returns {Promise<{ isOnline: boolean, isWifi: boolean }>} */
    getState: async () => convertToNetworkState(await NetInfo.fetch()),

    /** Calls `listener` with each state, which may repeat. Returns the unsubscribe function. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(convertToNetworkState(state))),
  };
};
