import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSendMessage } from "../../hooks/sharing";
import { formatPhoneNumber } from "../../utils/phoneNumbers";
import { Button, Card, Sheet, Text } from "../shared";
import ChannelTiles from "./ChannelTiles";

/** Shows a reminder's text and sends it by the chosen channel. Draws nothing without `reminder`. */
const ReminderButton = ({ reminder, ...buttonProps }) => {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
  const [isOpen, setIsOpen] = useState(false);

  if (!reminder) return null;
  const { kind, message } = reminder;
  const label = t(`invoices.notify.${kind}`);
  const recipient = `${message.name} · ${formatPhoneNumber(message.phone)}`;
  const sendReminder = async (channel) => {
    if (await sendMessage({ channel, message })) setIsOpen(false);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={kind === "ready" ? "message-check-outline" : "bell-outline"}
        label={label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet
        isVisible={isOpen}
        title={label}
        subtitle={recipient}
        footer={<ChannelTiles onSelect={sendReminder} />}
        onClose={() => setIsOpen(false)}
      >
        <Card>
          <Text variant="small">{message.text}</Text>
        </Card>
      </Sheet>
    </>
  );
};

export default ReminderButton;
