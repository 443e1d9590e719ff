import { createContext, useContext, useEffect, useId, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useIsScreenReaderEnabled } from "../../hooks/screenReader";

// `aria-modal` has no effect on Android, and on iOS it hides only the view's own siblings.
const COVERED_PROPS = {
  importantForAccessibility: "no-hide-descendants",
  accessibilityElementsHidden: true,
};

const SheetStackContext = createContext({ setSheetIds: () => {} });

/** Registers an open sheet. Returns the props that hide it while another sheet covers it. */
export const useSheetLayer = () => {
  const sheetId = useId();
  const { modalSheetId, setSheetIds } = useContext(SheetStackContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return modalSheetId && modalSheetId !== sheetId ? COVERED_PROPS : null;
};

/** Draws its children's sheets above them, and confines a screen reader to the top sheet. */
const SheetHost = ({ children }) => {
  const [sheetIds, setSheetIds] = useState([]);
  const modalSheetId = useIsScreenReaderEnabled() ? sheetIds.at(-1) : undefined;
  const sheetStack = useMemo(() => ({ modalSheetId, setSheetIds }), [modalSheetId]);

  return (
    <SheetStackContext value={sheetStack}>
      <Portal.Host>
        <View collapsable={false} style={styles.content} {...(modalSheetId && COVERED_PROPS)}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default SheetHost;
