import { useTranslation } from "react-i18next";

import { Banner, EmptyState, ListCard } from "../shared";

const ConnectCard = () => {
  const { t } = useTranslation();

  return (
    <>
      <ListCard>
        <EmptyState
          icon="cloud-lock-outline"
          title={t("backup.connect.title")}
          message={t("backup.connect.message")}
        />
      </ListCard>
      <Banner message={t("backup.connect.accountAdvice")} />
    </>
  );
};

export default ConnectCard;
