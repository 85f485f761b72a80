import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { CATEGORY_LABELS, LOCATION_LABELS } from "@/domain/labels";
import { CATEGORIES, LOCATIONS } from "@/domain/model";
import type { ItemForm } from "@/hooks/pantry/useItemForm";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { spacing } from "@/styles/metrics";

import { DaysLeftField } from "./DaysLeftField";
import { FormTextField } from "./FormTextField";
import { NameField } from "./NameField";

export function ItemFormFields({ form, isNewItem }: { form: ItemForm; isNewItem: boolean }) {
  const { control } = form;
  const hasLargeText = useHasLargeText();
  const category = useController({ control, name: "category" }).field.value;
  const location = useController({ control, name: "location" }).field.value;

  return (
    <>
      <NameField form={form} isNewItem={isNewItem} />
      <DaysLeftField form={form} />
      <View style={[styles.pair, !hasLargeText && styles.columns]}>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          placeholder="1 bag"
          style={!hasLargeText && styles.column}
        />
        <FormTextField
          control={control}
          name="estValue"
          label={`Value (${form.currency})`}
          placeholder="0"
          inputMode="decimal"
          style={!hasLargeText && styles.column}
        />
      </View>
      <View style={styles.group}>
        <AppText variant="captionBold" color="textSecondary">
          Location
        </AppText>
        <ChipGroup
          label="Location"
          values={LOCATIONS}
          labels={LOCATION_LABELS}
          selectedValue={location}
          isStretched
          onSelect={form.setLocation}
        />
      </View>
      <View style={styles.group}>
        <AppText variant="captionBold" color="textSecondary">
          Category
        </AppText>
        <ChipGroup
          label="Category"
          values={CATEGORIES}
          labels={CATEGORY_LABELS}
          selectedValue={category}
          onSelect={form.setCategory}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  columns: { flexDirection: "row" },
  column: { flex: 1 },
  group: { gap: spacing.xs },
});
