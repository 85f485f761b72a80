import { yupResolver } from "@hookform/resolvers/yup";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { shallow } from "zustand/shallow";

import { useKitchen } from "@/context/KitchenContext";
import { toLocalDate } from "@/domain/dates";
import { findFood, getShelfDays, getUsualLocation } from "@/domain/foods";
import type { Category, ItemFields, Location } from "@/domain/model";
import {
  createItemFormSchema,
  toFormValues,
  toItemFields,
  type ItemFormValues,
} from "@/domain/schemas/itemForm";

const EMPTY_VALUES: ItemFormValues = {
  name: "",
  quantity: "",
  category: "other",
  location: "fridge",
  dateSource: "user",
  daysLeft: "3",
  estValue: "",
};

type AutofilledField = "category" | "location" | "daysLeft";

export type ItemForm = ReturnType<typeof useItemForm>;

/**
 * State of the item form. For a new item (no `initialFields`), the catalogue fills in the
 * category, location and days from the name, until the user sets each of them.
 */
export function useItemForm(
  initialFields: ItemFields | undefined,
  initialLocation: Location | undefined,
) {
  const currency = useKitchen((kitchen) => kitchen.device.currency);
  // Days count from the date on which the form opened, so midnight cannot move the expiry date.
  const [baseDate] = useState(() => toLocalDate(new Date()));
  const [defaultValues] = useState(() =>
    initialFields
      ? toFormValues(initialFields, baseDate)
      : { ...EMPTY_VALUES, location: initialLocation ?? EMPTY_VALUES.location },
  );
  // `formState` is not read: that would render every field whenever one of them changes.
  const { control, getFieldState, getValues, setValue, handleSubmit } = useForm<ItemFormValues>({
    resolver: yupResolver(createItemFormSchema(currency)),
    defaultValues,
  });
  const userSetFields = useRef(new Set<AutofilledField>(initialLocation ? ["location"] : []));

  /** A field that shows an error is validated again as it changes. */
  function setText(name: "name" | "daysLeft", text: string) {
    setValue(name, text, { shouldValidate: getFieldState(name).invalid });
  }

  function autofillFields() {
    if (initialFields) return;
    const food = findFood(getValues("name"));
    if (!userSetFields.current.has("category"))
      setValue("category", food?.category ?? EMPTY_VALUES.category);
    if (!userSetFields.current.has("location"))
      setValue("location", food ? getUsualLocation(food) : EMPTY_VALUES.location);
    if (!userSetFields.current.has("daysLeft")) {
      setValue(
        "daysLeft",
        food ? String(getShelfDays(food, getValues("location"))) : EMPTY_VALUES.daysLeft,
      );
      setValue("dateSource", food ? "catalogue" : "user");
    }
  }

  return {
    control,
    baseDate,
    currency,
    hasChanges: () => !shallow(getValues(), defaultValues),
    setName(name: string) {
      setText("name", name);
      autofillFields();
    },
    setCategory(category: Category) {
      userSetFields.current.add("category");
      setValue("category", category);
    },
    setLocation(location: Location) {
      userSetFields.current.add("location");
      setValue("location", location);
      autofillFields();
    },
    setDaysLeft(text: string) {
      userSetFields.current.add("daysLeft");
      setText("daysLeft", text);
      setValue("dateSource", "user");
    },
    submitForm(onValid: (fields: ItemFields) => Promise<void>) {
      return handleSubmit((values) => onValid(toItemFields(values, baseDate, currency)))();
    },
  };
}
