import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { MAX_SERVINGS } from "@/domain/limits";
import { formatHousehold } from "@/domain/plans/descriptions";

import { layout } from "./layout";

interface HouseholdStepperProps {
  servings: number;
  onChange(servings: number): void;
}

export function HouseholdStepper({ servings, onChange }: HouseholdStepperProps) {
  return (
    <Row>
      <IconButton
        icon="remove"
        label="Fewer people"
        fill="primaryMuted"
        disabled={servings <= 1}
        onPress={() => onChange(servings - 1)}
      />
      <AppText aria-live="polite" variant="figure" color="heading" isCentered style={layout.fill}>
        {formatHousehold(servings)}
      </AppText>
      <IconButton
        icon="add"
        label="More people"
        fill="primaryMuted"
        disabled={servings >= MAX_SERVINGS}
        onPress={() => onChange(servings + 1)}
      />
    </Row>
  );
}
