import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import { useStoreSwitcher } from "../../hooks/session";
import { Banner } from "../shared";

/** A notice about a store that is not the active one. Staff who may work there can switch to it. */
const OtherStoreBanner = ({ storeId, ...bannerProps }) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { stores, switchStore } = useStoreSwitcher();
  const store = stores.find(({ id }) => id === storeId);

  const switchToStore = () => {
    switchStore(storeId);
    showToast(t("home.switchedStore", { storeName: store.name }));
  };

  return (
    <Banner
      icon="storefront-outline"
      actionLabel={t("home.switchStore")}
      onAction={store && switchToStore}
      {...bannerProps}
    />
  );
};

export default OtherStoreBanner;
