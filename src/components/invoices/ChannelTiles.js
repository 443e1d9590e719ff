import { useTranslation } from "react-i18next";

import { ActionGrid, ActionTile } from "../shared";

const CHANNELS = [
  { channel: "whatsApp", icon: "whatsapp", tone: "success" },
  { channel: "sms", icon: "message-text-outline", tone: "sky" },
  { channel: "email", icon: "email-outline", tone: "violet" },
];

const ChannelTiles = ({ onSelect }) => {
  const { t } = useTranslation();

  return (
    <ActionGrid>
      {CHANNELS.map(({ channel, icon, tone }) => (
        <ActionTile
          key={channel}
          icon={icon}
          tone={tone}
          label={t(`invoices.channels.${channel}`)}
          onPress={() => onSelect(channel)}
        />
      ))}
    </ActionGrid>
  );
};

export default ChannelTiles;
