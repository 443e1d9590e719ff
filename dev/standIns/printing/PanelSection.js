const PanelSection = () => null;

export default PanelSection;
