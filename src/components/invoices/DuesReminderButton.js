import { useDuesReminder } from "../../hooks/sharing";
import ReminderButton from "./ReminderButton";

/** Appears when the customer owes money. */
const DuesReminderButton = ({ customerId, ...buttonProps }) => (
  <ReminderButton reminder={useDuesReminder(customerId).data} {...buttonProps} />
);

export default DuesReminderButton;
