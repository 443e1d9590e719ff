import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useErrorMessage } from "../../hooks/format";
import { colors, spacing } from "../../styles/theme";
import EmptyState from "./EmptyState";

/** Renders `children(query.data)` once the query has data, and its loading or error state before. */
const QueryState = ({ query, children }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("common.loadFailed")}
        message={getErrorMessage(query.error)}
        actionLabel={t("common.retry")}
        onAction={query.refetch}
      />
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.primary}
        accessibilityLabel={t("common.loading")}
        style={styles.spinner}
      />
    );
  }
  return children(query.data);
};

const styles = StyleSheet.create({
  spinner: { padding: spacing.huge },
});

export default QueryState;
