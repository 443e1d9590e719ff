import { useKeepAwake } from "expo-keep-awake";

/** Disables the display timeout while mounted. */
const KeepAwake = () => {
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

export default KeepAwake;
