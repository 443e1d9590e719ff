import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow, Sheet } from "../shared";
import PinCheck from "./PinCheck";

const OwnerApprovalSheet = ({ staffMembers, onAnswer, onDismiss }) => {
  const { t } = useTranslation();
  const owners = staffMembers.filter(({ role }) => role === "owner");
  const [selectedId, setSelectedId] = useState(null);
  const owner = owners.find(({ id }) => id === selectedId) ?? owners[0];

  return (
    <Sheet
      title={t("auth.approvalTitle")}
      subtitle={t("auth.approvalMessage", { name: owner.name })}
      onClose={onDismiss}
    >
      {owners.length > 1 && (
        <ChipRow>
          {owners.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === owner.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ChipRow>
      )}
      <PinCheck key={owner.id} staffId={owner.id} onVerified={() => onAnswer(owner.id)} />
    </Sheet>
  );
};

export default OwnerApprovalSheet;
