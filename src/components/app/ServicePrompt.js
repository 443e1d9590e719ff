import { useSession } from "../../context/SessionContext";
import OwnerApprovalSheet from "../auth/OwnerApprovalSheet";
import DrawerDifferenceSheet from "./DrawerDifferenceSheet";

/** Shows the question that `callWithPrompts` is waiting on, if any. */
const ServicePrompt = ({ staffMembers }) => {
  const { prompt, answerPrompt, dismissPrompt } = useSession();
  if (!prompt) return null;

  const handlers = { onAnswer: answerPrompt, onDismiss: dismissPrompt };
  return prompt.code === "OWNER_APPROVAL_REQUIRED" ? (
    <OwnerApprovalSheet staffMembers={staffMembers} {...handlers} />
  ) : (
    <DrawerDifferenceSheet {...prompt.parameters} {...handlers} />
  );
};

export default ServicePrompt;
