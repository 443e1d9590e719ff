import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useExportBackup, useJoinBusiness, useRecordCounts } from "../../hooks/backup";
import { useSignInData } from "../../hooks/session";
import { Button, ConfirmDialog, Sheet, Text } from "../shared";
import BusinessList from "./BusinessList";
import LossWarning from "./LossWarning";
import TaskSheet from "./TaskSheet";

const JoinDialog = ({ business, localName, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { data: counts } = useRecordCounts();
  const exportBackup = useExportBackup();

  // Join stays out of reach until the file is made, in case making it fails.
  if (exportBackup.isPending)
    return <TaskSheet title={t("backup.file.save")} task={exportBackup} />;
  return (
    <ConfirmDialog
      isDestructive
      title={t("backup.join.confirmTitle", { name: business.name || t("backup.join.unnamed") })}
      confirmLabel={t("backup.join.confirm")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <LossWarning loss={{ scope: "business", name: localName, ...counts }} />
      <Button
        variant="text"
        icon="content-save-outline"
        label={t("backup.join.saveFirst")}
        onPress={() => exportBackup.mutate()}
      />
    </ConfirmDialog>
  );
};

/** Asks whether to join another business that `account` holds or to keep the two apart. */
const OtherBusinessSheets = ({ account: { accountEmail, businesses }, onKeepApart, onClose }) => {
  const { t } = useTranslation();
  const localName = useSignInData().data.business.name;
  const join = useJoinBusiness();
  const [business, setBusiness] = useState(null);

  return (
    <>
      <Sheet
        isVisible={!business && !join.isPending}
        title={t("backup.join.otherTitle")}
        subtitle={accountEmail}
        footer={<Button label={t("backup.join.keepApart")} onPress={onKeepApart} />}
        onClose={onClose}
      >
        <Text tone="secondary">{t("backup.join.otherMessage", { name: localName })}</Text>
        <BusinessList
          businesses={businesses.filter(({ isCurrent }) => !isCurrent)}
          onSelect={setBusiness}
        />
      </Sheet>
      {business && (
        <JoinDialog
          business={business}
          localName={localName}
          onConfirm={() => join.mutate({ business, accountEmail })}
          onClose={() => setBusiness(null)}
        />
      )}
      <TaskSheet title={t("backup.join.progressTitle")} task={join} />
    </>
  );
};

export default OtherBusinessSheets;
