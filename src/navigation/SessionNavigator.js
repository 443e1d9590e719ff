import { StyleSheet, View } from "react-native";

import ServicePrompt from "../components/app/ServicePrompt";
import LockScreen from "../components/auth/LockScreen";
import { SheetHost } from "../components/shared";
import { useSession } from "../context/SessionContext";
import { useAccessUpdates, useSessionTimer } from "../hooks/session";
import MainNavigator from "./MainNavigator";

/**
 * The lock screen covers the signed-in screens and their sheets without unmounting them, so the
 * same person continues where they were. Another person or role gets a new navigator, at Home.
 */
const SessionNavigator = ({ business, staffMembers }) => {
  const staff = useSession((session) => session.staff);
  const isLocked = useSession((session) => session.isLocked);
  const recordActivity = useSession((session) => session.recordActivity);
  useSessionTimer(business.autoLockMinutes);
  useAccessUpdates();

  return (
    <View style={styles.layer} onStartShouldSetResponderCapture={recordActivity}>
      {staff && (
        <View
          key={`${staff.id}:${staff.role}`}
          aria-hidden={isLocked}
          collapsable={false}
          style={[styles.layer, isLocked && styles.hidden]}
        >
          <SheetHost>
            <MainNavigator />
            <ServicePrompt staffMembers={staffMembers} />
          </SheetHost>
        </View>
      )}
      {isLocked && (
        <View aria-modal testID="lock-screen" style={StyleSheet.absoluteFill}>
          <SheetHost>
            <LockScreen businessName={business.name} staffMembers={staffMembers} />
          </SheetHost>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});

export default SessionNavigator;
