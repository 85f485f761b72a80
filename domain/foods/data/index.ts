import { BAKERY } from "./bakery";
import { CHEESE } from "./cheese";
import { DAIRY } from "./dairy";
import { DELI } from "./deli";
import { DRINKS } from "./drinks";
import { FROZEN } from "./frozen";
import { FRUIT } from "./fruit";
import { GRAINS } from "./grains";
import { GREENS } from "./greens";
import { MEALS } from "./meals";
import { MEAT } from "./meat";
import { PULSES } from "./pulses";
import { ROOTS } from "./roots";
import { SAUCES } from "./sauces";
import { SEAFOOD } from "./seafood";
import { SEASONINGS } from "./seasonings";
import { SNACKS } from "./snacks";
import { TINS } from "./tins";
import type { FoodGroup } from "./types";
import { VEGETABLES } from "./vegetables";

export const FOOD_GROUPS: readonly FoodGroup[] = [
  ...VEGETABLES,
  ...ROOTS,
  ...GREENS,
  ...FRUIT,
  ...DAIRY,
  ...CHEESE,
  ...MEAT,
  ...DELI,
  ...SEAFOOD,
  ...BAKERY,
  ...MEALS,
  ...FROZEN,
  ...GRAINS,
  ...PULSES,
  ...TINS,
  ...SAUCES,
  ...SEASONINGS,
  ...SNACKS,
  ...DRINKS,
];
