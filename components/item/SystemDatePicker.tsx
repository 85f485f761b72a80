import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useColors } from "@/context/ColorsContext";
import { parseLocalDate, toLocalDate } from "@/domain/dates";
import type { DatePickerProps } from "@/services/services";

export function SystemDatePicker(props: DatePickerProps) {
  return Platform.OS === "android" ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

/** Uses the imperative API, because the library's component reopens the dialog on each render. */
function AndroidDatePicker({
  initialDate,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseLocalDate(initialDate),
      minimumDate: parseLocalDate(minDate),
      maximumDate: parseLocalDate(maxDate),
      onValueChange: (_event, date) => onConfirm(toLocalDate(date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

function IosDatePicker({
  title,
  initialDate,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const colors = useColors();
  const [value, setValue] = useState(() => parseLocalDate(initialDate));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Set date" onPress={() => onConfirm(toLocalDate(value))} />}
    >
      <DateTimePicker
        display="inline"
        value={value}
        minimumDate={parseLocalDate(minDate)}
        maximumDate={parseLocalDate(maxDate)}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
