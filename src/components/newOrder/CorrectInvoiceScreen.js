import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createEditorStore, OrderEditorContext } from "../../context/OrderEditorContext";
import { useCorrectionSetup } from "../../hooks/orderEditor";
import { findBuyerChange } from "../../services/orders/invoiceBuyer";
import { QueryScreen } from "../shared";
import BuyerChangeNotice from "./BuyerChangeNotice";
import CorrectionFooter from "./CorrectionFooter";
import OrderEditor from "./OrderEditor";
import { useDraftCustomer } from "./useDraftCustomer";

const CorrectionForm = ({ catalog, order, invoice }) => {
  const { t } = useTranslation();
  const customer = useDraftCustomer().data;
  const buyerChange = customer ? findBuyerChange(invoice, customer) : null;

  return (
    <OrderEditor
      title={t("newOrder.correction.title")}
      subtitle={order.invoiceNo}
      notice={buyerChange && <BuyerChangeNotice {...buyerChange} />}
      catalog={catalog}
      areLinesFirst
      footer={<CorrectionFooter order={order} buyerChange={buyerChange} />}
    />
  );
};

const CorrectionEditor = ({ draft, terms, ...formProps }) => {
  const [editorStore] = useState(() => createEditorStore({ draft, terms, isCorrection: true }));

  return (
    <OrderEditorContext value={editorStore}>
      <CorrectionForm {...formProps} />
    </OrderEditorContext>
  );
};

const CorrectInvoiceScreen = ({ route }) => {
  const { t } = useTranslation();
  const setupQuery = useCorrectionSetup(route.params.orderId);

  return (
    <QueryScreen query={setupQuery} title={t("newOrder.correction.title")} leading="close">
      {(setup) => <CorrectionEditor {...setup} />}
    </QueryScreen>
  );
};

export default CorrectInvoiceScreen;
