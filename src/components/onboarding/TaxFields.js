import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DEFAULT_GST_RATE_BASIS_POINTS } from "../../services/tax/gst";
import { formatPercentForInput, parsePercent } from "../../utils/decimal";
import { normalizeGstin } from "../../utils/gstin";
import { FormNumberField, FormTextField } from "../shared";

const DEFAULT_GST_RATE = formatPercentForInput(DEFAULT_GST_RATE_BASIS_POINTS);

/** The `gstin` and `taxRate` fields. The rate follows the GSTIN until the owner edits it. */
const TaxFields = ({ form }) => {
  const { t } = useTranslation();
  const { control } = form;
  const [gstin, taxRate] = useWatch({ control, name: ["gstin", "taxRate"] });
  const [isRateEdited, setIsRateEdited] = useState(taxRate !== "0");
  const isTaxUnregistered = normalizeGstin(gstin) === "" && parsePercent(taxRate).value > 0;

  const suggestRate = ({ target }) => {
    if (!isRateEdited)
      form.setValue("taxRate", normalizeGstin(target.value) ? DEFAULT_GST_RATE : "0");
  };

  return (
    <>
      <FormTextField
        control={control}
        name="gstin"
        label={t("onboarding.business.gstin")}
        placeholder={t("common.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
        rules={{ onChange: suggestRate }}
      />
      <FormNumberField
        control={control}
        name="taxRate"
        label={t("onboarding.business.taxRate")}
        hint={isTaxUnregistered ? t("onboarding.business.unregisteredTax") : undefined}
        parse={parsePercent}
        suffix="%"
        rules={{ onChange: () => setIsRateEdited(true) }}
      />
    </>
  );
};

export default TaxFields;
