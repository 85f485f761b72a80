import type { ReactNode } from "react";

import { Heading } from "@/components/ui/Heading";
import { Sheet } from "@/components/ui/Sheet";
import type { ItemSummary, Preparation } from "@/domain/model";

import { IngredientRow } from "./IngredientRow";
import { SafetyNotes } from "./SafetyNotes";
import { StepList } from "./StepList";

interface PreparationSheetProps {
  title: string;
  preparation: Preparation;
  /** Summaries that `preparation` does not refer to are ignored. */
  ingredients: readonly ItemSummary[];
  onClose(): void;
  footer?: ReactNode;
  /** Shown above the ingredients. */
  children?: ReactNode;
}

/** A dish to read: ingredients, then steps. */
export function PreparationSheet({
  title,
  preparation,
  ingredients,
  onClose,
  footer,
  children,
}: PreparationSheetProps) {
  const { itemIds, keptIds, steps, safetyNotes } = preparation;
  const usedIngredients = [...itemIds, ...keptIds].flatMap(
    (id) => ingredients.find((ingredient) => ingredient.id === id) ?? [],
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <Heading>Ingredients</Heading>
      {usedIngredients.map((ingredient) => (
        <IngredientRow
          key={ingredient.id}
          ingredient={ingredient}
          isKept={keptIds.includes(ingredient.id)}
        />
      ))}
      <Heading>Steps</Heading>
      <StepList steps={steps} />
      <SafetyNotes notes={safetyNotes} />
    </Sheet>
  );
}
