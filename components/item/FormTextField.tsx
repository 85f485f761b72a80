import { Controller, type Control } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import type { ItemFormValues } from "@/domain/schemas/itemForm";

interface FormTextFieldProps extends TextFieldProps {
  control: Control<ItemFormValues>;
  name: keyof ItemFormValues;
}

export function FormTextField({ control, name, ...props }: FormTextFieldProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          returnKeyType="done"
          {...props}
        />
      )}
    />
  );
}
