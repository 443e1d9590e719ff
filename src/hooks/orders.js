import { deliverGarments } from "../services/garments/deliverGarments";
import { moveGarments, stepGarmentBack } from "../services/garments/moveGarments";
import { cancelOrder } from "../services/orders/amendOrder";
import { getOrderDetail } from "../services/orders/getOrderDetail";
import { listOrders } from "../services/orders/listOrders";
import { listOrderHistory } from "../services/orders/orderHistory";
import { setOrderDueDate, setOrderNote, setOrderRack } from "../services/orders/updateOrder";
import { useServiceCall, useServiceMutation, useServicePages, useServiceQuery } from "./services";

export const useOrders = (input, options) => useServicePages("orders", listOrders, input, options);

export const useOrderDetail = (orderId) =>
  useServiceQuery("orderDetail", getOrderDetail, { orderId });

export const useOrderHistory = (input) => useServiceQuery("orderHistory", listOrderHistory, input);

/** Not a mutation, which would drop a tap on one garment while another's move is pending. */
export const useMoveGarments = () => useServiceCall(moveGarments);

export const useStepGarmentBack = () => useServiceMutation(stepGarmentBack);

export const useDeliverGarments = () => useServiceMutation(deliverGarments);

export const useCancelOrder = () => useServiceMutation(cancelOrder);

export const useSetOrderDueDate = () => useServiceMutation(setOrderDueDate);

export const useSetOrderNote = () => useServiceMutation(setOrderNote);

export const useSetOrderRack = () => useServiceMutation(setOrderRack);
