import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../../../context/ToastContext";
import { useUpdateBusiness } from "../../../hooks/business";
import { ListRow, OptionSheet } from "../../shared";

const MINUTE_CHOICES = [1, 2, 5, 10, 30, 60];

const AutoLockRow = ({ autoLockMinutes }) => {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { mutate: updateBusiness } = useUpdateBusiness();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = MINUTE_CHOICES.map((count) => ({
    value: count,
    label: t("settings.autoLock.delay", { count }),
  }));

  return (
    <>
      <ListRow
        icon="lock-clock"
        tone="violet"
        title={t("settings.autoLock.title")}
        subtitle={t("settings.autoLock.delay", { count: autoLockMinutes })}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t("settings.autoLock.title")}
        options={options}
        value={autoLockMinutes}
        onSelect={(minutes) =>
          updateBusiness({ autoLockMinutes: minutes }, { onError: showErrorToast })
        }
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

export default AutoLockRow;
