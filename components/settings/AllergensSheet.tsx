import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { ALLERGENS, type Allergen } from "@/domain/model";
import { setAllergenAvoided } from "@/domain/restrictions";
import { usePreferences } from "@/hooks/settings/usePreferences";

import { LabelWarning } from "./LabelWarning";
import { ALLERGEN_LABELS } from "./restrictionLabels";

export function AllergensSheet({ onClose }: { onClose(): void }) {
  const [preferences, updatePreferences] = usePreferences();
  const isAvoided = (allergen: Allergen) => preferences.avoidedAllergens.includes(allergen);

  function toggleAllergen(allergen: Allergen) {
    void updatePreferences(({ avoidedAllergens }) => ({
      avoidedAllergens: setAllergenAvoided(avoidedAllergens, allergen, !isAvoided(allergen)),
    }));
  }

  return (
    <Sheet title="Allergens" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <LabelWarning />
      <AppText color="textSecondary">Leave out foods that usually contain:</AppText>
      <Row isWrapping>
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            role="checkbox"
            label={ALLERGEN_LABELS[allergen]}
            icon={isAvoided(allergen) ? "checkmark-circle" : "ellipse-outline"}
            isSelected={isAvoided(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
