import { allowAccent, allowMain, defineDishes, requireMain } from "../defineDishes";
import {
  BUTTER,
  HOT_SAUCES,
  MELTING_CHEESE,
  PASTA,
  PASTA_CHEESE,
  PEAS,
  SAVOURY_BREAD,
  SIDE_RICE,
} from "./foodGroups";
import {
  BOIL_PASTA,
  COOK_SIDE,
  FINISH_WITH_CHEESE,
  FINISH_WITH_HERB,
  HEAT_SIDE,
  MODERATE_OVEN,
  OIL,
  SERVE_WITH_SALAD,
  START_SIDE,
} from "./phrases";

export const LEFTOVER_DISHES = defineDishes({ meal: "dinner", type: "recipe", kind: "reheat" }, [
  {
    id: "second-night-pot",
    cuisine: "Home",
    minutes: 15,
    title: "Second-night {pot:name}[ with {greens+side:name}]",
    slots: {
      pot: requireMain("curry dal chili-con-carne stew"),
      greens: allowMain(["spinach kale", PEAS]),
      side: allowMain([SIDE_RICE, "flatbread"]),
    },
    steps: [
      `${START_SIDE} tip {pot} into a pan with a splash of water and bring to a simmer over a medium heat.`,
      `Cover and simmer for 8 minutes, stirring now and then, until steaming hot right through. ${HEAT_SIDE}`,
      "{greens:cut}. [Stir {greens} into {pot} for {greens:boil}.] Taste for salt and serve[ with {side}].",
    ],
  },
  {
    id: "second-night-soup",
    kind: "soup",
    cuisine: "Home",
    minutes: 10,
    title: "A hot bowl of {soup:name}[ with {side:name}]",
    slots: {
      soup: requireMain("canned-soup soup vegetable-soup"),
      side: allowMain([SAVOURY_BREAD, "bread-rolls"]),
      butter: allowAccent(BUTTER),
    },
    steps: [
      "Pour {soup} into a pan and bring to a simmer over a medium heat, adding water if it is too thick.",
      `Simmer for 4 minutes, stirring, until steaming hot right through. ${COOK_SIDE}`,
      "Taste for salt and ladle into warm bowls. [Serve with {side}[ and {butter}].|Stir in {butter=5 g} for richness.]",
    ],
  },
  {
    id: "second-night-sauce",
    kind: "pasta",
    cuisine: "Italian",
    minutes: 15,
    title: "{pasta:name} with second-day {sauce:name}",
    slots: {
      sauce: requireMain("bolognese-sauce cooked-vegetables"),
      pasta: requireMain([PASTA, "gnocchi"]),
      cheese: allowAccent(PASTA_CHEESE),
    },
    steps: [
      BOIL_PASTA,
      "Meanwhile, simmer {sauce} with a splash of water over a medium heat for 8 minutes, until steaming hot.",
      `Toss together, loosening with the saved water. ${FINISH_WITH_CHEESE}`,
    ],
  },
  {
    id: "second-night-bake",
    cuisine: "Home",
    minutes: 35,
    title: "{bake:name}, bubbling again",
    slots: {
      bake: requireMain("lasagna casserole macaroni-and-cheese pasta-dish meatloaf burritos"),
      cheese: allowAccent([MELTING_CHEESE, "@hard-cheese"]),
      salad: allowMain("@salad-leaf"),
    },
    steps: [
      `${MODERATE_OVEN} Put {bake} in a baking dish, sprinkle with water and cover with foil.`,
      `Bake for 20 minutes, then uncover. ${FINISH_WITH_CHEESE}`,
      `Bake for 10 more minutes, until steaming hot in the middle. ${SERVE_WITH_SALAD}`,
    ],
  },
  {
    id: "second-night-crisp",
    cuisine: "Home",
    minutes: 20,
    title: "Re-crisped {food:name}[ with {salad:name}]",
    slots: {
      food: requireMain("pizza quiche pie fried-chicken"),
      salad: allowMain("@salad-leaf @tomato cucumber", 2),
    },
    steps: [
      `${MODERATE_OVEN} Let a tray heat up inside.`,
      "Lay {food} on the hot tray and bake for 12 minutes, or longer if thick, until steaming hot in the middle.",
      "{salad:raw}. [Toss {salad} with a little oil and salt and serve on the side.|Cool on a rack for 1 minute, so that the underside stays crisp.]",
    ],
  },
  {
    id: "second-night-pan",
    cuisine: "Home",
    minutes: 10,
    title: "Pan-revived {food:name}[ with a fried {eggs}]",
    slots: {
      food: requireMain("rice-dish noodle-dish stir-fry cooked-grains cooked-vegetables"),
      eggs: allowAccent("eggs"),
      herb: allowAccent("green-onions chives"),
    },
    steps: [
      `Heat ${OIL} in a wide pan over a medium-high heat. Add {food} and a splash of water, and cover for 3 minutes.`,
      "Uncover and fry for 4 minutes, stirring, until steaming hot right through. Tip into bowls.",
      `[Fry {eggs=1} in the same pan for 4 minutes, until set, and slide on top.|Taste for salt and eat straight away.] ${FINISH_WITH_HERB}`,
    ],
  },
  {
    id: "potstickers",
    meal: "lunch",
    cuisine: "Chinese",
    minutes: 15,
    title: "Crisp-bottomed {dumplings:name}",
    slots: { dumplings: requireMain("dumplings"), sauce: allowAccent(["soy-sauce", HOT_SAUCES]) },
    steps: [
      `Fry {dumplings} in ${OIL} over a medium heat for 2 minutes, until golden underneath.`,
      "Add a good splash of water, cover and steam for 6 minutes, until cooked and hot in the middle.",
      "Uncover and fry until dry and crisp again. [Serve with {sauce}.]",
    ],
  },
  {
    id: "reheated-leftovers",
    meal: "lunch",
    cuisine: "Home",
    minutes: 10,
    title: "{food:name}, piping hot",
    slots: {
      food: requireMain(
        "leftovers takeout ready-meal unlisted-cooked bolognese-sauce porridge baked-beans",
      ),
    },
    steps: [
      "Spread {food} evenly in a microwave-safe dish, without any foil. Sprinkle with water and cover loosely.",
      "Microwave on full power for 2 minutes, stir or turn, and repeat until steaming hot right through.",
      "Stand for 1 minute so that the heat evens out, then eat straight away.",
    ],
  },
  {
    id: "refreshed-bakes",
    meal: "snack",
    cuisine: "Home",
    minutes: 10,
    title: "Oven-fresh {bake:name}",
    slots: {
      bake: requireMain(
        "@sweet-bakery -cake -donuts brioche crumpets pancakes waffles cornbread garlic-bread fruit-pie fries unlisted-bakery",
      ),
    },
    steps: [
      `${MODERATE_OVEN} Spread {bake} out on a tray.`,
      "Bake for 8 minutes, until hot in the middle and crisp at the edges. Cover with foil if the top darkens.",
      "Cool for 2 minutes and eat warm.",
    ],
  },
]);
