import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { EmptyState } from "../shared";

/** Fills the window with an EmptyState when the app cannot show its own screens. */
const FailureScreen = ({ children, ...emptyStateProps }) => (
  <View style={styles.screen}>
    <EmptyState {...emptyStateProps} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", padding: spacing.lg },
});

export default FailureScreen;
