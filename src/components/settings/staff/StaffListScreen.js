import { useTranslation } from "react-i18next";

import { useSession } from "../../../context/SessionContext";
import { useStaffList } from "../../../hooks/staff";
import { useStores } from "../../../hooks/stores";
import { joinDetails } from "../../../utils/text";
import StaffAvatar from "../../auth/StaffAvatar";
import { Badge, ListRow } from "../../shared";
import RecordListScreen from "../RecordListScreen";

const StaffListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useStaffList();
  const stores = useStores().data ?? [];
  const signedInId = useSession((session) => session.staff?.id);

  const describeAccess = ({ role, storeId, canUseDrawer }) =>
    joinDetails([
      t(`common.roles.${role}`),
      stores.find(({ id }) => id === storeId)?.name,
      canUseDrawer && t("settings.staff.drawer"),
    ]);

  const renderRow = (staff) => (
    <ListRow
      key={staff.id}
      left={<StaffAvatar staff={staff} />}
      title={staff.name}
      subtitle={describeAccess(staff)}
      right={staff.id === signedInId && <Badge label={t("settings.staff.you")} />}
      hasChevron
      onPress={() => navigation.navigate("StaffForm", { staff })}
    />
  );

  return (
    <RecordListScreen
      title={t("settings.staff.title")}
      description={t("settings.staff.description")}
      query={query}
      renderRow={renderRow}
      addLabel={t("settings.staff.add")}
      onAdd={() => navigation.navigate("StaffForm")}
    />
  );
};

export default StaffListScreen;
