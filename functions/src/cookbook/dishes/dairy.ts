import { allowAccent, allowMain, defineDishes, requireAccent, requireMain } from "../defineDishes";
import {
  COOKING_CREAM,
  FLATBREADS,
  GARLIC,
  GREENS,
  MELTING_CHEESE,
  NUTS,
  SAUCE_HERBS,
  SAVOURY_BREAD,
  SOFT_FRUIT,
  SUMMER_VEGETABLES,
  SYRUPS,
} from "./foodGroups";
import { EXTRA_OIL, FINISH_WITH_CHEESE, HOT_OVEN, OIL, SERVE_WITH_SIDE } from "./phrases";

export const DAIRY_DISHES = defineDishes({ meal: "snack", type: "recipe", kind: "dip" }, [
  {
    id: "warm-milk",
    kind: "drink",
    cuisine: "Home",
    minutes: 5,
    title: "Warm frothy {milk:name}[ with {flavour+sweet:name}]",
    slots: {
      milk: requireMain("@milk chocolate-milk"),
      flavour: allowAccent("cocoa-powder chocolate cinnamon vanilla-extract nutmeg"),
      sweet: allowAccent(SYRUPS),
    },
    steps: [
      "{flavour:cut}. Pour {milk=300 ml} into a pan[ and add {flavour+sweet}].",
      "Heat on medium-low for 4 minutes, until steaming but not boiling.",
      "Whisk hard until frothy and pour into mugs.",
    ],
  },
  {
    id: "fresh-curds",
    cuisine: "Italian",
    minutes: 35,
    title: "Soft homemade curds[ on {side:name}]",
    slots: {
      milk: requireMain("whole-milk milk low-fat-milk goat-milk"),
      acid: requireAccent("lemons limes"),
      side: allowMain(SAVOURY_BREAD),
    },
    steps: [
      "Heat {milk} over a medium heat for 8 minutes, until steaming and about to simmer. Take off the heat.",
      "Squeeze {acid=0.5} and stir in 3 tbsp of juice for each litre. Leave for 10 minutes to separate.",
      "Drain in a cloth-lined sieve for 10 minutes and season with salt. [Spread over {side}.] Chill what is left and eat within two days.",
    ],
  },
  {
    id: "strained-yogurt",
    cuisine: "Lebanese",
    minutes: 245,
    title: "Thick, salted {yogurt} dip[ with {topping+side:name}]",
    slots: {
      yogurt: requireMain("yogurt greek-yogurt"),
      topping: allowAccent("pesto zaatar harissa"),
      side: allowMain([FLATBREADS, SAVOURY_BREAD, "crackers"]),
    },
    steps: [
      "Stir a good pinch of salt into {yogurt} and spoon into a sieve lined with a clean cloth.",
      "Set over a bowl and leave to drain in the fridge for 4 hours, until thick enough to spread.",
      `Swirl onto a plate and top with [{topping=0.5 tbsp} and ]a generous drizzle of oil. ${SERVE_WITH_SIDE}`,
    ],
  },
  {
    id: "yogurt-bark",
    kind: "sweet",
    cuisine: "American",
    minutes: 185,
    title: "Icy {fruit+yogurt} shards",
    slots: {
      yogurt: requireMain("flavored-yogurt"),
      fruit: allowMain(SOFT_FRUIT),
      crunch: allowAccent(["granola chocolate-chips", NUTS]),
    },
    steps: [
      "Spread {yogurt} 1 cm thick on a lined tray. {fruit:dice}. [Press {fruit+crunch} into the top.]",
      "Freeze flat for 3 hours, until solid.",
      "Snap into shards and eat straight from the freezer. Bag up the rest and keep it frozen.",
    ],
  },
  {
    id: "creamed-greens",
    meal: "side",
    kind: "vegetables",
    cuisine: "French",
    minutes: 10,
    title: "Rich, creamy {greens:name}",
    slots: {
      greens: requireMain([GREENS, "leeks cabbage"]),
      cream: requireMain([COOKING_CREAM, "ricotta"]),
      garlic: allowAccent(GARLIC),
      spice: allowAccent("nutmeg black-pepper"),
      cheese: allowAccent("@hard-cheese"),
    },
    steps: [
      `{greens+garlic:cut}. Cook {greens+garlic} in ${OIL} over a medium heat for {greens:fry}, until soft.`,
      "Pour off any liquid, turn the heat to low and stir in {cream+spice}. Warm for 3 minutes, until it clings.",
      `Season well with salt. ${FINISH_WITH_CHEESE}`,
    ],
  },
  {
    id: "melted-vegetables",
    meal: "lunch",
    kind: "bake",
    cuisine: "Italian",
    minutes: 25,
    title: "Roast {veg:name} under melted {cheese:name}",
    slots: {
      cheese: requireMain(["mozzarella", MELTING_CHEESE, "brie camembert blue-cheese"]),
      veg: requireMain(
        [SUMMER_VEGETABLES, "@tomato @mushroom @potato broccoli cauliflower leeks fennel"],
        2,
      ),
      herbs: allowAccent(SAUCE_HERBS),
      side: allowMain(SAVOURY_BREAD),
    },
    steps: [
      `${HOT_OVEN} {veg:chunk}. Toss {veg} in a baking dish with ${EXTRA_OIL}[, {herbs}] and salt.`,
      "Roast for {veg:roast}, until tender. {cheese:cut}.",
      `Cover with {cheese} and bake for 5 more minutes, until bubbling. ${SERVE_WITH_SIDE}`,
    ],
  },
]);
