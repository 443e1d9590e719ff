import { useEffect } from "react";

import { getCatalog } from "../services/catalog/getCatalog";
import { getCorrectionSetup, getNewOrderSetup, getRepeatDraft } from "../services/drafts/openDraft";
import { saveOrderDraft } from "../services/drafts/storedDraft";
import { correctInvoice } from "../services/orders/amendOrder";
import { createOrder } from "../services/orders/createOrder";
import { useServiceCall, useServiceMutation, useServiceQuery } from "./services";

// One query for both, so that the editor's first render already has its tiles.
const addCatalog = (getSetup) => async (context, input) => ({
  ...(await getSetup(context, input)),
  catalog: await getCatalog(context),
});

export const useNewOrderSetup = () =>
  useServiceQuery("newOrderSetup", addCatalog(getNewOrderSetup));

export const useCorrectionSetup = (orderId) =>
  useServiceQuery("correctionSetup", addCatalog(getCorrectionSetup), { orderId });

export const useGetRepeatDraft = () => useServiceCall(getRepeatDraft);

export const useCreateOrder = () => useServiceMutation(createOrder);

export const useCorrectInvoice = () => useServiceMutation(correctInvoice);

/** Stores the editor's draft after each change, so that it survives the app being killed. */
export const useDraftAutosave = (editorStore, onError) => {
  const saveDraft = useServiceCall(saveOrderDraft);

  useEffect(
    () =>
      editorStore.subscribe(({ draft }, previous) => {
        if (draft !== previous.draft) saveDraft({ draft }).catch(onError);
      }),
    [editorStore, saveDraft, onError],
  );
};
