import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useColors } from "@/context/ColorsContext";
import type { DatePickerProps } from "@/services/services";
import { radii, spacing } from "@/styles/metrics";
import { textVariants } from "@/styles/typography";

export function BrowserDatePicker({
  title,
  initialDate,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  const [isValid, setIsValid] = useState(true);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Set date" disabled={!isValid} onPress={() => onConfirm(date)} />}
    >
      <input
        type="date"
        required
        aria-label="Date"
        value={date}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => {
          setDate(target.value);
          setIsValid(target.validity.valid);
        }}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.card,
          background: colors.surface,
          color: colors.text,
          colorScheme: "light dark",
          fontFamily: textVariants.body.fontFamily,
          fontSize: textVariants.body.fontSize,
        }}
      />
    </Sheet>
  );
}
