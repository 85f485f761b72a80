/** Temperatures follow the foodsafety.gov chart, and the rice rule the UK Food Standards Agency. */
import { isKindOf, type Food, type FoodRisk } from "@/domain/foods";
import { selectFoodIds } from "./slots";
import type { Dish } from "./types";

const COOKING_NOTES: Record<FoodRisk, string> = {
  "raw-poultry": "Poultry is done at 74°C (165°F) in the thickest part.",
  "raw-mince": "Mince, burgers and sausages are done at 71°C (160°F) in the middle.",
  "raw-meat": "Whole cuts of meat are done at 63°C (145°F), followed by a 3-minute rest.",
  "raw-fish": "Fish and seafood are done at 63°C (145°F), when opaque right through.",
  "raw-egg": "Egg dishes are done at 71°C (160°F), when white and yolk are set.",
  leftovers: "Reheat leftovers only once, to 74°C (165°F): steaming hot right through.",
  "cooked-rice":
    "Only use rice that was chilled within an hour of cooking and kept for no more than a day. Reheat it once, to 74°C (165°F).",
};

const UNKNOWN_MEAT_NOTE = "Cook the meat to 74°C (165°F) in the middle, which suits every kind.";
const DRIED_BEANS_NOTE = "Soak dried beans, then boil them hard for 10 minutes before simmering.";
const COLD_LEFTOVERS_NOTE = "Only eat leftovers cold if they were chilled within two hours.";

/** Meat that may be poultry, and offal and game, for which 63°C is too low. */
const HIGH_TEMPERATURE_MEAT_IDS = new Set(
  selectFoodIds("raw-meat unlisted-meat ground-meat frozen-meat kebabs liver rabbit"),
);

/** An allowlist, so that a food added to the catalogue is not served raw by default. */
const READY_TO_EAT_IDS = new Set(
  selectFoodIds([
    `@salad-leaf @salad-vegetable @tomato @avocado @soft-herb @spring-onion @cabbage spinach kale
    bell-peppers zucchini fennel snap-peas canned-corn carrots baby-carrots kohlrabi daikon jicama
    celery-root onions red-onions shallots garlic ginger chili-peppers jalapenos`,
    `@berry -frozen-fruit -frozen-berries @banana @orchard-fruit @stone-fruit @tropical-fruit @melon
    @grape @sweet-citrus @sour-citrus @dried-fruit @juice pomegranate fruit-salad coconut kumquats
    canned-fruit applesauce tomato-juice coconut-water`,
    `@deli-meat @cooked-meat @ready-seafood @tinned-fish @tinned-pulse hard-boiled-eggs pate falafel
    pickled-herring caviar cooked-pasta cooked-noodles cooked-grains cooked-potatoes
    cooked-vegetables prepared-salad pasta-salad chicken-salad tuna-salad potato-salad egg-salad
    coleslaw sandwich quiche`,
    `@milk @cream @plain-yogurt @sweet-yogurt @butter @melting-cheese @hard-cheese @crumbly-cheese
    @soft-cheese brie camembert burrata string-cheese cheese-curds kefir buttermilk chocolate-milk
    whipped-cream custard pudding rice-pudding ice-cream sorbet gelatin-dessert`,
    `@bread @roll @flatbread @sweet-bakery @cereal crackers rice-cakes tortilla-chips croutons
    cookies brownies cheesecake fruit-pie cream-pie chocolate chocolate-chips cocoa-powder sugar
    brown-sugar powdered-sugar vanilla-extract shredded-coconut chia-seeds flaxseed`,
    `@condiment @dressing @dip @pickle @spice @nut @sweet-spread pesto soy-sauce fish-sauce
    peanut-sauce hoisin-sauce harissa salt oil olive-oil water sparkling-water`,
  ]),
);

/** Returns true when `food` is safe and pleasant with no cooking, as a combo requires. */
export function isReadyToEat(food: Food): boolean {
  return READY_TO_EAT_IDS.has(food.id);
}

function getCookingNote(food: Food): string | undefined {
  if (HIGH_TEMPERATURE_MEAT_IDS.has(food.id)) return UNKNOWN_MEAT_NOTE;
  if (food.id === "dried-beans") return DRIED_BEANS_NOTE;
  return food.risk && COOKING_NOTES[food.risk];
}

export function listSafetyNotes(foods: readonly Food[], type: Dish["type"]): string[] {
  if (type === "recipe") return [...new Set(foods.flatMap((food) => getCookingNote(food) ?? []))];
  return foods.some((food) => isKindOf(food, "leftovers")) ? [COLD_LEFTOVERS_NOTE] : [];
}
