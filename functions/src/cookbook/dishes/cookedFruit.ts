import {
  allowAccent,
  allowMain,
  defineDishes,
  requireAccent,
  requireBatch,
  requireMain,
} from "../defineDishes";
import {
  BAKING_FRUIT,
  BUTTER,
  DESSERT_TOPPINGS,
  NUTS,
  SUGAR,
  SWEETENERS,
  SYRUPS,
} from "./foodGroups";
import { BUTTER_OR_OIL, HOT_OVEN } from "./phrases";

export const COOKED_FRUIT_DISHES = defineDishes(
  { meal: "dessert", type: "recipe", kind: "sweet" },
  [
    {
      id: "poached-sharp-fruit",
      cuisine: "British",
      minutes: 15,
      title: "Sweet poached {fruit:name}",
      slots: {
        fruit: requireMain("rhubarb quince cranberries"),
        sweet: requireAccent([SUGAR, SYRUPS]),
        topping: allowMain(DESSERT_TOPPINGS),
      },
      steps: [
        "{fruit:cut}. Dissolve {sweet=2 tbsp} in {=75 ml} water over a medium heat.",
        "Add {fruit}, cover and simmer gently for {fruit:boil}, until tender.",
        "Cool a little in the pan and serve with the juices[ and {topping}].",
      ],
    },
    {
      id: "compote",
      cuisine: "French",
      minutes: 10,
      title: "Warm {fruit} compote[ with {topping:name}]",
      slots: {
        fruit: requireBatch([BAKING_FRUIT, "mangoes"], 2),
        sweet: allowAccent(SWEETENERS),
        spice: allowAccent("cinnamon vanilla-extract"),
        topping: allowMain([DESSERT_TOPPINGS, "flavored-yogurt rice-pudding ricotta quark"]),
      },
      steps: [
        "{fruit:chunk}. Put {fruit+sweet+spice} in a small pan with {=1 tbsp} water.",
        "Cover and simmer over a medium-low heat for {fruit:boil}, until soft and juicy.",
        "[Serve warm with {topping}.|Eat warm, or chill and use within three days.]",
      ],
    },
    {
      id: "caramelised-fruit",
      cuisine: "French",
      minutes: 10,
      title: "Pan-caramelised {fruit:name}[ with {topping:name}]",
      slots: {
        fruit: requireMain("bananas apples pears peaches nectarines plums apricots figs pineapple"),
        butter: allowAccent(BUTTER),
        sweet: allowAccent(SWEETENERS),
        topping: allowMain([DESSERT_TOPPINGS, "pancakes waffles"]),
        nuts: allowAccent(NUTS),
      },
      steps: [
        `{fruit:cut}. Heat ${BUTTER_OR_OIL} in a frying pan over a medium-high heat.`,
        "Fry for {fruit:fry}, turning once, until golden. [Add {sweet} and bubble for 1 minute.]",
        "Add a tiny pinch of salt and serve warm[, with {topping+nuts}].",
      ],
    },
    {
      id: "roast-fruit",
      cuisine: "Italian",
      minutes: 20,
      title: "Jammy roast {fruit:name}[ with {topping:name}]",
      slots: {
        fruit: requireBatch("@stone-fruit grapes pears strawberries", 2),
        sweet: allowAccent(SYRUPS),
        topping: allowMain([DESSERT_TOPPINGS, "ricotta"]),
      },
      steps: [
        `${HOT_OVEN} {fruit:cut}.`,
        "Spread in a snug baking dish with [{sweet} and ]a splash of water. Roast for {fruit:roast}, until slumped and sticky.",
        "Serve warm with the juices[ and {topping}].",
      ],
    },
    {
      id: "grilled-citrus",
      cuisine: "American",
      minutes: 10,
      title: "Grilled {fruit:name}[ with {sweet+topping:name}]",
      slots: {
        fruit: requireMain("@sweet-citrus"),
        sweet: allowAccent([SYRUPS, "brown-sugar"]),
        spice: allowAccent("cinnamon"),
        topping: allowMain("@plain-yogurt mascarpone"),
      },
      steps: [
        "Heat the grill to high. Peel {fruit}, cut into thick rounds and lay on a foil-lined tray.",
        "[Top with {sweet+spice}.] Grill for 5 minutes, until hot and caught at the edges.",
        "Serve warm with the juices[ and {topping}].",
      ],
    },
    {
      id: "fruit-in-juice",
      cuisine: "French",
      minutes: 25,
      title: "{fruit:name} poached in {liquid:name}",
      slots: {
        fruit: requireMain("pears apples peaches nectarines plums"),
        liquid: requireMain("orange-juice apple-juice cranberry-juice grape-juice juice"),
        spice: allowAccent("cinnamon vanilla-extract"),
        topping: allowAccent(DESSERT_TOPPINGS),
      },
      steps: [
        "{fruit:cut}. Put in a snug pan with {liquid+spice}.",
        "Simmer over a medium-low heat for {fruit:boil}, until tender, and lift into bowls.",
        "Boil the liquid for 6 minutes, until syrupy, and pour it over. [Serve with {topping}.]",
      ],
    },
  ],
);
