import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { getItemEmoji, suggestFoods } from "@/domain/foods";
import type { ItemForm } from "@/hooks/pantry/useItemForm";
import { sizes, spacing } from "@/styles/metrics";

import { FormTextField } from "./FormTextField";

const SUGGESTION_COUNT = 5;
const COMMON_FOOD_NAMES = ["Milk", "Eggs", "Bread", "Bananas", "Leftovers"];

export function NameField({ form, isNewItem }: { form: ItemForm; isNewItem: boolean }) {
  const query = useWatch({ control: form.control, name: "name" }).trim();
  const suggestedNames =
    query === ""
      ? COMMON_FOOD_NAMES
      : suggestFoods(query, SUGGESTION_COUNT).map(({ name }) => name);

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={isNewItem}
        autoComplete="off"
        onChangeText={form.setName}
      />
      {isNewItem && suggestedNames.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.suggestions}
        >
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              label={name}
              emoji={getItemEmoji({ name, category: "other" })}
              isSelected={name === query}
              onPress={() => form.setName(name)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  suggestions: { gap: spacing.sm, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
});
