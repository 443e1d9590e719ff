import { useTranslation } from "react-i18next";

import { AmountRow, Banner, Card } from "../shared";

const MESSAGE_KEYS = {
  sinceBackup: "backup.restore.lossSinceBackup",
  sinceSync: "backup.restore.lossSinceSync",
  business: "backup.restore.lossOfBusiness",
};

/** Shows the `loss` of `previewRestore`. */
const LossWarning = ({ loss: { scope, name, orderCount, paymentCount } }) => {
  const { t } = useTranslation();
  if (scope === "none") return <Banner tone="success" message={t("backup.restore.synced")} />;

  return (
    <>
      <Banner tone="warning" message={t(MESSAGE_KEYS[scope], { name })} />
      {orderCount + paymentCount > 0 && (
        <Card isCompact>
          <AmountRow label={t("backup.restore.lostOrders")} value={String(orderCount)} />
          <AmountRow label={t("backup.restore.lostPayments")} value={String(paymentCount)} />
        </Card>
      )}
    </>
  );
};

export default LossWarning;
