import { allowAccent, allowMain, defineDishes, requireAccent, requireMain } from "../defineDishes";
import {
  BULB_ONIONS,
  CURRY_SIDES,
  CURRY_SPICES,
  DARK_BEANS,
  GRAINS,
  SAVOURY_BREAD,
  SMOKY_SPICES,
  SWEET_ROOTS,
  WARM_SPICES,
  WOK_AROMATICS,
} from "./foodGroups";
import { COOK_SIDE, EXTRA_OIL, HEAT_SIDE, OIL, SERVE_WITH_SIDE, START_SIDE } from "./phrases";

export const PULSE_DISHES = defineDishes({ meal: "dinner", type: "recipe", kind: "stew" }, [
  {
    id: "coconut-lentils",
    kind: "curry",
    cuisine: "Sri Lankan",
    minutes: 30,
    title: "Mild, creamy {lentils:name}[ with {veg:name}]",
    slots: {
      lentils: requireMain("red-lentils"),
      coconut: requireMain("coconut-milk"),
      aromatic: requireAccent([BULB_ONIONS, WOK_AROMATICS], 2),
      veg: allowMain(SWEET_ROOTS),
      spice: allowAccent("turmeric cumin"),
      side: allowMain(CURRY_SIDES),
    },
    steps: [
      `{aromatic+veg:dice}. Soften in ${OIL} over a medium heat for 3 minutes.`,
      `{lentils:cut} and add with {coconut+spice}, then {=150 ml} water. Simmer for {lentils:boil}, stirring, until soft. ${COOK_SIDE}`,
      `Beat {lentils} with a spoon until creamy, and season well with salt. ${SERVE_WITH_SIDE}`,
    ],
  },
  {
    id: "bean-curry",
    kind: "curry",
    cuisine: "Indian",
    minutes: 25,
    title: "Store-cupboard {beans} curry",
    slots: {
      beans: requireMain("chickpeas @tinned-pulse"),
      sauce: requireMain("canned-tomatoes tomato-sauce coconut-milk"),
      spice: requireAccent([CURRY_SPICES, "cumin"]),
      onion: allowAccent(BULB_ONIONS),
      aromatic: allowAccent(WOK_AROMATICS),
      side: allowMain(CURRY_SIDES),
    },
    steps: [
      `{onion+aromatic+beans:dice}. Warm ${EXTRA_OIL} over a medium heat[ and fry {onion} for 8 minutes]. Stir in {aromatic+spice} for 1 minute.`,
      `Add {beans+sauce} with a good pinch of salt and simmer for 15 minutes. ${COOK_SIDE}`,
      `Crush a few spoonfuls of the curry to thicken it. ${SERVE_WITH_SIDE}`,
    ],
  },
  {
    id: "bean-burritos",
    kind: "wrap",
    cuisine: "Mexican",
    minutes: 15,
    title: "Crushed {beans:name}[ with {meat:name}] in toasted {wraps:name}",
    slots: {
      beans: requireMain([DARK_BEANS, "refried-beans"]),
      wraps: requireMain("tortillas"),
      flavour: requireAccent(["salsa", SMOKY_SPICES, "hot-sauce sriracha"]),
      meat: allowMain("chorizo @bacon smoked-sausage"),
      onion: allowAccent(BULB_ONIONS),
    },
    steps: [
      `{onion+meat+beans:dice}. Warm ${EXTRA_OIL} over a medium heat[ and fry {onion+meat} for {onion+meat:fry}].`,
      "Add {beans+flavour} with salt and a splash of water. Cook for 6 minutes, crushing, until thick.",
      "Divide between {wraps=2}, roll up and brown in the wiped pan for 1 minute a side.",
    ],
  },
  {
    id: "crisp-chickpea-grains",
    kind: "bowl",
    cuisine: "Moroccan",
    minutes: 20,
    title: "Spice-fried {beans:name} over {side:name}",
    slots: {
      beans: requireMain("chickpeas white-beans"),
      side: requireMain(GRAINS),
      spice: requireAccent([WARM_SPICES, "curry-powder"]),
      onion: allowAccent(BULB_ONIONS),
      topping: allowAccent("raisins dried-apricots almonds", 2),
      sauce: allowAccent("@plain-yogurt hummus tzatziki"),
    },
    steps: [
      `${START_SIDE} {onion+beans+topping:cut}.`,
      "Fry {beans+onion} in {=1.5 tbsp} oil over a medium-high heat for 8 minutes, until golden. Stir in {spice+topping} and season with salt.",
      "Spoon over {side} with all the oil from the pan. [Top with {sauce=2 tbsp}.]",
    ],
  },
  {
    id: "cowboy-beans",
    cuisine: "American",
    minutes: 15,
    title: "Campfire {meat:name} with {beans:name}",
    slots: {
      beans: requireMain("baked-beans"),
      meat: requireMain("@bacon @cooked-sausage"),
      onion: allowAccent(BULB_ONIONS),
      flavour: allowAccent("barbecue-sauce paprika mustard"),
      side: allowMain([SAVOURY_BREAD, "tortillas"]),
    },
    steps: [
      `{onion+meat:cut}. Fry in ${OIL} over a medium heat for {onion+meat:fry}, until browned.`,
      `Stir in {beans+flavour} and simmer for 6 minutes, until thick. ${HEAT_SIDE}`,
      `Ladle {beans} into bowls. ${SERVE_WITH_SIDE}`,
    ],
  },
]);
