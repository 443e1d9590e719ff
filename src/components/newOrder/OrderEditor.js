import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { Screen } from "../shared";
import CustomerCard from "./CustomerCard";
import GarmentPicker from "./GarmentPicker";
import LineList from "./LineList";
import { ExpressChip } from "./TermChips";

const OpenSheet = () => {
  const sheet = useEditor((state) => state.sheet);
  const { closeSheet } = useEditorActions();

  return sheet && <sheet.component key={sheet.key} {...sheet.props} onClose={closeSheet} />;
};

/** The customer, garments and lines of an order. New order and Correct invoice both use it. */
const OrderEditor = ({ catalog, notice, areLinesFirst, children, ...screenProps }) => (
  <Screen leading="close" right={<ExpressChip />} {...screenProps}>
    <CustomerCard />
    {notice}
    {areLinesFirst && <LineList />}
    <GarmentPicker catalog={catalog} />
    {!areLinesFirst && <LineList />}
    {children}
    <OpenSheet />
  </Screen>
);

export default OrderEditor;
