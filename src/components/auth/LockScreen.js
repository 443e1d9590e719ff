import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useSession } from "../../context/SessionContext";
import { useBackButton } from "../../hooks/navigation";
import { useSignIn } from "../../hooks/session";
import { spacing } from "../../styles/theme";
import Logo from "../app/Logo";
import LanguageChip from "../language/LanguageChip";
import { Button, Screen, Sheet, Text } from "../shared";
import PinCheck from "./PinCheck";
import PinRecoveryScreen from "./PinRecoveryScreen";
import StaffPicker from "./StaffPicker";

const COMPACT_FRAME_HEIGHT = 780;

const LockScreen = ({ businessName, staffMembers }) => {
  const { t } = useTranslation();
  const isCompact = useSafeAreaFrame().height < COMPACT_FRAME_HEIGHT;
  const signIn = useSignIn();
  const previousStaffId = useSession((session) => session.staff?.id);
  const [selectedId, setSelectedId] = useState(previousStaffId);
  const [hasForgottenPin, setHasForgottenPin] = useState(false);
  const staff = staffMembers.find(({ id }) => id === selectedId) ?? staffMembers[0];
  const unlock = () => signIn(staff.id);
  const closeHelp = () => setHasForgottenPin(false);

  // Neither the keyboard nor the back button may reach the screen underneath.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(BackHandler.exitApp);

  if (hasForgottenPin && staff.role === "owner") {
    return <PinRecoveryScreen owner={staff} onRecovered={unlock} onClose={closeHelp} />;
  }

  return (
    <Screen>
      <LanguageChip />
      <View style={[styles.content, !isCompact && styles.spaciousContent]}>
        <View style={styles.heading}>
          <Logo size={isCompact ? 44 : 60} />
          <Text variant="title" role="heading" align="center" numberOfLines={2} style={styles.name}>
            {businessName}
          </Text>
          <Text variant="small" tone="secondary" align="center">
            {t("auth.instruction")}
          </Text>
        </View>
        <StaffPicker
          staffMembers={staffMembers}
          selectedId={staff.id}
          isCompact={isCompact}
          onSelect={setSelectedId}
        />
        <PinCheck key={staff.id} staffId={staff.id} onVerified={unlock} />
        <Button
          variant="text"
          size="small"
          label={t("auth.forgotPin")}
          onPress={() => setHasForgottenPin(true)}
        />
      </View>
      <Sheet
        isVisible={hasForgottenPin}
        title={t("auth.askOwnerTitle")}
        onClose={closeHelp}
        footer={<Button label={t("common.done")} onPress={closeHelp} />}
      >
        <Text tone="secondary">{t("auth.askOwnerMessage", { name: staff.name })}</Text>
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
  spaciousContent: { gap: spacing.lg },
  heading: { alignItems: "center", gap: spacing.xs },
  name: { marginTop: spacing.xs },
});

export default LockScreen;
