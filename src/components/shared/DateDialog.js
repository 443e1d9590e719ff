import { useAdapters } from "../../context/AdaptersContext";
import { useToday } from "../../hooks/services";

/** The platform's date picker. Render it only while it is open. */
const DateDialog = ({ value, minimumDate, maximumDate, onChange, onClose }) => {
  const { DatePicker } = useAdapters();
  const today = useToday();

  const confirmDate = (date) => {
    onClose();
    onChange(date);
  };

  return (
    <DatePicker
      date={value || today}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onSelect={confirmDate}
      onDismiss={onClose}
    />
  );
};

export default DateDialog;
