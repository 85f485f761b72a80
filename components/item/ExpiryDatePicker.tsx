import { useServices } from "@/context/ServicesContext";
import { addDaysToDate, type LocalDate } from "@/domain/dates";
import { MAX_DAYS_LEFT, MIN_DAYS_LEFT } from "@/domain/limits";

interface ExpiryDatePickerProps {
  expiresOn: LocalDate;
  today: LocalDate;
  onPick(date: LocalDate): void;
  onClose(): void;
}

export function ExpiryDatePicker({ expiresOn, today, onPick, onClose }: ExpiryDatePickerProps) {
  const { DatePicker } = useServices();
  return (
    <DatePicker
      title="Date on the pack"
      initialDate={expiresOn}
      minDate={addDaysToDate(today, MIN_DAYS_LEFT)}
      maxDate={addDaysToDate(today, MAX_DAYS_LEFT)}
      onConfirm={(date) => {
        onClose();
        onPick(date);
      }}
      onCancel={onClose}
    />
  );
}
