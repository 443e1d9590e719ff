import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createEditorStore, OrderEditorContext } from "../../context/OrderEditorContext";
import { useCorrectionSetup } from "../../hooks/orderEditor";
import { QueryScreen } from "../shared";
import CorrectionFooter from "./CorrectionFooter";
import OrderEditor from "./OrderEditor";

const CorrectionEditor = ({ catalog, order, draft, terms }) => {
  const { t } = useTranslation();
  const [editorStore] = useState(() => createEditorStore({ draft, terms, isCorrection: true }));

  return (
    <OrderEditorContext value={editorStore}>
      <OrderEditor
        title={t("newOrder.correction.title")}
        subtitle={order.invoiceNo}
        catalog={catalog}
        areLinesFirst
        footer={<CorrectionFooter order={order} />}
      />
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
