import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServiceRevenue } from "../../../hooks/reports";
import { translateName } from "../../../locales/translateName";
import { spacing } from "../../../styles/theme";
import { formatPaiseCompact } from "../../../utils/money";
import { AmountRow, Card, ProgressBar } from "../../shared";
import RankingState from "./RankingState";

const ServiceRanking = ({ filter, limit }) => {
  const { t } = useTranslation();
  const query = useServiceRevenue(filter);

  return (
    <RankingState query={query}>
      {(services) => (
        <Card style={styles.card}>
          {services.slice(0, limit).map(({ serviceId, name, revenuePaise }) => (
            <View key={serviceId}>
              <AmountRow label={translateName(t, name)} value={formatPaiseCompact(revenuePaise)} />
              <View aria-hidden>
                <ProgressBar progress={Math.max(revenuePaise, 0) / services[0].revenuePaise} />
              </View>
            </View>
          ))}
        </Card>
      )}
    </RankingState>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

export default ServiceRanking;
