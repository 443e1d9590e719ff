import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, Text } from "../../shared";
import PriceRow from "./PriceRow";

/** The cells of one service. The keyboard's Next key moves down the list. */
const PriceTable = ({ cells, unit, onChangeText }) => {
  const { t } = useTranslation();
  const inputsRef = useRef([]);
  const registerInput = useCallback((index, input) => {
    inputsRef.current[index] = input;
  }, []);
  const focusNextInput = useCallback((index) => inputsRef.current[index + 1]?.focus(), []);

  const [defaultRow, ...garmentRows] = cells.map((cell, index) => (
    <PriceRow
      key={cell.garmentTypeId}
      cell={cell}
      index={index}
      unit={unit}
      placeholder={cell.text === "" ? cells[0].text : undefined}
      isLast={index === cells.length - 1}
      onChangeText={onChangeText}
      onSubmit={focusNextInput}
      onInputMount={registerInput}
    />
  ));

  return (
    <>
      <ListCard>{defaultRow}</ListCard>
      <Text variant="small" tone="secondary">
        {t("settings.prices.description")}
      </Text>
      {garmentRows.length > 0 && <ListCard>{garmentRows}</ListCard>}
    </>
  );
};

export default PriceTable;
