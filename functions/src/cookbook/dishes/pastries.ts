import { allowAccent, allowMain, defineDishes, requireAccent, requireMain } from "../defineDishes";
import {
  BAKING_FRUIT,
  CHICKEN,
  COOKED_POULTRY,
  COOKING_CREAM,
  FLATBREADS,
  GREENS,
  MELTING_CHEESE,
  SAUSAGES,
  SAVOURY_MILK,
  SWEETENERS,
  TOMATO_BASE,
} from "./foodGroups";
import { FINISH_WITH_HERB, HOT_OVEN, MODERATE_OVEN, OIL, SERVE_WITH_SALAD } from "./phrases";

const PIZZA_VEGETABLES =
  "mushrooms bell-peppers red-onions zucchini olives artichoke-hearts canned-corn";
const PIZZA_MEAT = "pepperoni salami ham prosciutto cooked-chicken";

export const PASTRY_DISHES = defineDishes({ meal: "dinner", type: "recipe", kind: "bake" }, [
  {
    id: "puff-tart",
    cuisine: "French",
    minutes: 35,
    title: "Flaky {veg+cheese} tart",
    slots: {
      pastry: requireMain("puff-pastry"),
      veg: requireMain("@tomato asparagus zucchini mushrooms bell-peppers red-onions leeks"),
      cheese: requireMain(["goat-cheese feta blue-cheese brie camembert", MELTING_CHEESE]),
      spread: allowAccent("pesto mustard cream-cheese ricotta tapenade"),
      salad: allowMain("@salad-leaf"),
    },
    steps: [
      `${HOT_OVEN} Lay {pastry} on a lined tray and score a 2 cm border. [Spread {spread} inside it.]`,
      `{veg+cheese:cut}. Toss {veg} with ${OIL} and salt, arrange inside the border and top with {cheese}.`,
      `Bake for 25 minutes, until risen and crisp underneath. ${SERVE_WITH_SALAD}`,
    ],
  },
  {
    id: "pot-pie",
    cuisine: "British",
    minutes: 45,
    title: "{meat+veg} pot pie",
    slots: {
      pastry: requireMain("puff-pastry pie-crust"),
      veg: requireMain("leeks mushrooms broccoli", 2),
      cream: requireMain(["creme-fraiche", COOKING_CREAM]),
      meat: allowMain([CHICKEN, COOKED_POULTRY, "ham"]),
      mustard: allowAccent("mustard"),
    },
    steps: [
      `${HOT_OVEN} {veg+meat:cut}. Fry {meat+veg} in ${OIL} over a medium-high heat for {meat+veg:fry}.`,
      "Stir in {cream+mustard} with salt and {=50 ml} water. Tip into a pie dish and cool for 5 minutes.",
      "Cover with {pastry}, press the edges down and cut a slit. Bake for 25 minutes, until deep golden.",
    ],
  },
  {
    id: "quiche",
    cuisine: "French",
    minutes: 60,
    title: "Deep {filling+cheese} quiche",
    slots: {
      pastry: requireMain("pie-crust"),
      eggs: requireMain("eggs"),
      dairy: requireMain(["heavy-cream @cream", SAVOURY_MILK]),
      filling: requireMain("@bacon ham leeks onions mushrooms spinach asparagus broccoli", 2),
      cheese: allowAccent([MELTING_CHEESE, "goat-cheese"]),
    },
    steps: [
      `${MODERATE_OVEN} Line a tin with {pastry}, prick all over and bake for 15 minutes. {filling+cheese:cut}.`,
      `Meanwhile, fry {filling} in ${OIL} over a medium heat for {filling:fry}. Whisk {eggs} with {dairy=90 ml} and a pinch of salt.`,
      "Scatter {filling+cheese} into the case, pour in the egg mixture and bake for 35 minutes, until set.",
    ],
  },
  {
    id: "filo-pie",
    cuisine: "Greek",
    minutes: 45,
    title: "Crackly {greens+cheese} pie",
    slots: {
      pastry: requireMain("phyllo-pastry"),
      greens: requireMain([GREENS, "leeks"]),
      cheese: requireMain("feta ricotta goat-cheese cottage-cheese"),
      eggs: allowAccent("eggs"),
      herb: allowAccent("dill mint parsley"),
    },
    steps: [
      `${MODERATE_OVEN} {greens+herb+cheese:cut}. Cook {greens} in a little oil for {greens:fry}, press dry and mix with {cheese+herb}[, then {eggs=1}].`,
      "Line a tin with {pastry}, oiling each sheet and letting it overhang. Add the filling and scrunch the edges over the top.",
      "Bake for 30 minutes, until crisp, golden and set.",
    ],
  },
  {
    id: "sausage-rolls",
    meal: "lunch",
    cuisine: "British",
    minutes: 40,
    title: "{sausage:name} in {pastry:name}",
    slots: {
      sausage: requireMain(SAUSAGES),
      pastry: requireMain("puff-pastry"),
      spread: allowAccent("mustard chutney"),
    },
    steps: [
      `${HOT_OVEN} Skin {sausage}. Cut {pastry} into rectangles, one for each[, and spread with {spread}].`,
      "Fold each rectangle round its filling, seal with a fork and slash the top.",
      "Bake on a lined tray for 30 minutes, until deep golden and cooked through.",
    ],
  },
  {
    id: "pastry-twists",
    meal: "snack",
    cuisine: "French",
    minutes: 20,
    title: "Crisp [{cheese}|{pastry}] twists",
    slots: {
      pastry: requireMain("puff-pastry pie-crust pizza-dough"),
      cheese: allowMain([MELTING_CHEESE, "@hard-cheese"]),
      spread: allowAccent("pesto mustard tapenade"),
    },
    steps: [
      `${HOT_OVEN} Lay {pastry} out thin and flat, and brush with [{spread}|oil].`,
      "[{cheese:cut} over it|Sprinkle with {cheese}|Sprinkle with salt], cut into finger-wide strips and twist each one.",
      "Bake on a lined tray for 14 minutes, until golden.",
    ],
  },
  {
    id: "pizza",
    cuisine: "Italian",
    minutes: 25,
    title: "Homemade {meat+veg+cheese} pizza",
    slots: {
      dough: requireMain("pizza-dough"),
      sauce: requireMain(TOMATO_BASE),
      cheese: requireMain(["mozzarella", MELTING_CHEESE]),
      veg: allowMain(PIZZA_VEGETABLES, 2),
      meat: allowMain(PIZZA_MEAT),
      herb: allowAccent("basil"),
    },
    steps: [
      "Heat the oven to 240°C (475°F). Stretch {dough} over an oiled tray. Simmer {sauce} with a pinch of salt for 5 minutes, until thick.",
      "{veg+meat+cheese:cut}. Spread the sauce thinly over the base and top with {cheese+veg+meat}.",
      `Bake for 12 minutes, until blistered and crisp underneath. ${FINISH_WITH_HERB}`,
    ],
  },
  {
    id: "flatbread-pizza",
    cuisine: "Italian",
    minutes: 15,
    title: "{bread} pizzas with {meat+veg+cheese:name}",
    slots: {
      bread: requireMain(["naan", FLATBREADS, "english-muffins baguette ciabatta"]),
      sauce: requireAccent("tomato-paste pesto @tomato"),
      cheese: requireMain(["mozzarella", MELTING_CHEESE]),
      veg: allowMain(PIZZA_VEGETABLES, 2),
      meat: allowMain(PIZZA_MEAT),
    },
    steps: [
      "Heat the oven to 220°C (425°F). {bread+sauce:raw}. Lay {bread} on a tray and cover thinly with {sauce}.",
      "{veg+meat+cheese:cut}. Top with {cheese+veg+meat} and drizzle with oil.",
      "Bake for 9 minutes, until bubbling and crisp at the edges.",
    ],
  },
  {
    id: "fruit-tart",
    meal: "dessert",
    kind: "sweet",
    cuisine: "French",
    minutes: 35,
    title: "Free-form tart of {fruit:name}",
    slots: {
      pastry: requireMain("puff-pastry pie-crust"),
      fruit: requireMain(BAKING_FRUIT, 2),
      sweet: allowAccent([SWEETENERS, "jam"]),
    },
    steps: [
      `${HOT_OVEN} Lay {pastry} on a lined tray. {fruit:cut}.`,
      "Pile {fruit} in the middle[, spoon over {sweet=1 tbsp}] and fold the edges in to make a rim.",
      "Bake for 28 minutes, until golden and bubbling.",
    ],
  },
  {
    id: "pan-pizza",
    cuisine: "Italian",
    minutes: 30,
    title: "Thin frying-pan pizzas with {topping+cheese:name}",
    slots: {
      flour: requireMain("flour"),
      tomato: requireMain(TOMATO_BASE),
      cheese: requireMain(["mozzarella", MELTING_CHEESE]),
      topping: allowMain("ham salami pepperoni olives red-onions canned-corn", 2),
      raising: allowAccent("baking-powder"),
    },
    steps: [
      `Knead {flour=100 g}[ and {raising}] with {=55 ml} water, ${OIL} and a pinch of salt. While it rests, simmer {tomato} for 10 minutes, until thick.`,
      "{cheese+topping:cut}. Press out one thin, pan-sized round for each person. Cook in an oiled pan over a medium heat for 3 minutes a side.",
      "Top with the sauce, then {cheese+topping}, and put under a hot grill for 4 minutes, until bubbling.",
    ],
  },
]);
