import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import { ListCard, ListRow } from "../shared";

const BusinessList = ({ businesses, onSelect }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <ListCard>
      {businesses.map((business) => (
        <ListRow
          key={business.id}
          icon="storefront-outline"
          title={business.name || t("backup.join.unnamed")}
          subtitle={t("backup.join.updatedAt", { time: formatDateTime(business.updatedAt) })}
          hasChevron
          onPress={() => onSelect(business)}
        />
      ))}
    </ListCard>
  );
};

export default BusinessList;
