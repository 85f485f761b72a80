import { BAKERY } from "./bakery";
import { BAKING } from "./baking";
import { CHEESE } from "./cheese";
import { CITRUS } from "./citrus";
import { CONDIMENTS } from "./condiments";
import { DAIRY } from "./dairy";
import { DAIRY_SUBSTITUTES } from "./dairySubstitutes";
import { DELI } from "./deli";
import { DRINKS } from "./drinks";
import { EGGS } from "./eggs";
import { FROZEN } from "./frozen";
import { FRUIT } from "./fruit";
import { GRAINS } from "./grains";
import { GREENS } from "./greens";
import { MEALS } from "./meals";
import { MEAT } from "./meat";
import { POULTRY } from "./poultry";
import { PRESERVED } from "./preserved";
import { PULSES } from "./pulses";
import { ROOTS } from "./roots";
import { SALADS } from "./salads";
import { SAUCES } from "./sauces";
import { SEAFOOD } from "./seafood";
import { SEASONINGS } from "./seasonings";
import { SNACKS } from "./snacks";
import { SPREADS } from "./spreads";
import { TINS } from "./tins";
import type { FoodGroup } from "./types";
import { VEGETABLES } from "./vegetables";

export const FOOD_GROUPS: readonly FoodGroup[] = [
  ...VEGETABLES,
  ...ROOTS,
  ...GREENS,
  ...FRUIT,
  ...CITRUS,
  ...DAIRY,
  ...EGGS,
  ...DAIRY_SUBSTITUTES,
  ...CHEESE,
  ...POULTRY,
  ...MEAT,
  ...DELI,
  ...SEAFOOD,
  ...BAKERY,
  ...MEALS,
  ...SALADS,
  ...FROZEN,
  ...GRAINS,
  ...BAKING,
  ...PULSES,
  ...TINS,
  ...PRESERVED,
  ...SAUCES,
  ...CONDIMENTS,
  ...SPREADS,
  ...SEASONINGS,
  ...SNACKS,
  ...DRINKS,
];
