// Android prints over Bluetooth Classic. iOS allows that only for MFi accessories, so it uses BLE.
module.exports = {
  dependencies: {
    "react-native-bluetooth-classic": { platforms: { ios: null } },
    "react-native-ble-manager": { platforms: { android: null } },
  },
};
