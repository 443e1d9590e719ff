import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDevices, useRemoveDevice, useRenameDevice } from "../../hooks/sync";
import { getBusinessDate } from "../../utils/dates";
import RemoveButton from "../settings/RemoveButton";
import { Badge, FormSheet, FormTextField, ListCard, ListRow, SectionTitle } from "../shared";

const getDeviceName = (t, { name, code }) =>
  name || t(code ? "backup.phones.unnamed" : "backup.phones.first", { code });

const DeviceSheet = ({ device, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: renameDevice } = useRenameDevice();
  const { mutateAsync: removeDevice } = useRemoveDevice();
  const form = useForm({ defaultValues: { name: device.name } });

  return (
    <FormSheet
      title={getDeviceName(t, device)}
      form={form}
      onSave={({ name }) => renameDevice({ deviceId: device.id, name })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        hint={t("backup.phones.nameHint")}
        autoFocus={device.isCurrent}
      />
      {!device.isCurrent && (
        <RemoveButton
          name={getDeviceName(t, device)}
          label={t("backup.phones.remove")}
          message={t("backup.phones.removeMessage")}
          onRemove={() => removeDevice({ deviceId: device.id })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
};

const DeviceRow = ({ device: { name, code, createdAt, isCurrent }, onPress }) => {
  const { t } = useTranslation();
  const date = getBusinessDate(createdAt);

  return (
    <ListRow
      icon="cellphone"
      tone={isCurrent ? "primary" : "neutral"}
      title={getDeviceName(t, { name, code })}
      subtitle={t(code ? "backup.phones.sinceWithCode" : "backup.phones.since", { code, date })}
      right={isCurrent && <Badge tone="primary" label={t("backup.phones.current")} />}
      onPress={onPress}
    />
  );
};

const DeviceSection = () => {
  const { t } = useTranslation();
  const { data: devices = [] } = useDevices();
  const [selectedDevice, setSelectedDevice] = useState(null);
  if (devices.length === 0) return null;

  return (
    <>
      <SectionTitle title={t("backup.phones.title")} />
      <ListCard>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} onPress={() => setSelectedDevice(device)} />
        ))}
      </ListCard>
      {selectedDevice && (
        <DeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </>
  );
};

export default DeviceSection;
