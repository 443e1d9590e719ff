import { useTranslation } from "react-i18next";

import { usePinCheck } from "../../hooks/auth";
import { useErrorMessage } from "../../hooks/format";
import { PinPad } from "../shared";

const formatCountdown = (durationMs) => {
  const seconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
};

/** A keypad that checks one person's PIN and counts down while they are locked out. */
const PinCheck = ({ staffId, onVerified }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { checkPin, error, lockoutMs } = usePinCheck(staffId, onVerified);
  const isLockedOut = lockoutMs > 0;

  return (
    <PinPad
      isDisabled={isLockedOut}
      error={
        isLockedOut
          ? t("auth.lockedOut", { countdown: formatCountdown(lockoutMs) })
          : getErrorMessage(error)
      }
      onComplete={checkPin}
    />
  );
};

export default PinCheck;
