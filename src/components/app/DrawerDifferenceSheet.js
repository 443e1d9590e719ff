import { useTranslation } from "react-i18next";

import { Button, Sheet, Text } from "../shared";

const DrawerDifferenceSheet = ({ differencePaise, businessDate, onAnswer, onDismiss }) => {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t("drawerDifference.confirm")} onPress={() => onAnswer(true)} />
      <Button
        variant="secondary"
        label={t("drawerDifference.deny")}
        onPress={() => onAnswer(false)}
      />
    </>
  );

  return (
    <Sheet title={t("drawerDifference.title")} onClose={onDismiss} footer={footer}>
      <Text tone="secondary">
        {t(differencePaise < 0 ? "drawerDifference.short" : "drawerDifference.over", {
          amountPaise: Math.abs(differencePaise),
          businessDate,
        })}
      </Text>
    </Sheet>
  );
};

export default DrawerDifferenceSheet;
