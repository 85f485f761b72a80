import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { addDaysToDate, type LocalDate } from "@/domain/dates";
import { findFood, type Food } from "@/domain/foods";
import { LOCATIONS, type Location } from "@/domain/model";
import { fromCents, toCents } from "@/domain/money";
import type { PantryEntry } from "@/domain/wire";
import { GROCERIES } from "./groceries";

interface RandomPantryOptions {
  seed: number;
  itemCount: number;
  today: LocalDate;
}

interface Grocery {
  name: string;
  frequency: number;
  quantity: string;
  price: number;
  location: Location;
  food: Food;
}

/** Returns a number from 0 up to but excluding 1. */
type GetRandom = () => number;

const PRICE_VARIATION = 0.2;
const DEFAULT_SHELF_DAYS = 5;

function listGroceries(): Grocery[] {
  return LOCATIONS.flatMap((location) =>
    GROCERIES[location].map(([name, frequency, quantity, price]) => {
      const food = findFood(name);
      if (!food) throw new Error(`Sample grocery "${name}" is not in the catalogue`);
      return { name, frequency, quantity, price, location, food };
    }),
  );
}

/** Returns each food once, in a random order weighted by frequency (Efraimidis-Spirakis). */
function shuffleGroceries(groceries: readonly Grocery[], getRandom: GetRandom): Grocery[] {
  const shuffled = groceries
    .map((grocery) => ({ grocery, sortKey: getRandom() ** (1 / grocery.frequency) }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(({ grocery }) => grocery);
  return shuffled.filter(
    (grocery) => shuffled.find(({ food }) => food === grocery.food) === grocery,
  );
}

/**
 * Returns a household's in-date food, each item part of the way through its shelf life. A food
 * repeats only when `itemCount` exceeds the number of sample foods.
 */
export function createRandomPantry({ seed, itemCount, today }: RandomPantryOptions): PantryEntry[] {
  const generator = mersenne(seed);
  const getRandom = () => uniformFloat64(generator);
  const groceries = listGroceries();
  const chosen: Grocery[] = [];
  while (chosen.length < itemCount) chosen.push(...shuffleGroceries(groceries, getRandom));

  return chosen.slice(0, itemCount).map(({ name, quantity, price, location, food }, index) => {
    const shelfDays = food.shelfDays[location] ?? DEFAULT_SHELF_DAYS;
    const priceFactor = 1 + PRICE_VARIATION * (2 * getRandom() - 1);
    return {
      id: `item-${index + 1}`,
      name,
      category: food.category,
      quantity,
      location,
      expiresOn: addDaysToDate(today, Math.round(getRandom() * shelfDays)),
      estValue: fromCents(toCents(price * priceFactor)),
    };
  });
}
