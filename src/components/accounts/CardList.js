import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import { PagedList } from "../shared";

/** A `PagedList` whose rows join into one card, which a virtualized list cannot be wrapped in. */
const CardList = ({ query, renderRow, ...listProps }) => (
  <PagedList
    query={query}
    gap={0}
    renderItem={({ item, index }) => (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === query.rows.length - 1 && styles.lastRow,
        ]}
      >
        {renderRow(item)}
      </View>
    )}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});

export default CardList;
