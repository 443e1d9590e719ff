import { useTranslation } from "react-i18next";

import { getStateTaxName, isInterState } from "../../services/tax/gst";
import { Banner } from "../shared";

/** The props are the result of `findBuyerChange`. */
const BuyerChangeNotice = ({ correctedInvoice, hasGstinChanged, hasTaxSplitChanged }) => {
  const { t } = useTranslation();
  const { buyerGstin: gstin, sellerGstin } = correctedInvoice;
  const taxKey = isInterState(correctedInvoice) ? "toInterState" : "toIntraState";
  const sentences = [
    t("newOrder.correction.buyer.details"),
    hasGstinChanged && t(`newOrder.correction.buyer.${gstin ? "gstin" : "noGstin"}`, { gstin }),
    hasTaxSplitChanged &&
      t(`newOrder.correction.buyer.${taxKey}`, { stateTaxName: getStateTaxName(sellerGstin) }),
  ];

  return (
    <Banner
      tone={hasGstinChanged ? "warning" : "sky"}
      icon="account-edit-outline"
      message={sentences.filter(Boolean).join(" ")}
    />
  );
};

export default BuyerChangeNotice;
