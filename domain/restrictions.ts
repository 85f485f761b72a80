/** Edits the user's diet, allergens and avoided foods. `foods/preferences.ts` applies them. */
import { MAX_NAME_LENGTH } from "./limits";
import { ALLERGENS, type Allergen } from "./model";
import { normalizeForSearch } from "./text";

export const MAX_AVOIDED_FOODS = 50;

/** Returns the allergens in the order of `ALLERGENS`. */
export function setAllergenAvoided(
  avoidedAllergens: readonly Allergen[],
  allergen: Allergen,
  isAvoided: boolean,
): Allergen[] {
  return ALLERGENS.filter((other) =>
    other === allergen ? isAvoided : avoidedAllergens.includes(other),
  );
}

/** Appends each name in the typed list `text`, unless it is there already in any case or accent. */
export function addAvoidedFoods(avoidedFoods: readonly string[], text: string): string[] {
  const typedNames = text.split(/[,;\n]/).map((name) => name.replace(/\s+/g, " ").trim());
  const namesByKey = new Map<string, string>();
  for (const name of [...avoidedFoods, ...typedNames]) {
    const key = normalizeForSearch(name);
    if (key !== "" && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

/** Returns the message for the first limit that `avoidedFoods` exceeds. */
export function getAvoidedFoodsError(avoidedFoods: readonly string[]): string | undefined {
  if (avoidedFoods.some((name) => name.length > MAX_NAME_LENGTH)) {
    return `Keep each food to ${MAX_NAME_LENGTH} characters, with commas between foods.`;
  }
  if (avoidedFoods.length > MAX_AVOIDED_FOODS) {
    return `You can avoid up to ${MAX_AVOIDED_FOODS} foods. Remove some first.`;
  }
  return undefined;
}
