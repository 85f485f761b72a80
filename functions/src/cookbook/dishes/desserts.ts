import { allowAccent, allowMain, defineDishes, requireAccent, requireMain } from "../defineDishes";
import {
  BAKING_FRUIT,
  BUTTER,
  DESSERT_TOPPINGS,
  FLOUR,
  FRESH_BERRIES,
  POURING_CREAM,
  SUGAR,
  SWEETENERS,
  SYRUPS,
  WHITE_RICE,
} from "./foodGroups";
import { LOW_OVEN, MODERATE_OVEN } from "./phrases";

export const DESSERT_DISHES = defineDishes({ meal: "dessert", type: "recipe", kind: "sweet" }, [
  {
    id: "crumble",
    cuisine: "British",
    minutes: 40,
    title: "Warm {fruit:name} under a golden crumble",
    slots: {
      fruit: requireMain([BAKING_FRUIT, "rhubarb"], 2),
      flour: requireMain([FLOUR, "oats"]),
      butter: requireMain(BUTTER),
      sugar: requireAccent(SUGAR),
      spice: allowAccent("cinnamon ground-ginger"),
      topping: allowAccent(DESSERT_TOPPINGS),
    },
    steps: [
      `${MODERATE_OVEN} {fruit:chunk}. Put {fruit} in a baking dish with [{spice} and ]a splash of water.`,
      "Rub {butter=30 g} into {flour=50 g} with your fingertips, then stir in {sugar=25 g} and a pinch of salt.",
      "Scatter over the fruit and bake for 35 minutes, until golden and bubbling. [Serve with {topping}.]",
    ],
  },
  {
    id: "bread-pudding",
    cuisine: "British",
    minutes: 50,
    title: "Custardy {bread} pudding[ with {fruit:name}]",
    slots: {
      bread: requireMain(
        "bread white-bread whole-wheat-bread brioche baguette bread-rolls croissants cinnamon-rolls pastries donuts",
      ),
      milk: requireMain("@milk"),
      eggs: requireAccent("eggs"),
      sugar: requireAccent([SUGAR, SYRUPS]),
      fruit: allowMain("raisins bananas blueberries raspberries chocolate"),
      spice: allowAccent("cinnamon nutmeg vanilla-extract"),
    },
    steps: [
      `${MODERATE_OVEN} {fruit:cut}. Tear {bread} into an oiled baking dish[ and tuck in {fruit}].`,
      "Whisk {milk=200 ml} with {eggs=1}[, {spice}] and {sugar=1.5 tbsp}. Pour over and soak for 10 minutes.",
      "Bake for 35 minutes, until golden and set in the middle.",
    ],
  },
  {
    id: "milk-rice",
    cuisine: "British",
    minutes: 40,
    title: "Sweet, slow-stirred milky rice",
    slots: {
      milk: requireMain("@milk"),
      rice: requireMain([WHITE_RICE, "risotto-rice sushi-rice"]),
      sugar: requireAccent([SUGAR, SYRUPS]),
      spice: allowAccent("cinnamon vanilla-extract nutmeg"),
      topping: allowAccent(["jam raisins mangoes", FRESH_BERRIES]),
    },
    steps: [
      "Put {rice=40 g} in a heavy pan with {milk=350 ml}[, {spice}] and {sugar=1 tbsp}.",
      "Simmer on low for 35 minutes, stirring often, until soft and creamy.",
      "{topping:cut}. Spoon into bowls[, top with {topping}] and eat straight away.",
    ],
  },
  {
    id: "banana-squares",
    kind: "bake",
    cuisine: "American",
    minutes: 40,
    title: "Squidgy {banana+extra} squares",
    slots: {
      banana: requireMain("bananas"),
      oats: requireMain("oats"),
      extra: allowAccent("chocolate chocolate-chips raisins walnuts pecans blueberries"),
      spread: allowAccent("peanut-butter almond-butter honey"),
      spice: allowAccent("cinnamon"),
    },
    steps: [
      `${MODERATE_OVEN} Mash {banana} with [{spread+spice}, plus ]a pinch of salt. {extra:cut}.`,
      "Stir in {oats+extra}, adding more oats if the mixture is sloppy. Press into a lined tin, 2 cm deep.",
      "Bake for 22 minutes, until golden. Cool for 10 minutes and cut into squares.",
    ],
  },
  {
    id: "clafoutis",
    kind: "bake",
    cuisine: "French",
    minutes: 40,
    title: "{fruit} clafoutis",
    slots: {
      fruit: requireMain("cherries @stone-fruit blueberries raspberries blackberries pears grapes"),
      milk: requireMain(["@milk", POURING_CREAM]),
      eggs: requireAccent("eggs"),
      flour: requireAccent("flour almond-flour"),
      sugar: requireAccent(SUGAR),
    },
    steps: [
      `${MODERATE_OVEN} {fruit:cut}. Spread {fruit} in an oiled baking dish.`,
      "Whisk {eggs=1} with {sugar=20 g} and {flour=20 g}, then whisk in {milk=100 ml}. Pour over the fruit.",
      "Bake for 30 minutes, until puffed and set. Eat warm.",
    ],
  },
  {
    id: "chocolate-pots",
    cuisine: "French",
    minutes: 70,
    title: "Little {chocolate} pots",
    slots: {
      cream: requireMain("heavy-cream cream light-cream plant-cream"),
      chocolate: requireMain("chocolate chocolate-chips"),
      fruit: allowMain([FRESH_BERRIES, "cherries"]),
    },
    steps: [
      "Put {chocolate=50 g} in a bowl, in small pieces. Heat {cream=75 ml} on medium for 2 minutes, until steaming.",
      "Pour it into the bowl, wait 1 minute and stir until glossy. Divide between small cups.",
      "Chill for 1 hour, until softly set. {fruit:cut}. [Top with {fruit}.]",
    ],
  },
  {
    id: "posset",
    cuisine: "British",
    minutes: 190,
    title: "{citrus} posset",
    slots: {
      cream: requireMain("heavy-cream"),
      citrus: requireMain("@sour-citrus"),
      sugar: requireAccent("sugar"),
    },
    steps: [
      "Bring {cream=125 ml} and {sugar=35 g} to the boil over a medium heat and bubble for 3 minutes, stirring.",
      "Zest and squeeze {citrus=0.5}. Off the heat, stir in the zest and {=1.5 tbsp} of the juice.",
      "Pour into small glasses and chill for 3 hours, until set.",
    ],
  },
  {
    id: "shortbread",
    kind: "bake",
    cuisine: "Scottish",
    minutes: 35,
    title: "Scottish-style {butter} squares",
    slots: {
      butter: requireMain("butter plant-butter"),
      flour: requireMain("flour"),
      sugar: requireAccent(SUGAR),
    },
    steps: [
      `${LOW_OVEN} Beat {butter=50 g} with {sugar=25 g}, then work in {flour=75 g} and a pinch of salt.`,
      "Pat out 1 cm thick on a lined tray, cut into squares and prick with a fork.",
      "Bake for 25 minutes, until pale gold. Cool on the tray.",
    ],
  },

  {
    id: "juice-granita",
    cuisine: "Italian",
    minutes: 185,
    title: "{juice} granita",
    slots: { juice: requireMain("@juice lemonade iced-coffee") },
    steps: [
      "Pour {juice} into a shallow tub, no more than 3 cm deep, and freeze for 1 hour.",
      "Rake the frozen edges into the middle with a fork. Freeze for 2 more hours, raking twice more.",
      "Scrape the crystals into cold glasses. Keep what is left in the freezer.",
    ],
  },
  {
    id: "fruit-granita",
    cuisine: "Italian",
    minutes: 185,
    title: "Frosty {fruit} slush",
    slots: {
      fruit: requireMain("@melon kiwis papaya mangoes lychees dragon-fruit"),
      citrus: allowAccent("@sour-citrus"),
      sweet: allowAccent(SWEETENERS),
    },
    steps: [
      "{fruit:cut}. Blend[ with {sweet}] until smooth[, and sharpen with the juice of {citrus}].",
      "Freeze in a shallow tub for 3 hours, raking with a fork every so often.",
      "Scrape the crystals into cold glasses and eat at once.",
    ],
  },
]);
