import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useCatalog, useSetPrices } from "../../../hooks/catalog";
import { useDiscardGuard } from "../../../hooks/forms";
import { useSuccessFeedback } from "../../../hooks/successFeedback";
import { translateName } from "../../../locales/translateName";
import { Button, ChoiceChips, ErrorBanner, QueryScreen, Screen } from "../../shared";
import { applyPriceText, listPriceCells } from "./priceCells";
import PriceTable from "./PriceTable";
import RaisePricesSheet from "./RaisePricesSheet";

const PriceEditor = ({ catalog }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSuccess = useSuccessFeedback();
  const saving = useSetPrices();
  const [selectedServiceId, setSelectedServiceId] = useState(null);
  const [textsByKey, setTextsByKey] = useState({});
  const [isSaveRefused, setIsSaveRefused] = useState(false);
  const [isRaising, setIsRaising] = useState(false);

  const savedCells = useMemo(() => listPriceCells(catalog), [catalog]);
  const cells = savedCells.map((cell) =>
    cell.key in textsByKey ? applyPriceText(cell, textsByKey[cell.key]) : cell,
  );
  const changedCells = cells.filter((cell) => cell.isChanged);
  const invalidCell = changedCells.find((cell) => cell.errorCode);
  const service =
    catalog.services.find(({ id }) => id === selectedServiceId) ?? catalog.services[0];
  useDiscardGuard(changedCells.length > 0);

  const setCellText = useCallback((key, text) => {
    setIsSaveRefused(false);
    setTextsByKey((texts) => ({ ...texts, [key]: text }));
  }, []);

  const finishSave = () => {
    Keyboard.dismiss();
    setTextsByKey({});
    confirmSuccess(t("settings.prices.changed", { count: changedCells.length }));
  };
  const saveChanges = () => {
    setIsSaveRefused(Boolean(invalidCell));
    if (invalidCell) setSelectedServiceId(invalidCell.serviceId);
    else saving.mutate({ prices: changedCells }, { onSuccess: finishSave });
  };

  const serviceOptions = catalog.services.map(({ id, name }) => ({
    value: id,
    label: translateName(t, name),
    icon: changedCells.some((cell) => cell.serviceId === id) ? "pencil" : undefined,
  }));
  const toolbar = (
    <ChoiceChips
      isWrapping={false}
      options={serviceOptions}
      value={service?.id}
      onChange={setSelectedServiceId}
    />
  );
  const saveFooter = (
    <>
      <ErrorBanner error={saving.error} />
      {isSaveRefused && (
        <ErrorBanner
          message={t("settings.prices.invalid", {
            name: translateName(t, invalidCell?.garmentType?.name ?? service.name),
          })}
        />
      )}
      <Button
        icon="check"
        label={t("settings.prices.save", { count: changedCells.length })}
        isBusy={saving.isPending}
        onPress={saveChanges}
      />
    </>
  );
  const raiseFooter = (
    <Button
      variant="secondary"
      icon="trending-up"
      label={t("settings.prices.raiseAll")}
      isDisabled={!service}
      onPress={() => setIsRaising(true)}
    />
  );

  return (
    <Screen
      title={t("settings.prices.title")}
      toolbar={toolbar}
      footer={changedCells.length > 0 ? saveFooter : raiseFooter}
    >
      {Boolean(service) && (
        <PriceTable
          cells={cells.filter((cell) => cell.serviceId === service.id)}
          unit={service.unit}
          onChangeText={setCellText}
        />
      )}
      <Button
        variant="text"
        icon="plus"
        label={t("settings.garmentTypes.add")}
        onPress={() => navigation.navigate("GarmentTypeForm")}
      />
      {isRaising && (
        <RaisePricesSheet
          service={service}
          cells={savedCells}
          onRaised={() => setTextsByKey({})}
          onClose={() => setIsRaising(false)}
        />
      )}
    </Screen>
  );
};

const PriceListScreen = () => {
  const { t } = useTranslation();
  const query = useCatalog();

  return (
    <QueryScreen title={t("settings.prices.title")} query={query}>
      {(catalog) => <PriceEditor catalog={catalog} />}
    </QueryScreen>
  );
};

export default PriceListScreen;
