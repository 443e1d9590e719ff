import CancelOrderDialog from "./CancelOrderDialog";
import DeliverDialog from "./DeliverDialog";
import DueDateDialog from "./DueDateDialog";
import GarmentSheet from "./GarmentSheet";
import HistorySheet from "./HistorySheet";
import NoteSheet from "./NoteSheet";
import OrderMenu from "./OrderMenu";
import PartDeliverySheet from "./PartDeliverySheet";
import PaymentsSheet from "./PaymentsSheet";
import RackSheet from "./RackSheet";
import RefundSheet from "./RefundSheet";
import StepBackDialog from "./StepBackDialog";
import VoidPaymentDialog from "./VoidPaymentDialog";
import WriteOffDialog from "./WriteOffDialog";

/** Each receives `order`, `onClose`, `onOpenDialog(name, props)`, `onDeliver` and its own props. */
export const ORDER_DIALOGS = {
  cancel: CancelOrderDialog,
  deliver: DeliverDialog,
  dueDate: DueDateDialog,
  garment: GarmentSheet,
  history: HistorySheet,
  menu: OrderMenu,
  note: NoteSheet,
  partDelivery: PartDeliverySheet,
  payments: PaymentsSheet,
  rack: RackSheet,
  refund: RefundSheet,
  stepBack: StepBackDialog,
  voidPayment: VoidPaymentDialog,
  writeOff: WriteOffDialog,
};
