import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import ErrorBanner from "./ErrorBanner";
import QueryState from "./QueryState";
import { OVERLAY_CLEARANCE } from "./Screen";

// FlashList anchors the visible row by default, which hides a new first row above the viewport.
export const NO_SCROLL_ANCHOR = { disabled: true };

const getRowId = (row) => row.id;

/** A virtualized list over the result of `useServicePages`. */
const PagedList = ({
  query,
  renderItem,
  keyExtractor = getRowId,
  header,
  empty,
  gap = spacing.md,
  ...listProps
}) => {
  const { rows, loadMore } = query;

  return (
    <FlashList
      data={rows}
      keyExtractor={keyExtractor}
      renderItem={(info) => (
        <View style={{ paddingBottom: gap }}>
          {renderItem({ ...info, previousItem: rows[info.index - 1] })}
        </View>
      )}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} />}
          {rows.length > 0 && <ErrorBanner error={query.error} onRetry={query.refetch} />}
        </>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: OVERLAY_CLEARANCE,
  },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

export default PagedList;
