import { allowAccent, allowMain, defineDishes, requireAccent, requireMain } from "../defineDishes";
import {
  BUTTER,
  CARROTS,
  CHILLI,
  COOKED_POULTRY,
  COOL_TOPPINGS,
  HAM,
  MAYONNAISE,
  MILD_HERBS,
  SALAD_LEAVES,
  SALAD_VEGETABLES,
  SANDWICH_BREAD,
  SAVOURY_BREAD,
  SLICED_BREAD,
  TINNED_FISH,
  WRAPS,
} from "./foodGroups";
import { EXTRA_OIL, FINISH_WITH_HERB } from "./phrases";

const DIPPING_VEGETABLES = [CARROTS, "cucumber celery bell-peppers radishes snap-peas"];
const DIPPING_BREAD = "pita-bread flatbread crackers tortilla-chips";
const OPEN_SANDWICH_BASES = [SAVOURY_BREAD, "bagels crackers rice-cakes"];

export const COLD_PLATE_DISHES = defineDishes({ meal: "lunch", type: "combo", kind: "sandwich" }, [
  {
    id: "deli-sandwich",
    cuisine: "American",
    minutes: 5,
    title: "{filling+salad} sandwich",
    slots: {
      bread: requireMain(SANDWICH_BREAD),
      filling: requireMain("ham @deli-meat @cooked-meat @melting-cheese brie hard-boiled-eggs"),
      salad: allowMain([SALAD_LEAVES, "tomatoes cucumber avocados pickles coleslaw"], 2),
      spread: allowAccent([MAYONNAISE, BUTTER, "mustard chutney"]),
    },
    steps: [
      "{bread+filling+salad:raw}. Lay out {bread} and [spread with {spread}|drizzle with a little oil].",
      "Fill with {filling+salad}, press together and cut in half.",
    ],
  },
  {
    id: "cold-wrap",
    kind: "wrap",
    cuisine: "American",
    minutes: 5,
    title: "{filling+salad} roll-ups",
    slots: {
      wraps: requireMain(WRAPS),
      filling: requireMain([
        COOKED_POULTRY,
        HAM,
        "hummus falafel smoked-salmon canned-tuna feta cheddar shredded-cheese",
      ]),
      salad: requireMain([SALAD_LEAVES, SALAD_VEGETABLES, "carrots"], 2),
      spread: allowAccent([MAYONNAISE, "cream-cheese tzatziki ranch-dressing caesar-dressing"]),
    },
    steps: [
      "{filling+salad:raw}. Lay out {wraps}[ and spread with {spread}].",
      "Arrange {filling+salad} down the middle, tuck in the ends and roll up tightly.",
    ],
  },
  {
    id: "mayonnaise-filling",
    cuisine: "British",
    minutes: 5,
    title: "Deli-style {main+crunch} salad[ on {bread:name}]",
    slots: {
      main: requireMain([
        TINNED_FISH,
        COOKED_POULTRY,
        "hard-boiled-eggs cooked-shrimp crab imitation-crab cooked-salmon smoked-fish",
      ]),
      dressing: requireAccent([MAYONNAISE, COOL_TOPPINGS]),
      crunch: allowMain("celery cucumber green-onions canned-corn pickles"),
      herb: allowAccent(MILD_HERBS),
      bread: allowMain(OPEN_SANDWICH_BASES),
    },
    steps: [
      "{main+crunch+herb:dice}. Mix {main+crunch+herb} with {dressing=1.5 tbsp}.",
      "Taste for salt. {bread:raw}. [Pile onto {bread}.|Eat cold, with a fork.]",
    ],
  },
  {
    id: "open-sandwich",
    cuisine: "Danish",
    minutes: 5,
    title: "{bread:name} topped with {spread+topping:name}",
    slots: {
      spread: requireMain("cream-cheese cottage-cheese ricotta quark goat-cheese"),
      bread: requireMain(OPEN_SANDWICH_BASES),
      topping: allowMain("smoked-salmon smoked-fish prosciutto ham cucumber radishes @tomato"),
      herb: allowAccent([MILD_HERBS, "green-onions"]),
    },
    steps: [
      "{bread+topping:raw}. Spread {spread} thickly over {bread}.",
      `[Top with {topping}.|Add a drizzle of oil and a pinch of salt.] ${FINISH_WITH_HERB}`,
    ],
  },
  {
    id: "smashed-avocado",
    kind: "dip",
    cuisine: "Mexican",
    minutes: 5,
    title: "Smashed {avocado}[ with {tomato+bread:name}]",
    slots: {
      avocado: requireMain("avocados"),
      tomato: allowMain("@tomato"),
      citrus: allowAccent("limes lemons"),
      herb: allowAccent("cilantro green-onions"),
      chilli: allowAccent(CHILLI),
      bread: allowMain([OPEN_SANDWICH_BASES, "tortilla-chips"]),
    },
    steps: [
      "Scoop out {avocado} and crush with [the juice of {citrus} and ]a good pinch of salt.",
      "{tomato+herb+chilli:dice}. [Fold in {tomato+herb+chilli}.] [Serve with {bread}.|Drizzle with oil and eat straight away.]",
    ],
  },
  {
    id: "tomato-bread",
    cuisine: "Spanish",
    minutes: 10,
    title: "Juicy {tomato:name} on {bread:name}",
    slots: {
      tomato: requireMain("@tomato"),
      bread: requireMain(SAVOURY_BREAD),
      garlic: allowAccent("garlic"),
      herb: allowMain("basil"),
      topping: allowMain("prosciutto anchovies sardines"),
    },
    steps: [
      `{tomato+herb:dice}. {garlic:raw}. Mix with ${EXTRA_OIL} and a good pinch of salt, and leave for 5 minutes.`,
      "{bread+topping:raw}. Spoon {tomato} and all the juices over {bread}[ and top with {topping}].",
    ],
  },
  {
    id: "sweet-bread",
    meal: "breakfast",
    cuisine: "Home",
    minutes: 5,
    title: "{bread:name} spread with {spread:name}[ and {fruit:name}]",
    slots: {
      bread: requireMain([
        SLICED_BREAD,
        "brioche bagels croissants scones banana-bread rice-cakes",
      ]),
      spread: requireMain([
        "peanut-butter @sweet-spread -syrup -chocolate-syrup -maple-syrup mascarpone",
        BUTTER,
      ]),
      fruit: allowMain("bananas strawberries raspberries"),
    },
    steps: [
      "{bread+fruit:raw}. Spread {spread} over {bread}, right to the edges[, and top with {fruit}].",
    ],
  },
  {
    id: "creamy-dip",
    kind: "dip",
    meal: "snack",
    cuisine: "Greek",
    minutes: 5,
    title: "Creamy {flavour} dip[ with {veg+bread:name}]",
    slots: {
      base: requireMain(
        "greek-yogurt @plain-yogurt sour-cream creme-fraiche cream-cheese cottage-cheese quark ricotta",
      ),
      flavour: requireMain("@soft-herb green-onions cucumber pesto harissa"),
      garlic: allowAccent("garlic"),
      veg: allowMain(DIPPING_VEGETABLES),
      bread: allowMain(DIPPING_BREAD),
    },
    steps: [
      "{flavour:dice}. {garlic:raw}. Stir {flavour+garlic} into {base} with a good pinch of salt.",
      "Drizzle with oil. [Cut {veg} into pieces for dipping.] [Serve with {bread}.]",
    ],
  },
  {
    id: "dip-plate",
    kind: "platter",
    meal: "snack",
    cuisine: "Middle Eastern",
    minutes: 5,
    title: "{dip:name} with {dipper:name} for dipping",
    slots: {
      dip: requireMain("hummus @dip aioli"),
      dipper: requireMain([DIPPING_VEGETABLES, "cherry-tomatoes @flatbread", SAVOURY_BREAD], 2),
      olives: allowAccent("olives"),
    },
    steps: [
      "Cut {dipper} into pieces that are easy to pick up.",
      "Spoon {dip} into a bowl and set it in the middle[, with {olives}].",
    ],
  },
  {
    id: "grazing-plate",
    kind: "platter",
    meal: "snack",
    cuisine: "French",
    minutes: 5,
    title: "{main+accompaniment} grazing plate",
    slots: {
      main: requireMain(
        "@melting-cheese -shredded-cheese @hard-cheese brie camembert blue-cheese goat-cheese burrata string-cheese cheese-curds @deli-meat pate hard-boiled-eggs",
        2,
      ),
      accompaniment: requireMain(
        [
          "grapes apples pears figs celery cherry-tomatoes cucumber radishes crackers",
          SAVOURY_BREAD,
        ],
        3,
      ),
      pickle: allowAccent("pickles olives chutney pickled-onions"),
    },
    steps: [
      "{accompaniment:raw}. Set out {main} on a board, and arrange {accompaniment+pickle} alongside.",
    ],
  },
  {
    id: "deli-plate",
    kind: "platter",
    cuisine: "Home",
    minutes: 5,
    title: "A cold plate of {main:name}[ with {salad+bread:name}]",
    slots: {
      main: requireMain(
        "@ready-seafood pickled-herring prepared-salad pasta-salad chicken-salad tuna-salad potato-salad egg-salad coleslaw quiche cottage-cheese",
      ),
      salad: allowMain([SALAD_LEAVES, "cucumber @tomato radishes avocados"], 2),
      bread: allowMain(["crackers", SAVOURY_BREAD]),
    },
    steps: [
      "{salad:raw}. [Toss {salad} with a little oil and salt.] Divide {main} between plates, straight from the fridge[, and add {salad+bread}].",
    ],
  },
  {
    id: "green-sauce",
    kind: "dip",
    meal: "side",
    cuisine: "Argentinian",
    minutes: 5,
    title: "Green {herb} drizzle",
    slots: {
      herb: requireMain("@soft-herb", 2),
      garlic: allowAccent("garlic"),
      citrus: allowAccent("@sour-citrus"),
      capers: allowAccent("capers"),
    },
    steps: [
      "Chop {herb+garlic+capers} very finely. Stir in {=2 tbsp} oil[, the juice of {citrus}] and a good pinch of salt.",
      "Spoon over whatever you are eating tonight. Keep the rest in the fridge and use within two days.",
    ],
  },
]);
