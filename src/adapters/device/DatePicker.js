import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { Button, Sheet } from "../../components/shared";
import { colors } from "../../styles/theme";

// The pickers work in the phone's time zone, so both conversions use it and keep the calendar day.
const convertToPickerDate = (date) => (date ? dayjs(date).toDate() : undefined);
const convertFromPickerDate = (pickerDate) => dayjs(pickerDate).format("YYYY-MM-DD");

const createPickerProps = ({ date, minimumDate, maximumDate, onSelect }) => ({
  mode: "date",
  value: convertToPickerDate(date),
  minimumDate: convertToPickerDate(minimumDate),
  maximumDate: convertToPickerDate(maximumDate),
  onValueChange: (event, pickerDate) => onSelect(convertFromPickerDate(pickerDate)),
});

const AndroidDatePicker = (props) => {
  // The library's component would reset the dialog's selection each time its parent renders.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...createPickerProps(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss("date");
    };
  }, []);
  return null;
};

const IosDatePicker = ({ date: initialDate, onSelect, onDismiss, ...limits }) => {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={t("common.date")}
      onClose={onDismiss}
      footer={<Button label={t("common.done")} onPress={() => onSelect(date)} />}
    >
      <DateTimePicker
        {...createPickerProps({ ...limits, date, onSelect: setDate })}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        style={styles.calendar}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
});

export default Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
