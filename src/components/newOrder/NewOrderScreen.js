import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { createEditorStore, OrderEditorContext } from "../../context/OrderEditorContext";
import { useToast } from "../../context/ToastContext";
import { useDraftAutosave, useNewOrderSetup } from "../../hooks/orderEditor";
import { useStoreSwitcher } from "../../hooks/session";
import { EMPTY_DRAFT } from "../../services/drafts/orderDraft";
import { QueryScreen } from "../shared";
import NewOrderFooter from "./NewOrderFooter";
import NewOrderStart from "./NewOrderStart";
import OrderEditor from "./OrderEditor";
import OrderNote from "./OrderNote";

const NewOrderEditor = ({ catalog, terms, storedDraft, request }) => {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { activeStore, stores } = useStoreSwitcher();
  const [editorStore] = useState(() =>
    createEditorStore({ draft: storedDraft ?? EMPTY_DRAFT, terms }),
  );
  useDraftAutosave(editorStore, showErrorToast);

  // A sync can change the tax rate while the order is open.
  useEffect(() => {
    editorStore.setState({ terms });
  }, [editorStore, terms]);

  return (
    <OrderEditorContext value={editorStore}>
      <OrderEditor
        title={t("newOrder.title")}
        subtitle={stores.length > 1 ? activeStore?.name : undefined}
        notice={<NewOrderStart {...request} />}
        catalog={catalog}
        footer={<NewOrderFooter />}
      >
        <OrderNote />
      </OrderEditor>
    </OrderEditorContext>
  );
};

const NewOrderScreen = ({ route }) => {
  const { t } = useTranslation();
  const setupQuery = useNewOrderSetup();

  return (
    <QueryScreen query={setupQuery} title={t("newOrder.title")} leading="close">
      {(setup) => <NewOrderEditor {...setup} request={route.params} />}
    </QueryScreen>
  );
};

export default NewOrderScreen;
