import { useOrderReminder } from "../../hooks/sharing";
import ReminderButton from "./ReminderButton";

/** Appears when the order is packed, unclaimed, or delivered with money owing. */
const NotifyCustomerButton = ({ orderId, ...buttonProps }) => (
  <ReminderButton reminder={useOrderReminder(orderId).data} {...buttonProps} />
);

export default NotifyCustomerButton;
