import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../../services/validation";
import { FormAmountField, FormNumberField, FormSwitchRow, FormTextField, Row } from "../shared";
import { parseCount, parsePositiveWeight } from "./lineForm";

const LineFields = ({ control, line }) => {
  const { t } = useTranslation();
  const isWeighed = line.unit === "kg";
  const isNew = line.quantityThousandths === 0;
  const isUnlisted = line.garmentTypeId === null && (!isWeighed || line.garmentName !== null);

  return (
    <>
      {isUnlisted && (
        <FormTextField
          control={control}
          name="garmentName"
          label={t("newOrder.line.garmentName")}
          isRequired
          autoFocus={line.garmentName === null}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      <Row align="flex-start">
        <FormNumberField
          control={control}
          name="quantity"
          label={t(isWeighed ? "newOrder.line.weight" : "newOrder.line.quantity")}
          parse={isWeighed ? parsePositiveWeight : parseCount}
          inputMode={isWeighed ? "decimal" : "numeric"}
          suffix={isWeighed && t("newOrder.line.kg")}
          autoFocus={isNew && isWeighed}
          style={styles.half}
        />
        <FormAmountField
          control={control}
          name="price"
          label={t(isWeighed ? "newOrder.line.pricePerKg" : "newOrder.line.priceEach")}
          hint={
            !isUnlisted && t("newOrder.line.listPrice", { listPricePaise: line.listPricePaise })
          }
          style={styles.half}
        />
      </Row>
      {isWeighed && (
        <>
          <FormNumberField
            control={control}
            name="pieceCount"
            label={t("newOrder.line.pieceCount")}
            placeholder={t("common.optional")}
            parse={parseCount}
            inputMode="numeric"
            isRequired={false}
            rules={{
              validate: (text, values) =>
                !values.hasTagPerPiece ||
                text.trim() !== "" ||
                t("newOrder.line.pieceCountRequired"),
            }}
          />
          <FormSwitchRow
            control={control}
            name="hasTagPerPiece"
            label={t("newOrder.line.tagPerPiece")}
            description={t("newOrder.line.tagPerPieceHint")}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t("newOrder.line.note")}
        placeholder={t("newOrder.line.notePlaceholder")}
        maxLength={MAX_NOTE_LENGTH}
      />
    </>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1 },
});

export default LineFields;
