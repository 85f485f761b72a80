import type { Food } from "@/domain/foods";
import { isCountable } from "../profiles";
import { getCookbookFood, getSlotPurchase } from "../slots";
import type { Assignment, Dish, Ingredient, Slot } from "../types";
import { UNLISTED_FOODS } from "../unlistedFoods";
import {
  capitalizeText,
  getLabel,
  getLastWord,
  listLabels,
  shortenLabel,
  toPlural,
  toSingular,
} from "./names";
import { formatList, replacePlaceholders, resolveSections, type Placeholder } from "./template";

interface TitleFill {
  slot: Slot;
  ingredient: Pick<Ingredient, "food" | "label">;
}

const MAX_FOODS_PER_PLACEHOLDER = 2;

/** By default a name qualifies a noun ("mushroom soup"); "name" and "label" stand by themselves. */
function getTitleName(food: Food, label: string, style: Placeholder["style"]): string {
  if (style === "label") return label;
  const shortName = shortenLabel(label);
  if (style !== "name") return toSingular(shortName);
  // Avocado is a mass noun in a title: "toast with avocado".
  if (food.role === "avocado") return toSingular(shortName);
  const takesPlural = food.category === "produce" && food.name.endsWith("s") && isCountable(food);
  return takesPlural ? toPlural(shortName) : shortName;
}

/** Names the foods of the placeholder's first slots. The first of `fills` is never left out. */
function renderNames({ slotKeys, style }: Placeholder, fills: readonly TitleFill[]): string {
  const candidates = slotKeys.flatMap((key) =>
    fills
      .filter(({ slot }) => slot.key === key)
      .sort((a, b) => Number(a.ingredient.food.isGeneric) - Number(b.ingredient.food.isGeneric)),
  );
  const namedFills = [
    ...candidates.filter((fill) => fill === fills[0]),
    ...candidates.filter((fill) => fill !== fills[0]),
  ].slice(0, MAX_FOODS_PER_PLACEHOLDER);
  const names = candidates
    .filter((fill) => namedFills.includes(fill))
    .map(({ ingredient }) => getTitleName(ingredient.food, ingredient.label, style));
  // Avoids "tomato and cherry tomato".
  const namesByLastWord = new Map(names.map((name) => [getLastWord(name), name]));
  return formatList([...namesByLastWord.values()]);
}

export function renderTitle(dish: Dish, fills: readonly TitleFill[]): string {
  const template = resolveSections(dish.title, ({ slotKeys }) =>
    fills.some(({ slot }) => slotKeys.includes(slot.key)),
  );
  return capitalizeText(
    replacePlaceholders(template, (placeholder) => renderNames(placeholder, fills)),
  );
}

/** Returns the title that `dish` would have once its empty required slots were bought for. */
export function renderSuggestionTitle(dish: Dish, assignment: Assignment): string {
  const purchases = dish.slots
    .filter((slot) => slot.min > 0 && !assignment.some((fill) => fill.slot === slot))
    .map((slot) => {
      const food = getSlotPurchase(slot);
      return { slot, ingredient: { food, label: getLabel(food, food.name) } };
    });
  return renderTitle(dish, [...purchases, ...assignment]);
}

function createNamesPattern(dish: Dish, { slotKeys, style }: Placeholder): string {
  const names = dish.slots
    .filter((slot) => slotKeys.includes(slot.key))
    .flatMap((slot) => [...slot.foodIds].map(getCookbookFood))
    .flatMap((food) =>
      // An unlisted food can be called by the user's own word.
      UNLISTED_FOODS.includes(food)
        ? ["[^ ]+", food.name]
        : listLabels(food).map((label) => getTitleName(food, label, style)),
    );
  return `(?:(?:${names.join("|")})(?: and )?){1,${MAX_FOODS_PER_PLACEHOLDER}}`;
}

/** Title templates and catalogue names contain no other regular expression syntax. */
function createTitlePattern(dish: Dish, getPattern: (placeholder: Placeholder) => string): RegExp {
  const source = dish.title.replaceAll("[", "(?:").replaceAll("]", ")?");
  // A section with alternatives always yields one of them.
  const exactSource = source.replace(/(\|[^()]*\))\?/g, "$1");
  return new RegExp(`^${replacePlaceholders(exactSource, getPattern)}$`, "i");
}

/** A loose pattern rejects most titles before the costly list of food names is built. */
const loosePatterns = new WeakMap<Dish, RegExp>();
const exactPatterns = new WeakMap<Dish, RegExp>();

/** Returns true when some assignment of `dish` has `title`. */
export function matchesTitle(dish: Dish, title: string): boolean {
  const loosePattern = loosePatterns.get(dish) ?? createTitlePattern(dish, () => ".+");
  loosePatterns.set(dish, loosePattern);
  if (!loosePattern.test(title)) return false;

  const exactPattern =
    exactPatterns.get(dish) ??
    createTitlePattern(dish, (placeholder) => createNamesPattern(dish, placeholder));
  exactPatterns.set(dish, exactPattern);
  return exactPattern.test(title);
}
