import { listOrders } from "../services/orders/listOrders";
import { useServicePages } from "./services";

export const useOrders = (input, options) => useServicePages("orders", listOrders, input, options);
