/** Shelf life and food-safety limits. */
import { addDaysToDate, type LocalDate } from "../dates";
import type { Category, Location } from "../model";
import { isKindOf } from "./catalogue";
import { findItemFood } from "./findFood";
import { parseName } from "./parseName";
import type { Food, FoodRisk, NamedItem } from "./types";
import { isRawWord, isThawedWord } from "./vocabulary";
import { createWordTest } from "./words";

/** Longest published fridge life: the UK Food Standards Agency's for rice, else the USDA's. */
const MAX_DAYS_BY_RISK: Record<FoodRisk, number> = {
  "raw-poultry": 2,
  "raw-mince": 2,
  "raw-meat": 5,
  "raw-fish": 2,
  "raw-egg": 35,
  leftovers: 4,
  "cooked-rice": 1,
};

/** The strictest risk in each category, assumed for a food that the catalogue lacks. */
const RISK_BY_CATEGORY: Partial<Record<Category, FoodRisk>> = {
  meat: "raw-poultry",
  fish: "raw-fish",
  cooked: "leftovers",
};

/** Days after opening, for a food that has no figure of its own. */
const OPENED_DAYS_BY_CATEGORY: Record<Category, number> = {
  produce: 4,
  dairy: 7,
  meat: 3,
  fish: 2,
  bakery: 5,
  cooked: 3,
  other: 14,
};

const MIN_TINNED_DAYS = 30;
const MIN_IMPLIED_TIN_DAYS = 180;
const OFTEN_TINNED_IDS = ["salmon", "mackerel", "clams", "crab", "soup", "stew", "chili-con-carne"];

const isFreshWord = createWordTest(
  "fresh raw live uncooked thawed leftover leftovers homemade whole fillet steak",
);
const isPreservedWord = createWordTest("can canned jarred dried cured pickled frozen jerky");

function isPerishableCategory(category: Category | undefined): boolean {
  return category !== undefined && (category === "dairy" || category in RISK_BY_CATEGORY);
}

/** Returns where people normally keep `food`. */
export function getUsualLocation(food: Food): Location {
  if (food.usualLocation) return food.usualLocation;
  if (food.shelfDays.pantry === undefined) return "fridge";
  if (food.category === "bakery") return "counter";
  return food.category === "other" ? "pantry" : "fridge";
}

/** Returns the default days left for `food` when it is added to `location`. */
export function getShelfDays(food: Food, location: Location): number {
  // Out of the fridge, produce wilts within a day, and other chilled food is unsafe within hours.
  return food.shelfDays[location] ?? (food.category === "produce" ? 1 : 0);
}

/** A dish that is filed under "other" in the pantry is the tin or the packet: "Tomato soup". */
function isPackagedDish(item: NamedItem, food: Food | undefined, location: Location): boolean {
  return location === "pantry" && item.category === "other" && food?.role === "prepared-meal";
}

function findRisk(item: NamedItem, location: Location): FoodRisk | undefined {
  const food = findItemFood(item);
  const { words } = parseName(item.name);
  if (food?.form === "frozen" || isPackagedDish(item, food, location)) return undefined;
  if (food?.risk) return food.risk;

  const categoryRisk = item.category && RISK_BY_CATEGORY[item.category];
  if (words.some(isPreservedWord) && !words.some(isThawedWord)) return undefined;
  if (words.some(isRawWord)) return categoryRisk;
  if (location === "pantry") return undefined;
  // Cooking makes leftovers of any food, including one that has no cooked entry, such as tofu.
  const isCookedAtHome = item.category === "cooked" && food?.form !== "cooked";
  return !food || isCookedAtHome ? categoryRisk : undefined;
}

/** "Tuna" and "Sardines" resolve to tins, but a short estimate shows that the fish is fresh. */
function isFreshFish(item: NamedItem & { daysLeft: number }): boolean {
  return (
    item.daysLeft < MIN_TINNED_DAYS &&
    findItemFood(item)?.role === "tinned-fish" &&
    !parseName(item.name).words.some(isPreservedWord)
  );
}

/** "Pink salmon" and "Beef stew" are perishable, but a long estimate in the pantry implies a tin. */
function isImpliedTin(item: NamedItem & { daysLeft: number }, location: Location): boolean {
  if (location !== "pantry" || item.daysLeft < MIN_IMPLIED_TIN_DAYS) return false;
  const food = findItemFood(item);
  return (
    food !== undefined &&
    OFTEN_TINNED_IDS.some((id) => isKindOf(food, id)) &&
    !parseName(item.name).words.some(isFreshWord)
  );
}

/** Shortens `daysLeft` to the published limit for a risky food. It never lengthens it. */
export function clampDaysLeft(item: NamedItem & { daysLeft: number }, location: Location): number {
  if (isImpliedTin(item, location)) return item.daysLeft;
  const risk = isFreshFish(item) ? "raw-fish" : findRisk(item, location);
  return risk ? Math.min(item.daysLeft, MAX_DAYS_BY_RISK[risk]) : item.daysLeft;
}

function getOpenedDays(item: NamedItem): number | undefined {
  const food = findItemFood(item);
  if (food?.openedDays !== undefined) return food.openedDays;
  const isUnaffected =
    food &&
    (food.freezing === "long-life" ||
      food.form === "frozen" ||
      food.role === "egg" ||
      food.role === "butter");
  if (isUnaffected) return undefined;
  const categoryDays = OPENED_DAYS_BY_CATEGORY[food?.category ?? item.category ?? "other"];
  return clampDaysLeft({ ...item, daysLeft: categoryDays }, "fridge");
}

/** Returns the expiry of `item` if it is opened `today`; never later than `item.expiresOn`. */
export function getOpenedExpiry(
  item: NamedItem & { expiresOn: LocalDate },
  today: LocalDate,
): LocalDate {
  const openedDays = getOpenedDays(item);
  if (openedDays === undefined) return item.expiresOn;
  const openedExpiry = addDaysToDate(today, openedDays);
  return openedExpiry < item.expiresOn ? openedExpiry : item.expiresOn;
}

/** Returns a warning for the user when `item` needs chilling and is not in the fridge. */
export function getStorageWarning(item: NamedItem & { location: Location }): string | null {
  if (item.location === "fridge") return null;
  const food = findItemFood(item);
  const needsChilling = food
    ? food.shelfDays[item.location] === undefined
    : isPerishableCategory(item.category) && !parseName(item.name).words.some(isPreservedWord);
  if (!needsChilling || isPackagedDish(item, food, item.location)) return null;
  if (food?.form === "frozen")
    return "This belongs in the freezer. Once thawed, use it within a day.";
  if (food?.category === "produce") return "This stays fresh for longer in the fridge.";
  return "This belongs in the fridge. It isn't safe after more than two hours out.";
}
