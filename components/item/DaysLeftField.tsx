import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { addDaysToDate, countDaysBetween, formatLocalDate } from "@/domain/dates";
import { parseDaysLeft } from "@/domain/numberInput";
import type { ItemForm } from "@/hooks/pantry/useItemForm";

import { ExpiryDatePicker } from "./ExpiryDatePicker";
import { FormTextField } from "./FormTextField";

/** The keypads that have a minus sign. */
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function DaysLeftField({ form }: { form: ItemForm }) {
  const { control, baseDate, setDaysLeft } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const daysLeft = parseDaysLeft(useWatch({ control, name: "daysLeft" })).value ?? 0;
  const expiresOn = addDaysToDate(baseDate, daysLeft);
  const dateLabel = formatLocalDate(expiresOn, { day: "numeric", month: "short" });

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <FormTextField
      control={control}
      name="daysLeft"
      label="Days left"
      keyboardType={KEYBOARD_TYPE}
      selectTextOnFocus
      onChangeText={setDaysLeft}
    >
      <IconButton
        icon="remove"
        label="One day less"
        fill="primaryMuted"
        onPress={() => setDaysLeft(String(daysLeft - 1))}
      />
      <IconButton
        icon="add"
        label="One day more"
        fill="primaryMuted"
        onPress={() => setDaysLeft(String(daysLeft + 1))}
      />
      <Button
        label={dateLabel}
        aria-label={`${dateLabel}, pick a date`}
        variant="text"
        icon="calendar-outline"
        onPress={openPicker}
        style={styles.date}
      />
      {isPickerOpen && (
        <ExpiryDatePicker
          expiresOn={expiresOn}
          today={baseDate}
          onPick={(date) => setDaysLeft(String(countDaysBetween(baseDate, date)))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormTextField>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1 } });
