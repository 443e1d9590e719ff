import { useEditor } from "../../context/OrderEditorContext";
import { useCustomer } from "../../hooks/customers";

/** Returns the query for the draft's customer. It has no data until one is chosen. */
export const useDraftCustomer = () => useCustomer(useEditor(({ draft }) => draft.customerId));
