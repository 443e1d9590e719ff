import TextField from "./TextField";

const AmountField = (fieldProps) => (
  <TextField prefix="₹" inputMode="decimal" maxLength={20} selectTextOnFocus {...fieldProps} />
);

export default AmountField;
