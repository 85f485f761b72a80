import { allowAccent, allowMain, defineDishes, requireAccent, requireMain } from "../defineDishes";
import {
  BUTTER,
  CARROTS,
  CHILLI,
  CRISP_LETTUCE,
  GARLIC,
  MAYONNAISE,
  MILD_HERBS,
  NUTS,
  PASTA_CHEESE,
  PEAS,
  ROASTING_HERBS,
  ROASTING_VEGETABLES,
  SALAD_CHEESE,
  SALAD_LEAVES,
  SAVOURY_MILK,
  STEW_ROOTS,
  VINEGAR,
  WARM_SPICES,
  WOK_AROMATICS,
} from "./foodGroups";
import {
  BUTTER_OR_OIL,
  EXTRA_OIL,
  FINISH_WITH_CHEESE,
  FINISH_WITH_CITRUS,
  FINISH_WITH_HERB,
  HOT_OVEN,
  OIL,
} from "./phrases";

export const SIDE_DISHES = defineDishes({ meal: "side", type: "recipe", kind: "vegetables" }, [
  {
    id: "roast-vegetables",
    cuisine: "Home",
    minutes: 20,
    title: "Caramelised roast {veg:name}",
    slots: {
      veg: requireMain(
        [
          ROASTING_VEGETABLES,
          "@root @potato @onion eggplant radishes chayote jerusalem-artichokes",
        ],
        3,
      ),
      flavour: allowAccent([ROASTING_HERBS, WARM_SPICES]),
      cheese: allowAccent([SALAD_CHEESE, "@hard-cheese"]),
    },
    steps: [
      `${HOT_OVEN} {veg:chunk}.`,
      `Toss on a large tray with ${EXTRA_OIL}[, {flavour}] and a good pinch of salt, and spread out in one layer.`,
      `Roast for {veg:roast}, turning once, until tender and browned at the edges. ${FINISH_WITH_CHEESE}`,
    ],
  },
  {
    id: "blistered-vegetables",
    cuisine: "Home",
    minutes: 10,
    title: "Pan-charred {veg:name}",
    slots: {
      veg: requireMain(
        "@mushroom @tomato @brassica @cabbage zucchini bell-peppers green-beans asparagus snap-peas baby-corn okra corn-on-the-cob lotus-root vegetables",
        2,
      ),
      garlic: allowAccent(GARLIC),
      citrus: allowAccent("lemons"),
      cheese: allowAccent("@hard-cheese feta"),
    },
    steps: [
      `{veg+garlic:cut}. Heat ${OIL} in a wide pan over a high heat.`,
      "Fry {veg} for {veg:fry}, stirring only now and then, until browned and just tender. [Add {garlic} for the last minute.]",
      `Season with salt and tip onto a plate. ${FINISH_WITH_CITRUS} ${FINISH_WITH_CHEESE}`,
    ],
  },
  {
    id: "wilted-greens",
    cuisine: "Italian",
    minutes: 10,
    title: "[{garlic:if}Garlicky|Just-wilted] {greens:name}",
    slots: {
      greens: requireMain("@cooking-greens arugula watercress salad-greens radicchio", 2),
      garlic: allowAccent(GARLIC),
      chilli: allowAccent(CHILLI),
      citrus: allowAccent("lemons"),
    },
    steps: [
      `{greens+garlic+chilli:cut}. Warm ${OIL} in a large pan over a medium heat[ and sizzle {garlic+chilli} for 1 minute].`,
      "Add {greens} by the handful with a splash of water and cook for {greens:fry}, turning, until tender.",
      `Season with salt and finish with a drizzle of oil. ${FINISH_WITH_CITRUS}`,
    ],
  },
  {
    id: "flash-fried-salad-vegetables",
    kind: "stir-fry",
    cuisine: "Chinese",
    minutes: 10,
    title: "Cantonese-style stir-fried {veg:name}",
    slots: {
      veg: requireMain([CRISP_LETTUCE, "cucumber celery bean-sprouts bok-choy napa-cabbage"]),
      aromatic: allowAccent(WOK_AROMATICS, 2),
      sauce: allowAccent("oyster-sauce soy-sauce"),
      seeds: allowAccent("sesame-seeds sesame-oil"),
    },
    steps: [
      `{veg+aromatic:cut}. Heat ${OIL} in a wok until very hot.`,
      "Stir-fry {veg+aromatic} for {veg:fry}, until hot through but still crunchy.",
      "Season with [{sauce}|a good pinch of salt][, add {seeds}] and serve at once.",
    ],
  },
  {
    id: "braised-spring-vegetables",
    cuisine: "French",
    minutes: 10,
    title: "Gently braised {veg+lettuce:name}",
    slots: {
      veg: requireMain([PEAS, CARROTS, "fava-beans edamame leeks fennel celery green-onions"]),
      lettuce: allowMain("lettuce romaine-lettuce"),
      butter: allowAccent(BUTTER),
      herb: allowAccent([MILD_HERBS, "mint"]),
    },
    steps: [
      `{veg+lettuce:chunk}. Put {veg} in a pan with ${BUTTER_OR_OIL}, {=50 ml} water and a pinch of salt.`,
      "Cover and simmer over a medium-low heat for {veg:boil}, until tender.",
      `Uncover[, add {lettuce}] and bubble for 2 minutes, until glossy. ${FINISH_WITH_HERB}`,
    ],
  },
  {
    id: "warm-dressed-leaves",
    kind: "salad",
    cuisine: "American",
    minutes: 10,
    title: "{leaves:name} with sizzling {topping:name}",
    slots: {
      leaves: requireMain(SALAD_LEAVES),
      topping: requireMain(
        "@bacon chorizo @mushroom halloumi cherry-tomatoes asparagus zucchini bell-peppers chickpeas cooked-potatoes",
      ),
      vinegar: allowAccent([VINEGAR, "vinaigrette"]),
      nuts: allowAccent(NUTS),
    },
    steps: [
      "[{leaves:raw} into|Put {leaves} in] a large bowl. {topping:cut}.",
      `Fry {topping} in ${EXTRA_OIL} over a medium-high heat for {topping:fry}, until well browned. [Add {nuts} for the last minute.]`,
      "Tip into the bowl with the hot oil[ and {vinegar}], toss, taste for salt and eat at once.",
    ],
  },
  {
    id: "root-mash",
    cuisine: "British",
    minutes: 25,
    title: "Soft, creamy mashed {root:name}",
    slots: {
      root: requireMain(["potatoes sweet-potatoes cauliflower", STEW_ROOTS], 2),
      dairy: requireAccent([BUTTER, "@cream cream-cheese", SAVOURY_MILK]),
      herb: allowAccent("chives green-onions parsley"),
    },
    steps: [
      "{root:chunk}. Boil in salted water for {root:boil}, or until completely soft.",
      "Drain and leave to steam dry for 2 minutes.",
      `Mash with {dairy=2 tbsp} and taste for salt. ${FINISH_WITH_HERB}`,
    ],
  },
  {
    id: "boiled-and-fried-tubers",
    cuisine: "Caribbean",
    minutes: 45,
    title: "Twice-cooked {root:name}",
    slots: {
      root: requireMain("cassava taro"),
      garlic: allowAccent("garlic"),
      citrus: allowAccent("@sour-citrus"),
    },
    steps: [
      "{root:chunk}, removing any woody core. Boil in plenty of salted water for {root:boil}, until completely soft. Never taste it raw.",
      `Drain, throw the water away, and fry in ${EXTRA_OIL} over a medium-high heat for 8 minutes, until golden. [{garlic:cut} and add for the last minute.]`,
      `Sprinkle generously with salt. ${FINISH_WITH_CITRUS}`,
    ],
  },
  {
    id: "fried-plantains",
    cuisine: "Caribbean",
    minutes: 15,
    title: "Golden fried {plantains:name}",
    slots: { plantains: requireMain("plantains"), citrus: allowAccent("limes") },
    steps: [
      "Peel {plantains} and cut on the slant into 1 cm slices.",
      `Fry in ${EXTRA_OIL} over a medium heat for 4 minutes a side, until deep golden and tender.`,
      `Drain on kitchen paper and sprinkle with salt. ${FINISH_WITH_CITRUS}`,
    ],
  },
  {
    id: "whole-artichokes",
    cuisine: "French",
    minutes: 40,
    title: "{artichokes:name}, leaf by leaf",
    slots: { artichokes: requireMain("artichokes"), dip: allowAccent(["vinaigrette", MAYONNAISE]) },
    steps: [
      "Cut the stalk and the spiky top from {artichokes}.",
      "Simmer in salted water for 35 minutes, until a leaf pulls away easily. Drain upside down.",
      "Dip each leaf in [{dip}|salted oil] and scrape off the flesh with your teeth. Discard the hairy choke and eat the heart.",
    ],
  },
  {
    id: "spaghetti-squash",
    cuisine: "American",
    minutes: 45,
    title: "Roast {squash} strands",
    slots: {
      squash: requireMain("spaghetti-squash"),
      sauce: allowAccent("pesto butter"),
      cheese: allowAccent(PASTA_CHEESE),
    },
    steps: [
      `${HOT_OVEN} Halve and deseed {squash} and rub with oil and salt.`,
      "Roast cut side down for 40 minutes, until tender.",
      `Rake into strands with a fork and toss with [{sauce}|a little oil]. ${FINISH_WITH_CHEESE}`,
    ],
  },
  {
    id: "plain-roast-produce",
    cuisine: "Home",
    minutes: 30,
    title: "Simply roasted {produce:label}",
    slots: { produce: requireMain("unlisted-produce") },
    steps: [
      `${HOT_OVEN} Wash {produce}, remove any tough skin, stones or pips, and cut into bite-sized pieces.`,
      `Toss on a tray with ${OIL}, adding a pinch of salt unless it is a sweet fruit.`,
      "Roast for 20 minutes, or until completely tender, checking halfway.",
    ],
  },

  {
    id: "wedges-and-dip",
    cuisine: "Spanish",
    minutes: 30,
    title: "Crisp {veg:name} to dip in {dip:name}",
    slots: {
      dip: requireMain([MAYONNAISE, "ranch-dressing cheese-dip guacamole salsa"]),
      veg: requireMain("@potato cauliflower broccoli parsnips asparagus zucchini bell-peppers"),
      spice: allowAccent("paprika"),
    },
    steps: [
      `${HOT_OVEN} {veg:chunk}. Toss with ${EXTRA_OIL}[, {spice}] and salt.`,
      "Roast well apart on a tray for {veg:roast}, turning once, until browned.",
      "Pile onto a plate and serve hot, with {dip} in a bowl.",
    ],
  },
]);
