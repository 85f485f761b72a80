/** Expands a compact data row into a Food. */
import { isFreezerRefusal } from "./data/freezerRefusals";
import type { FoodGroup, FoodRow } from "./data/types";
import type { Food } from "./types";
import { foldText } from "./words";

function parseVarieties(names: string): string[][] {
  if (!names.includes(";")) return [];
  const varietyList = names.slice(names.indexOf(":") + 1).trim();
  return varietyList.split("; ").map((synonyms) => synonyms.split(", "));
}

export function createFood([names, rowTraits]: FoodRow, defaults: FoodGroup["defaults"]): Food {
  const [name = "", ...aliases] = names.split(/[,;:] /);
  const { days: sourcedDays, ...traits } = { ...defaults, ...rowTraits };
  const days = { ...sourcedDays, ...sourcedDays?.own };
  // There is no freezer location, so frozen food in the fridge is in its freezer compartment.
  const fridge = traits.form === "frozen" ? days.frozen : (days.fridge ?? days.room);
  return {
    id: foldText(name).replace(/ /g, "-"),
    name,
    aliases,
    varieties: parseVarieties(names),
    form: "fresh",
    diet: "vegan",
    allergens: [],
    familyIds: [],
    ingredientIds: [],
    isGeneric: false,
    hasUnknownIngredients: false,
    shelfDays: days.room ? { fridge, pantry: days.room, counter: days.room } : { fridge },
    openedDays: days.opened,
    frozenDays: isFreezerRefusal(traits.freezing) ? undefined : days.frozen,
    usdaId: days.usdaId,
    ...traits,
  };
}
