import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDevices, useRenameDevice } from "../../hooks/sync";
import { getBusinessDate } from "../../utils/dates";
import { Badge, FormSheet, FormTextField, ListCard, ListRow, SectionTitle } from "../shared";

const RenameSheet = ({ device, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: renameDevice } = useRenameDevice();
  const form = useForm({ defaultValues: { name: device.name } });

  return (
    <FormSheet
      title={t("backup.phones.rename")}
      form={form}
      onSave={({ name }) => renameDevice({ deviceId: device.id, name })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        hint={t("backup.phones.nameHint")}
        autoFocus
      />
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
      title={name || t(code ? "backup.phones.unnamed" : "backup.phones.first", { code })}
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
        <RenameSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </>
  );
};

export default DeviceSection;
