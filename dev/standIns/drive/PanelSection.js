import { useStore } from "zustand";

import { Button, ChoiceChips, SectionTitle, Text } from "../../../src/components/shared";
import { switchDevice } from "../../devData";
import { DEVICE_NAMES } from "../device/simulatedDevices";
import { DRIVE_FAULTS } from "./faults";

const DEVICE_OPTIONS = DEVICE_NAMES.map((name) => ({ value: name, label: `Phone ${name}` }));
const FAULT_OPTIONS = Object.entries(DRIVE_FAULTS).map(([value, { label }]) => ({ value, label }));

const PanelSection = ({ adapters }) => {
  const { host, deviceName, driveAuth, drivePanelStore } = adapters;
  const { faultName } = useStore(drivePanelStore);

  return (
    <>
      <SectionTitle title="Sync" />
      <Text variant="small" tone="secondary">
        Each phone has its own data, and both reach one simulated Drive. Connect it on A in
        Settings, then start B empty and join the business.
      </Text>
      <ChoiceChips
        options={DEVICE_OPTIONS}
        value={deviceName}
        onChange={(name) => switchDevice(host, name)}
      />
      <ChoiceChips
        label="Google Drive, from this phone"
        options={FAULT_OPTIONS}
        value={faultName}
        onChange={(value) => drivePanelStore.setState({ faultName: value })}
      />
      <Button
        variant="secondary"
        size="small"
        label="Expire the Google sign-in"
        onPress={driveAuth.disconnect}
      />
    </>
  );
};

export default PanelSection;
