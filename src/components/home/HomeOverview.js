import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useOpenTab } from "../../hooks/navigation";
import { usePermission } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import BackupReminder from "../backup/BackupReminder";
import { Banner, SectionTitle } from "../shared";
import AmountTiles from "./AmountTiles";
import HomeActions from "./HomeActions";
import StageCounts from "./StageCounts";

const HomeOverview = ({ summary: { amounts, stageCounts, overdueCount } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isOwner = usePermission(PERMISSIONS.manageBusiness);

  return (
    <>
      {amounts && <AmountTiles {...amounts} />}
      <HomeActions />
      {amounts?.cashPaise < 0 && (
        <Banner
          tone="warning"
          message={t(isOwner ? "home.negativeDrawerOwner" : "home.negativeDrawerStaff")}
          onPress={isOwner ? () => navigation.navigate("StartingBalances") : undefined}
        />
      )}
      <SectionTitle title={t("home.ordersByStage")} />
      <StageCounts stageCounts={stageCounts} />
      {overdueCount > 0 && (
        <Banner
          tone="error"
          icon="clock-alert-outline"
          message={t("home.overdue", { count: overdueCount })}
          onPress={() => openTab("Orders", { filter: "overdue" })}
        />
      )}
      {isOwner && <BackupReminder />}
    </>
  );
};

export default HomeOverview;
