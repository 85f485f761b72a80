import type { Dish } from "../types";
import { EGG_DISHES } from "./eggs";
import { PASTA_DISHES } from "./pasta";

export const DISHES: readonly Dish[] = [...EGG_DISHES, ...PASTA_DISHES];
