import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { useCameraPermission } from "../../hooks/camera";
import { useFindTag } from "../../hooks/scan";
import { WORKSHOP_STAGES } from "../../services/garments/stages";
import RackSheet from "../orders/dialogs/RackSheet";
import {
  Banner,
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  ErrorBanner,
  IconButton,
  Screen,
  Text,
} from "../shared";
import ScanResults from "./ScanResults";
import TagCodeForm from "./TagCodeForm";
import TagScanner from "./TagScanner";
import { useStageMarking } from "./useStageMarking";

const FIND_MODE = "find";

const ScanScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const permission = useCameraPermission();
  const findTag = useFindTag();
  const { results, markTag, packedOrder, dismissPackedOrder } = useStageMarking();
  const [mode, setMode] = useState(FIND_MODE);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTypingChosen, setIsTypingChosen] = useState(false);
  const [error, setError] = useState(null);
  const isDenied = permission.status === "denied";
  const isTyping = isDenied || isTypingChosen;
  const isFinding = mode === FIND_MODE;

  const openOrder = async (code) => {
    const tag = await findTag({ code });
    // One frame can hold two tags; only the first opens its order.
    if (!navigation.isFocused()) return;
    haptics.notifySuccess();
    Keyboard.dismiss();
    navigation.navigate("OrderDetail", tag);
  };

  const submitCode = async (code, options) => {
    setError(null);
    try {
      await (isFinding ? openOrder(code) : markTag({ code, stage: mode, ...options }));
    } catch (submitError) {
      haptics.notifyError();
      throw submitError;
    }
  };

  const selectMode = (name) => {
    setMode(name);
    setError(null);
  };

  const toolbar = (
    <>
      <ChipRow>
        {[FIND_MODE, ...WORKSHOP_STAGES].map((name) => (
          <Chip
            key={name}
            label={t(name === FIND_MODE ? "scan.findOrder" : `common.stages.${name}`)}
            isSelected={name === mode}
            onPress={() => selectMode(name)}
          />
        ))}
      </ChipRow>
      {!isTyping && (
        <TagScanner
          mode={mode}
          hint={t(`scan.hints.${mode}`)}
          isEnabled={permission.status === "granted"}
          isTorchOn={isTorchOn}
          onScan={(code) => submitCode(code).catch(setError)}
        />
      )}
      <ErrorBanner error={error} />
    </>
  );

  const torchButton = (
    <IconButton
      icon="flashlight"
      variant={isTorchOn ? "filled" : "raised"}
      label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  const footer = (
    <ButtonRow>
      {isDenied ? (
        <Button
          variant="secondary"
          label={t(permission.canAskAgain ? "scan.allowCamera" : "scan.openSettings")}
          onPress={permission.request}
        />
      ) : (
        <Button
          variant="secondary"
          icon={isTyping ? "barcode-scan" : "keyboard-outline"}
          label={t(isTyping ? "scan.useCamera" : "scan.typeCode")}
          onPress={() => setIsTypingChosen(!isTyping)}
        />
      )}
      <Button
        variant={isTyping ? "secondary" : "primary"}
        label={t("common.done")}
        onPress={navigation.goBack}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t("scan.title")}
      leading="close"
      right={!isTyping && torchButton}
      toolbar={toolbar}
      footer={footer}
    >
      {isTyping && (
        <TagCodeForm
          submitLabel={t(isFinding ? "scan.openOrder" : `orders.mark.${mode}`)}
          onSubmit={submitCode}
        />
      )}
      {isDenied && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          message={t(permission.canAskAgain ? "scan.denied" : "scan.deniedPermanently")}
        />
      )}
      {isFinding ? (
        <Text variant="small" tone="secondary" align="center">
          {t("scan.findHelp")}
        </Text>
      ) : (
        <ScanResults
          stage={mode}
          results={results.filter((result) => result.stage === mode)}
          onMarkSkipped={(code) =>
            submitCode(code, { includesSkippedStages: true }).catch(setError)
          }
        />
      )}
      {packedOrder && (
        <RackSheet
          key={packedOrder.orderId}
          isJustPacked
          order={packedOrder}
          onClose={dismissPackedOrder}
        />
      )}
    </Screen>
  );
};

export default ScanScreen;
