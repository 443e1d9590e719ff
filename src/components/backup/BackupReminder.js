import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useBackupStatus } from "../../hooks/backup";
import { Banner } from "../shared";

/** For an owner's Home: appears once no copy of the data has left the phone for a week. */
const BackupReminder = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status } = useBackupStatus();
  if (!status?.isReminderDue) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      message={t("backup.reminder", { dayCount: status.daysSinceCopy })}
      onPress={() => navigation.navigate("BackupSync")}
    />
  );
};

export default BackupReminder;
