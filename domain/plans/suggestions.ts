import {
  findFoodMentions,
  findItemFood,
  hasRestrictions,
  isAllowedByPreferences,
  isKindOf,
} from "../foods";
import type { Kitchen, PlanDay, PurchaseSuggestion } from "../model";

/** Returns the purchase suggestions of `day` that the user's diet allows, best first. */
export function listAllowedSuggestions(day: PlanDay, kitchen: Kitchen): PurchaseSuggestion[] {
  const { suggestions = [] } = day;
  if (!hasRestrictions(kitchen.preferences)) return suggestions;
  return suggestions.filter(
    ({ dishTitle, foodNames }) =>
      foodNames.every((name) => isAllowedByPreferences({ name }, kitchen.preferences)) &&
      !namesAvoidedItem(dishTitle, kitchen),
  );
}

/** A title also names pantry food, which a diet set after planning may exclude. */
function namesAvoidedItem(title: string, { items, preferences }: Kitchen): boolean {
  return findFoodMentions(title)
    .filter((mention) => !isAllowedByPreferences(mention, preferences))
    .some((mention) =>
      items.some((item) => {
        const food = findItemFood(item);
        return food !== undefined && isKindOf(food, mention.id);
      }),
    );
}
