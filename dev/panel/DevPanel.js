import { Button, Screen, SectionTitle } from "../../src/components/shared";
import { requestDamage, requestReset } from "../devData";
import DriveSection from "../standIns/drive/PanelSection";
import PrintingSection from "../standIns/printing/PanelSection";
import TestLoginList from "./TestLoginList";

const DevPanel = ({ adapters }) => (
  <Screen isTab leading="none" title="Dev panel" subtitle="Not part of the released app">
    <TestLoginList />
    <DriveSection adapters={adapters} />
    <SectionTitle title="Printing and sharing" />
    <PrintingSection adapters={adapters} />
    <SectionTitle title="Data" />
    <Button
      variant="secondary"
      size="small"
      label="Damage this phone's database"
      onPress={() => requestDamage(adapters)}
    />
    <Button
      variant="danger"
      size="small"
      label="Delete all data"
      onPress={() => requestReset(adapters.host)}
    />
  </Screen>
);

export default DevPanel;
