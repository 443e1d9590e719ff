import { useTranslation } from "react-i18next";

import { useSetOpeningBalance } from "../../hooks/customers";
import { AmountSheet } from "../shared";

const OldDuesSheet = ({ customer, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: setOpeningBalance } = useSetOpeningBalance();

  return (
    <AmountSheet
      title={t("customers.oldDues.title")}
      subtitle={customer.name}
      hint={t("customers.oldDues.hint")}
      initialPaise={customer.openingBalance?.totalPaise}
      onSave={(amountPaise) => setOpeningBalance({ customerId: customer.id, amountPaise })}
      onClose={onClose}
    />
  );
};

export default OldDuesSheet;
