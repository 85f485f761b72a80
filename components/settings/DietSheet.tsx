import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { MenuRow } from "@/components/ui/MenuRow";
import { Sheet } from "@/components/ui/Sheet";
import { DIETS } from "@/domain/model";
import { usePreferences } from "@/hooks/settings/usePreferences";

import { DIET_LABELS } from "./restrictionLabels";

const DIET_DESCRIPTIONS: typeof DIET_LABELS = {
  none: "Anything in your pantry",
  vegetarian: "No meat or fish",
  vegan: "Nothing from animals",
  pescatarian: "Fish, but no meat",
};

export function DietSheet({ onClose }: { onClose(): void }) {
  const [preferences, updatePreferences] = usePreferences();
  return (
    <Sheet title="Diet" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <AppText color="textSecondary">
        Rescues and plans leave out food that doesn&apos;t fit. Your choice stays on this phone.
      </AppText>
      <View role="radiogroup" aria-label="Diet">
        {[null, ...DIETS].map((diet) => (
          <MenuRow
            key={diet}
            role="radio"
            aria-checked={diet === preferences.diet}
            icon={diet === preferences.diet ? "radio-button-on" : "radio-button-off"}
            label={DIET_LABELS[diet ?? "none"]}
            description={DIET_DESCRIPTIONS[diet ?? "none"]}
            onPress={() => updatePreferences(() => ({ diet }))}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        While you have a diet or anything to avoid, food that Crispling doesn&apos;t recognise is
        left out too, unless you choose to rescue it.
      </AppText>
    </Sheet>
  );
}
