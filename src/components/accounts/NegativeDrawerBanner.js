import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSetStartingBalance } from "../../hooks/drawer";
import { AmountSheet, Banner } from "../shared";

const NegativeDrawerBanner = ({ drawer }) => {
  const { t } = useTranslation();
  const { mutateAsync: setStartingBalance } = useSetStartingBalance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        message={t("accounts.negativeDrawer")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AmountSheet
          title={t("accounts.documents.startingBalance.cash")}
          subtitle={drawer.storeName}
          hint={t("accounts.startingCashHint")}
          initialPaise={drawer.startingCashPaise}
          onSave={(amountPaise) =>
            setStartingBalance({ account: "cash", storeId: drawer.storeId, amountPaise })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default NegativeDrawerBanner;
