import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../shared";

/** Opens `routeName`. Its texts are `settings.<topic>.title` and, by default, `.summary`. */
const LinkRow = ({ topic, routeName, summary, icon, tone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={t(`settings.${topic}.title`)}
      subtitle={summary ?? t(`settings.${topic}.summary`)}
      icon={icon}
      tone={tone}
      hasChevron
      onPress={() => navigation.navigate(routeName)}
    />
  );
};

export default LinkRow;
