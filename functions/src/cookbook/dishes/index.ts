import type { Dish } from "../types";
import { BAKED_DISHES } from "./bakes";
import { BRAISED_DISHES } from "./braises";
import { BREAKFAST_DISHES } from "./breakfasts";
import { BUDGET_SUPPER_DISHES } from "./budgetSuppers";
import { COLD_PLATE_DISHES } from "./coldPlates";
import { COLD_SALAD_DISHES } from "./coldSalads";
import { COLD_SWEET_DISHES } from "./coldSweets";
import { COOKED_FRUIT_DISHES } from "./cookedFruit";
import { CUPBOARD_PASTA_DISHES } from "./cupboardPasta";
import { CUPBOARD_SUPPER_DISHES } from "./cupboardSuppers";
import { CURRY_DISHES } from "./curries";
import { DAIRY_DISHES } from "./dairy";
import { DESSERT_DISHES } from "./desserts";
import { EGG_DISHES } from "./eggs";
import { FISH_DISHES } from "./fish";
import { LEFTOVER_DISHES } from "./leftovers";
import { LIGHT_SOUP_DISHES } from "./lightSoups";
import { LUNCH_DISHES } from "./lunches";
import { MEATLESS_PASTA_DISHES } from "./meatlessPasta";
import { PAN_DISHES } from "./panSuppers";
import { PASTA_DISHES } from "./pasta";
import { PASTRY_DISHES } from "./pastries";
import { PULSE_DISHES } from "./pulses";
import { RICE_DISHES } from "./rice";
import { SIDE_DISHES } from "./sides";
import { SIMPLE_PROTEIN_DISHES } from "./simpleProteins";
import { SNACK_DISHES } from "./snacks";
import { SOUP_DISHES } from "./soups";
import { STAPLE_SUPPER_DISHES } from "./stapleSuppers";
import { STEW_DISHES } from "./stews";
import { STIR_FRY_DISHES } from "./stirFries";
import { TRAYBAKE_DISHES } from "./traybakes";
import { WARM_SALAD_DISHES } from "./warmSalads";
import { WRAP_DISHES } from "./wraps";

export const DISHES: readonly Dish[] = [
  ...BAKED_DISHES,
  ...BRAISED_DISHES,
  ...BREAKFAST_DISHES,
  ...BUDGET_SUPPER_DISHES,
  ...COLD_PLATE_DISHES,
  ...COLD_SALAD_DISHES,
  ...COLD_SWEET_DISHES,
  ...COOKED_FRUIT_DISHES,
  ...CUPBOARD_PASTA_DISHES,
  ...CUPBOARD_SUPPER_DISHES,
  ...CURRY_DISHES,
  ...DAIRY_DISHES,
  ...DESSERT_DISHES,
  ...EGG_DISHES,
  ...FISH_DISHES,
  ...LEFTOVER_DISHES,
  ...LIGHT_SOUP_DISHES,
  ...LUNCH_DISHES,
  ...MEATLESS_PASTA_DISHES,
  ...PAN_DISHES,
  ...PASTA_DISHES,
  ...PASTRY_DISHES,
  ...PULSE_DISHES,
  ...RICE_DISHES,
  ...SIDE_DISHES,
  ...SIMPLE_PROTEIN_DISHES,
  ...SNACK_DISHES,
  ...SOUP_DISHES,
  ...STAPLE_SUPPER_DISHES,
  ...STEW_DISHES,
  ...STIR_FRY_DISHES,
  ...TRAYBAKE_DISHES,
  ...WARM_SALAD_DISHES,
  ...WRAP_DISHES,
];
