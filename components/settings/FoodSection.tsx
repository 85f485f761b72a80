import { useState } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { formatList } from "@/domain/text";

import { AllergensSheet } from "./AllergensSheet";
import { AvoidedFoodsSheet } from "./AvoidedFoodsSheet";
import { DietSheet } from "./DietSheet";
import { LinkRow } from "./LinkRow";
import { ALLERGEN_LABELS, DIET_LABELS } from "./restrictionLabels";
import { SettingsSection } from "./SettingsSection";

const MAX_SUMMARY_NAMES = 3;

export function FoodSection() {
  const { diet, avoidedAllergens, avoidedFoods } = useKitchen((kitchen) => kitchen.preferences);
  const [openSheet, setOpenSheet] = useState<"diet" | "allergens" | "foods" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsSection title="What you eat">
        <LinkRow
          icon="restaurant"
          label="Diet"
          value={DIET_LABELS[diet ?? "none"]}
          onPress={() => setOpenSheet("diet")}
        />
        <LinkRow
          icon="medkit"
          label="Allergens"
          value={summarizeNames(avoidedAllergens.map((allergen) => ALLERGEN_LABELS[allergen]))}
          onPress={() => setOpenSheet("allergens")}
        />
        <LinkRow
          icon="ban"
          label="Foods to avoid"
          value={summarizeNames(avoidedFoods)}
          onPress={() => setOpenSheet("foods")}
        />
      </SettingsSection>
      {openSheet === "diet" && <DietSheet onClose={closeSheet} />}
      {openSheet === "allergens" && <AllergensSheet onClose={closeSheet} />}
      {openSheet === "foods" && <AvoidedFoodsSheet onClose={closeSheet} />}
    </>
  );
}

function summarizeNames(names: readonly string[]): string {
  if (names.length === 0) return "None";
  if (names.length <= MAX_SUMMARY_NAMES) return names.join(", ");
  const shownNames = names.slice(0, MAX_SUMMARY_NAMES - 1);
  return formatList([...shownNames, `${names.length - shownNames.length} more`]);
}
