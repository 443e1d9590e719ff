import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "./Button";
import ButtonRow from "./ButtonRow";
import ErrorBanner from "./ErrorBanner";
import Sheet from "./Sheet";
import Text from "./Text";

const OpenConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  validate,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  const confirmAction = async () => {
    if (validate && !(await validate())) return;
    setError(null);
    try {
      await onConfirm();
      onClose();
    } catch (confirmError) {
      setError(confirmError);
    }
  };

  const footer = (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t("common.goBack")} onPress={onClose} />
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          onPress={confirmAction}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {Boolean(message) && <Text tone="secondary">{message}</Text>}
      {children}
    </Sheet>
  );
};

/** Closes when `onConfirm` resolves; stays open and shows the error when it rejects. */
const ConfirmDialog = ({ isVisible = true, ...dialogProps }) =>
  isVisible ? <OpenConfirmDialog {...dialogProps} /> : null;

export default ConfirmDialog;
