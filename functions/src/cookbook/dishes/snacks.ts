import { allowAccent, allowMain, defineDishes, requireAccent, requireMain } from "../defineDishes";
import { BUTTER, DARK_BEANS, FLATBREADS, MELTING_CHEESE, SAVOURY_BREAD } from "./foodGroups";
import {
  COOK_SIDE,
  DRESS_WITH_CITRUS,
  EXTRA_OIL,
  FINISH_WITH_CHEESE,
  FINISH_WITH_CITRUS,
  HOT_OVEN,
  MODERATE_OVEN,
  OIL,
} from "./phrases";

export const SNACK_DISHES = defineDishes({ meal: "snack", type: "recipe", kind: "bake" }, [
  {
    id: "loaded-chips",
    cuisine: "Tex-Mex",
    minutes: 15,
    title: "Loaded {chips:name}",
    slots: {
      chips: requireMain("tortilla-chips"),
      cheese: requireMain(MELTING_CHEESE),
      topping: requireMain("salsa guacamole sour-cream avocados @tomato", 3),
      beans: allowMain(DARK_BEANS),
      chilli: allowAccent("jalapenos pickled-jalapenos"),
    },
    steps: [
      `${HOT_OVEN} {cheese+beans+chilli:cut}.`,
      "Spread {chips} on a tray, scatter with {beans+cheese+chilli} and bake for 7 minutes, until melted.",
      "{topping:dice}. Top with {topping} and eat from the tray.",
    ],
  },
  {
    id: "croutons",
    cuisine: "French",
    minutes: 15,
    title: "Crunchy {bread} bites",
    slots: {
      bread: requireMain([SAVOURY_BREAD, "@roll @flatbread"]),
      flavour: allowAccent("dried-herbs dried-oregano paprika zaatar garlic-powder"),
      dip: allowMain("@dip"),
    },
    steps: [
      `${MODERATE_OVEN} Cut {bread} into bite-sized pieces.`,
      `Toss on a tray with ${EXTRA_OIL}[, {flavour}] and a pinch of salt. Bake for 10 minutes, turning once, until golden.`,
      "Leave to cool and crisp. [Serve with {dip}.|Snack on them now, or keep for up to three days in an airtight jar.]",
    ],
  },
  {
    id: "garlic-toasts",
    meal: "side",
    cuisine: "Italian",
    minutes: 10,
    title: "Grilled {bread:name} with {garlic+herb:name}",
    slots: {
      bread: requireMain([
        "baguette",
        SAVOURY_BREAD,
        "bread-rolls burger-buns hot-dog-buns naan pita-bread",
      ]),
      garlic: requireMain("garlic"),
      butter: requireMain(BUTTER),
      herb: allowMain("parsley chives basil herbs"),
      cheese: allowAccent("mozzarella @hard-cheese"),
    },
    steps: [
      "Heat the grill to high. {garlic+herb:cut}. Mash into {butter=25 g} with a pinch of salt.",
      `{bread:raw}. Spread the mixture thickly over {bread}. ${FINISH_WITH_CHEESE}`,
      "Grill for 3 minutes, until golden and sizzling.",
    ],
  },
  {
    id: "baked-cheese",
    cuisine: "French",
    minutes: 20,
    title: "Warm baked {cheese:name}[ with {extra:name}]",
    slots: {
      cheese: requireMain("camembert brie feta goat-cheese ricotta"),
      extra: allowMain("cherry-tomatoes grapes figs"),
      herbs: allowAccent("thyme rosemary dried-oregano"),
      side: allowMain([SAVOURY_BREAD, "crackers pita-bread"]),
    },
    steps: [
      `${HOT_OVEN} Put {cheese+extra} in a snug baking dish.`,
      `Add ${OIL}[ and {herbs}] and bake for 15 minutes, until soft right through.`,
      "Eat hot from the dish[, scooped up with {side}].",
    ],
  },
  {
    id: "lacy-cheese",
    kind: "pan-fry",
    cuisine: "Italian",
    minutes: 10,
    title: "Lacy {cheese} thins",
    slots: { cheese: requireMain("@hard-cheese @melting-cheese -mozzarella -vegan-cheese") },
    steps: [
      `${HOT_OVEN} Line a tray with baking paper. {cheese:cut}.`,
      "Set small, flat heaps of {cheese} well apart on the tray. Bake for 6 minutes, until lacy and golden.",
      "Cool on the tray until crisp enough to snap.",
    ],
  },

  {
    id: "sizzled-herbs",
    kind: "dip",
    meal: "side",
    cuisine: "Chinese",
    minutes: 5,
    title: "Sizzled {herb} oil[ with {side:name}]",
    slots: {
      herb: requireMain("@soft-herb green-onions", 2),
      aromatic: allowAccent("ginger garlic"),
      side: allowMain([SAVOURY_BREAD, FLATBREADS]),
    },
    steps: [
      "Finely chop {herb+aromatic} and put in a heatproof bowl with a good pinch of salt.",
      "Heat {=2 tbsp} oil over a medium heat for 2 minutes, until shimmering, and pour it in. Stand back: it will spit.",
      "[{side:heat} and dip in.|Spoon over whatever you are eating tonight.] Chill the rest and use within two days.",
    ],
  },
  {
    id: "charred-avocado",
    kind: "vegetables",
    cuisine: "Mexican",
    minutes: 10,
    title: "Griddled {avocado} halves[ with {filling:name}]",
    slots: {
      avocado: requireMain("avocados"),
      filling: allowMain("salsa @tomato feta"),
      citrus: allowAccent("@sour-citrus"),
    },
    steps: [
      "Halve and stone {avocado}, leaving the skin on. Brush the cut sides with oil. {filling:dice}.",
      "Cook cut side down in a very hot, dry pan for 2 minutes, until charred.",
      `Sprinkle with salt[ and fill the hollows with {filling}]. ${FINISH_WITH_CITRUS} Eat with a spoon.`,
    ],
  },
  {
    id: "mulled-drink",
    kind: "drink",
    cuisine: "British",
    minutes: 15,
    title: "Mulled {drink:name}",
    slots: {
      drink: requireMain("apple-juice orange-juice cranberry-juice grape-juice juice"),
      flavour: requireAccent("cinnamon ginger oranges lemons", 2),
    },
    steps: [
      "Pour {drink} into a pan. Add {flavour}, slicing anything that is whole.",
      "Heat on low for 10 minutes, without letting it boil.",
      "Strain into mugs and drink hot.",
    ],
  },

  {
    id: "charred-relish",
    kind: "dip",
    meal: "side",
    cuisine: "Mexican",
    minutes: 15,
    title: "Charred {veg} relish",
    slots: {
      veg: requireMain("chili-peppers jalapenos green-onions tomatillos", 2),
      citrus: allowAccent("@sour-citrus"),
      herb: allowAccent("cilantro"),
    },
    steps: [
      "Trim and rinse {veg}. Cook whole in a dry pan over a high heat for 8 minutes, turning, until soft and blackened in spots.",
      `Chop finely[ with {herb}] and stir in ${DRESS_WITH_CITRUS}.`,
      "Spoon a little over anything savoury. Keep the rest in the fridge and use within three days.",
    ],
  },
  {
    id: "roast-garlic",
    kind: "dip",
    meal: "side",
    cuisine: "French",
    minutes: 45,
    title: "Sweet roasted {garlic:name}",
    slots: { garlic: requireMain("garlic"), side: allowMain(SAVOURY_BREAD) },
    steps: [
      `${MODERATE_OVEN} Trim the tips off {garlic}, drizzle with oil and seal in foil.`,
      `Roast for 40 minutes, until golden and soft. ${COOK_SIDE}`,
      "Squeeze from the skins and crush with a pinch of salt. [Spread over {side}.|Stir into tonight's cooking.] Chill any that is left and use within three days.",
    ],
  },
]);
