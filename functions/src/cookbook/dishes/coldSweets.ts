import {
  allowAccent,
  allowMain,
  defineDishes,
  requireAccent,
  requireBatch,
  requireMain,
} from "../defineDishes";
import { FRESH_BERRIES, NUTS, SOFT_FRUIT, SWEETENERS, SYRUPS, TABLE_FRUIT } from "./foodGroups";
import { FINISH_WITH_HERB } from "./phrases";

const SMOOTHIE_FRUIT = [FRESH_BERRIES, "bananas mangoes peaches nectarines cherries"];

export const COLD_SWEET_DISHES = defineDishes({ meal: "breakfast", type: "combo", kind: "bowl" }, [
  {
    id: "yogurt-bowl",
    cuisine: "Greek",
    minutes: 5,
    title: "{yogurt} bowl with {fruit+crunch:name}",
    slots: {
      yogurt: requireMain(
        "greek-yogurt @plain-yogurt flavored-yogurt cottage-cheese quark ricotta",
      ),
      fruit: requireMain([TABLE_FRUIT, "applesauce canned-fruit"], 2),
      crunch: allowAccent(["granola", NUTS, "coconut"]),
      sweet: allowAccent(SYRUPS),
    },
    steps: [
      "{fruit:cut}. Spoon {yogurt} into bowls.",
      "Top with {fruit+crunch}[, then drizzle with {sweet}].",
    ],
  },
  {
    id: "rippled-yogurt",
    cuisine: "Greek",
    minutes: 5,
    title: "{yogurt:name} rippled with {sweet:name}",
    slots: {
      yogurt: requireMain("@plain-yogurt quark ricotta mascarpone rice-pudding"),
      sweet: requireAccent([SYRUPS, "jam marmalade lemon-curd"]),
      crunch: allowAccent(["granola", NUTS]),
    },
    steps: ["Spoon {yogurt} into bowls and swirl in {sweet}. [Scatter with {crunch}.]"],
  },
  {
    id: "fruit-plate",
    meal: "dessert",
    kind: "sweet",
    cuisine: "Home",
    minutes: 5,
    title: "A bowl of fresh {fruit:name}",
    slots: {
      fruit: requireMain([TABLE_FRUIT, "kumquats coconut"], 3),
      citrus: allowAccent("limes"),
      herb: allowAccent("mint"),
    },
    steps: [
      "{fruit+herb:cut}. Tumble {fruit+herb} into a bowl[ with the juice of {citrus}], and eat today.",
    ],
  },
  {
    id: "smoothie",
    kind: "drink",
    cuisine: "American",
    minutes: 5,
    title: "Creamy {fruit} smoothie",
    slots: {
      fruit: requireMain(SMOOTHIE_FRUIT, 2),
      base: requireMain("@milk @plain-yogurt flavored-yogurt kefir buttermilk"),
      extra: allowAccent("oats honey chia-seeds flaxseed"),
    },
    steps: [
      "{fruit:cut}. Put {fruit} in a blender with {base=175 ml}[ and {extra=0.5 tbsp}].",
      "Blend for 1 minute, until smooth, thinning with cold water if you need to.",
    ],
  },
  {
    id: "juice-smoothie",
    kind: "drink",
    cuisine: "American",
    minutes: 5,
    title: "{fruit+greens} blitz",
    slots: {
      fruit: requireMain([SMOOTHIE_FRUIT, "pineapple kiwis papaya pears"], 2),
      juice: requireMain("orange-juice @juice coconut-water"),
      greens: allowMain("spinach"),
      ginger: allowAccent("ginger"),
    },
    steps: [
      "{fruit+greens+ginger:cut}. Put {fruit+greens+ginger} in a blender with {juice=200 ml}.",
      "Blend for 1 minute, until completely smooth, and drink cold.",
    ],
  },
  {
    id: "fruit-cooler",
    kind: "drink",
    meal: "snack",
    cuisine: "Mexican",
    minutes: 5,
    title: "{fruit+herb} agua fresca",
    slots: {
      fruit: requireBatch("@melon pineapple strawberries"),
      citrus: allowAccent("@sour-citrus"),
      herb: allowAccent("mint"),
      sweet: allowAccent(SWEETENERS),
    },
    steps: [
      "{fruit:cut}. Blend with {=150 ml} cold water[, plus {herb+sweet},] until smooth.",
      `Strain into glasses. [Sharpen with the juice of {citrus}.]`,
    ],
  },
  {
    id: "citrus-water",
    kind: "drink",
    meal: "snack",
    cuisine: "Home",
    minutes: 5,
    title: "A jug of {citrus+extra} water",
    slots: {
      citrus: requireBatch("@sour-citrus", 2),
      extra: allowMain("mint ginger cucumber"),
      sweet: allowAccent(SWEETENERS),
      water: allowMain("sparkling-water"),
    },
    steps: [
      "Squeeze {citrus} into a jug[ and stir in {sweet=1 tbsp} until dissolved]. [{extra:cut} and drop in.]",
      "Top up with [{water}, then ]cold water, tasting as you go.",
    ],
  },
  {
    id: "salted-yogurt-drink",
    kind: "drink",
    meal: "snack",
    cuisine: "Turkish",
    minutes: 5,
    title: "Frothy salted {yogurt} cooler",
    slots: { yogurt: requireBatch("@plain-yogurt buttermilk"), herb: allowAccent("mint") },
    steps: [
      "Whisk {yogurt} with the same amount of very cold water and a good pinch of salt, until frothy.",
      `Pour into glasses. ${FINISH_WITH_HERB}`,
    ],
  },
  {
    id: "overnight-oats",
    cuisine: "Swiss",
    minutes: 5,
    title: "Overnight oats[ with {fruit:name}]",
    slots: {
      oats: requireMain("oats"),
      liquid: requireMain("@milk kefir apple-juice"),
      yogurt: allowMain("@plain-yogurt flavored-yogurt"),
      fruit: allowMain([SOFT_FRUIT, "apples pears"]),
      extra: allowAccent([SYRUPS, "raisins chia-seeds"]),
    },
    steps: [
      "{fruit:dice}. Stir {oats+yogurt+fruit+extra} together with {liquid=125 ml}.",
      "Cover, chill overnight and eat for breakfast.",
    ],
  },
  {
    id: "cereal-bowl",
    cuisine: "Home",
    minutes: 5,
    title: "Crunchy {cereal:name} with {fruit+milk:name}",
    slots: {
      cereal: requireMain("granola cereal"),
      milk: requireMain("@milk @plain-yogurt flavored-yogurt kefir"),
      fruit: allowMain(SOFT_FRUIT),
    },
    steps: [
      "{fruit:cut}. Divide {cereal+fruit} between bowls and add {milk=175 ml} just before eating.",
    ],
  },
  {
    id: "fool",
    meal: "dessert",
    kind: "sweet",
    cuisine: "British",
    minutes: 10,
    title: "{fruit} fool",
    slots: {
      fruit: requireMain([FRESH_BERRIES, "mangoes passion-fruit bananas peaches"]),
      cream: requireMain("heavy-cream mascarpone creme-fraiche"),
      sweet: allowAccent(["powdered-sugar", SWEETENERS]),
      crunch: allowAccent("cookies"),
    },
    steps: [
      "{fruit:cut}. Crush {fruit}[ with {sweet}] using a fork.",
      "Whisk {cream} until softly thick, ripple in the fruit and spoon into glasses. [Crumble {crunch=1} on top.]",
    ],
  },
  {
    id: "layered-pudding",
    meal: "dessert",
    kind: "sweet",
    cuisine: "British",
    minutes: 5,
    title: "{cake+fruit} sundae",
    slots: {
      cake: requireMain("cake muffins brownies banana-bread donuts cookies cheesecake"),
      cream: requireMain("custard whipped-cream pudding ice-cream greek-yogurt flavored-yogurt"),
      fruit: allowMain(SOFT_FRUIT),
    },
    steps: ["Break {cake} into pieces. {fruit:cut}.", "Layer in glasses with {cream+fruit}."],
  },
  {
    id: "fruit-and-nut-butter",
    meal: "snack",
    kind: "platter",
    cuisine: "American",
    minutes: 5,
    title: "{fruit} slices with {spread:name}",
    slots: {
      fruit: requireMain("apples bananas pears"),
      spread: requireAccent("peanut-butter almond-butter nut-butter chocolate-spread"),
      topping: allowAccent("granola raisins"),
    },
    steps: ["{fruit:cut}. Top the slices with {spread}[ and scatter with {topping=1 tbsp}]."],
  },
]);
