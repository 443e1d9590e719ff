import { useTranslation } from "react-i18next";

import { useSession } from "../../context/SessionContext";
import { usePermission } from "../../hooks/services";
import { useSignInData } from "../../hooks/session";
import { PERMISSIONS } from "../../services/permissions";
import StaffAvatar from "../auth/StaffAvatar";
import LanguageRow from "../language/LanguageRow";
import { ListCard, ListRow, Screen } from "../shared";

const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const staff = useSession((session) => session.staff);
  const lock = useSession((session) => session.lock);
  const { business } = useSignInData().data;
  const canPrint = usePermission(PERMISSIONS.serveCustomers);
  const canOpenSettings = usePermission(PERMISSIONS.manageBusiness);

  return (
    <Screen title={t("more.title")} leading="home">
      <ListCard>
        <ListRow
          left={<StaffAvatar staff={staff} size={52} />}
          title={staff.name}
          subtitle={t("more.roleAtBusiness", {
            role: t(`common.roles.${staff.role}`),
            businessName: business.name,
          })}
        />
      </ListCard>
      <ListCard>
        {canOpenSettings && (
          <ListRow
            icon="cog-outline"
            title={t("more.settings")}
            subtitle={t("more.settingsDescription")}
            hasChevron
            onPress={() => navigation.navigate("Settings")}
          />
        )}
        {canPrint && !canOpenSettings && (
          <ListRow
            icon="printer-outline"
            title={t("more.printer")}
            subtitle={t("more.printerDescription")}
            hasChevron
            onPress={() => navigation.navigate("PrinterSettings")}
          />
        )}
        <ListRow
          icon="lock-outline"
          tone="coral"
          title={t("auth.lock")}
          subtitle={t("more.lockDescription")}
          onPress={lock}
        />
        <LanguageRow />
        <ListRow
          icon="information-outline"
          tone="sky"
          title={t("about.title")}
          subtitle={t("more.aboutDescription")}
          hasChevron
          onPress={() => navigation.navigate("About")}
        />
      </ListCard>
    </Screen>
  );
};

export default MoreScreen;
