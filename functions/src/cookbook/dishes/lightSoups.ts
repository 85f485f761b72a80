import {
  allowAccent,
  allowMain,
  defineDishes,
  requireAccent,
  requireBatch,
  requireMain,
} from "../defineDishes";
import {
  BULB_ONIONS,
  BUTTER,
  COOKING_CREAM,
  GREENS,
  LIGHT_STOCK,
  MILD_HERBS,
  ONIONS,
  PEAS,
  ROASTING_HERBS,
  SAVOURY_BREAD,
  SAVOURY_MILK,
  STEW_ROOTS,
  STOCK_CUBES,
} from "./foodGroups";
import {
  BUTTER_OR_OIL,
  EXTRA_OIL,
  FINISH_WITH_HERB,
  HOT_OVEN,
  OIL,
  SERVE_WITH_SIDE,
} from "./phrases";

export const LIGHT_SOUP_DISHES = defineDishes({ meal: "lunch", type: "recipe", kind: "soup" }, [
  {
    id: "roast-tomato-soup",
    cuisine: "Italian",
    minutes: 40,
    title: "Oven-roasted {veg} soup",
    slots: {
      veg: requireBatch("tomatoes cherry-tomatoes bell-peppers", 2),
      onion: requireAccent(BULB_ONIONS),
      garlic: allowAccent("garlic"),
      cream: allowAccent(COOKING_CREAM),
      herb: allowAccent("basil"),
      side: allowMain(SAVOURY_BREAD),
    },
    steps: [
      `${HOT_OVEN} {veg+onion:chunk}. [Peel {garlic}.]`,
      `Toss {veg+onion+garlic} with ${EXTRA_OIL} and salt. Roast for 30 minutes, until soft and catching at the edges.`,
      `Blend with the tray juices[, {cream=2 tbsp}] and {=125 ml} hot water until smooth. ${FINISH_WITH_HERB} ${SERVE_WITH_SIDE}`,
    ],
  },
  {
    id: "mushroom-soup",
    cuisine: "French",
    minutes: 25,
    title: "Silky {veg} soup",
    slots: {
      veg: requireMain("@mushroom cauliflower celery-root asparagus leeks parsnips"),
      dairy: requireMain([SAVOURY_MILK, "@cream"]),
      onion: allowAccent(BULB_ONIONS),
      butter: allowAccent(BUTTER),
      stock: allowAccent(STOCK_CUBES),
      herb: allowAccent(MILD_HERBS),
    },
    steps: [
      `{veg+onion:cut}. Fry in ${BUTTER_OR_OIL} over a medium heat for 8 minutes, until lightly golden.`,
      "Add [{stock} and ]just enough water to cover, and simmer for {veg:boil}, until soft.",
      `Stir in {dairy=90 ml} and warm without boiling. Blend until smooth and season with salt. ${FINISH_WITH_HERB}`,
    ],
  },
  {
    id: "green-soup",
    cuisine: "French",
    minutes: 15,
    title: "Bright {peas+greens+herb} soup",
    slots: {
      peas: requireMain(PEAS),
      greens: allowMain("spinach lettuce romaine-lettuce watercress arugula salad-greens zucchini"),
      herb: allowMain("mint basil parsley dill"),
      onion: allowAccent([ONIONS, "green-onions"]),
      stock: allowAccent(LIGHT_STOCK),
      cream: allowAccent("@cream @plain-yogurt"),
    },
    steps: [
      `[{onion:cut} and soften in ${OIL} over a medium heat for {onion:fry}. Add|Fill a pan with] [{stock}, made up to {=300 ml} with water,|{=300 ml} water] and bring to the boil.`,
      "{greens:cut}. Add {peas=150 g}[ and {greens}] and simmer for {peas+greens:boil}.",
      "Blend[ with {herb}] until smooth and season well with salt. [Swirl in {cream=2 tbsp}.]",
    ],
  },
  {
    id: "chunky-vegetable-soup",
    cuisine: "British",
    minutes: 35,
    title: "Chunky {root+greens} soup",
    slots: {
      root: requireMain([STEW_ROOTS, "@potato kohlrabi vegetables"], 3),
      onion: requireAccent([ONIONS, "celery"]),
      greens: allowMain([GREENS, "cabbage green-beans"]),
      stock: allowAccent(LIGHT_STOCK),
      herbs: allowAccent(ROASTING_HERBS),
    },
    steps: [
      `{onion+root:dice}. Soften in ${EXTRA_OIL} over a medium heat for 8 minutes.`,
      "Add [{stock+herbs}, then ]salt and water to cover by 2 cm. Simmer for {root:boil}, until tender.",
      "[{greens:cut} and stir in for {greens:boil}.] Mash a little to thicken, then taste for salt.",
    ],
  },
]);
