import { useTranslation } from "react-i18next";

import { Banner, Button, ButtonRow, Sheet, Text } from "../shared";

/** Asks before a business that has synced elsewhere is uploaded to the account `accountEmail`. */
const OtherAccountSheet = ({ accountEmail, onAccept, onClose }) => {
  const { t } = useTranslation();

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t("common.goBack")} onPress={onClose} />
      <Button label={t("backup.otherAccount.confirm")} onPress={onAccept} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t("backup.otherAccount.title")}
      subtitle={accountEmail}
      footer={footer}
      onClose={onClose}
    >
      <Text tone="secondary">{t("backup.otherAccount.message")}</Text>
      <Banner tone="warning" message={t("backup.otherAccount.warning")} />
    </Sheet>
  );
};

export default OtherAccountSheet;
