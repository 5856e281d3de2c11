import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { useColors } from "../../ui/theme";
import type { DatePicker, DatePickerProps } from "../system";
import { fromPickerDate, toPickerDate } from "./picker-value";

/** The library's own component would undo the user's choice at each render. */
function AndroidDialog({
  mode,
  value,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: getCalendars()[0].uses24hourClock ?? true,
      onValueChange: (_, date) => pick(fromPickerDate(mode, date)),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);
  return null;
}

/**
 * iOS has a picker but no dialog for it. This sheet is rendered where it is
 * asked for, because iOS shows a second modal only from inside the first.
 */
function IosSheet({
  mode,
  value,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  return (
    <Sheet
      title={`Choose a ${mode}`}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          onPress={() => onPick(fromPickerDate(mode, date))}
        />
      }
    >
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={date}
        accentColor={colors.action}
        style={styles.picker}
        onValueChange={(_, next) => setDate(next)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });

export const ExpoDatePicker: DatePicker =
  Platform.OS === "ios" ? IosSheet : AndroidDialog;
