import { allowAccent, allowMain, defineDishes, requireMain } from "../defineDishes";
import {
  BULB_ONIONS,
  CARROTS,
  FLATBREADS,
  GRAINS,
  GREENS,
  MINCE,
  ONIONS,
  PAN_VEGETABLES,
  SAVOURY_BREAD,
  SIDE_RICE,
  TOFU,
  WHITE_POTATOES,
} from "./foodGroups";
import {
  COOK_SIDE,
  EXTRA_OIL,
  FINISH_WITH_CITRUS,
  HEAT_SIDE,
  HOT_OVEN,
  OIL,
  SERVE_WITH_SIDE,
  START_SIDE,
} from "./phrases";

export const SIMPLE_PROTEIN_DISHES = defineDishes(
  { meal: "lunch", type: "recipe", kind: "pan-fry" },
  [
    {
      id: "mince-patties",
      meal: "dinner",
      cuisine: "Danish",
      minutes: 20,
      title: "Crusty {mince} rissoles[ with {veg:name}]",
      slots: {
        mince: requireMain(MINCE),
        veg: allowMain(
          [PAN_VEGETABLES, BULB_ONIONS, CARROTS, "green-beans cabbage @tomato spinach"],
          2,
        ),
        flavour: allowAccent("dried-herbs dried-oregano paprika cumin worcestershire-sauce"),
        sauce: allowAccent("mustard ketchup barbecue-sauce"),
        side: allowMain([SIDE_RICE, GRAINS, "mashed-potatoes pita-bread"]),
      },
      steps: [
        `${START_SIDE} {veg:cut}. Mix {mince} with [{flavour} and ]{=0.25 tsp} salt, then shape into patties 2 cm thick.`,
        `Fry in ${OIL} over a medium-high heat for {mince:sear} a side, until no pink is left, and lift out. ${HEAT_SIDE}`,
        "[Cook {veg} in the same pan with a splash of water for {veg:fry}.|Loosen the pan with a splash of water and pour over.] Serve hot[, with {side+sauce}].",
      ],
    },
    {
      id: "pan-sausages",
      cuisine: "British",
      minutes: 20,
      title: "Slow-browned {sausage:name}[ with {veg:name}]",
      slots: {
        sausage: requireMain("@raw-sausage"),
        veg: allowMain([ONIONS, "bell-peppers cabbage mushrooms @tomato"], 2),
        sauce: allowAccent("mustard ketchup chutney"),
      },
      steps: [
        `{veg:cut}. Put {sausage} in a frying pan with ${OIL} over a medium heat.`,
        "Fry for 18 minutes, turning often, until deep brown and cooked through[, adding {veg} halfway].",
        "Rest for 2 minutes and serve[ with {sauce}].",
      ],
    },
    {
      id: "crisped-protein",
      cuisine: "Home",
      minutes: 10,
      title: "Pan-crisped {star:name}[ with {veg:name}]",
      slots: {
        star: requireMain([
          TOFU,
          "@bacon @cooked-sausage @cooked-meat @grilling-cheese @deli-meat black-pudding chickpeas cooked-potatoes",
        ]),
        veg: allowMain(
          [
            PAN_VEGETABLES,
            GREENS,
            "cabbage brussels-sprouts green-beans snap-peas bok-choy @tomato",
          ],
          2,
        ),
        side: allowMain([SAVOURY_BREAD, FLATBREADS]),
      },
      steps: [
        `{veg+star:cut}. Heat ${OIL} in a wide pan over a medium-high heat.`,
        "Fry {star} for {star:fry}, turning once or twice, until crisp at the edges and hot right through.",
        "[Add {veg} with a splash of water and cook for {veg:fry}.] Taste before adding salt, and serve hot[ with {side}].",
      ],
    },
    {
      id: "liver-and-onions",
      meal: "dinner",
      cuisine: "British",
      minutes: 15,
      title: "Flash-fried {liver:name}[ with {onion+bacon:name}]",
      slots: {
        liver: requireMain("liver chicken-livers"),
        onion: allowMain(BULB_ONIONS),
        bacon: allowMain("@bacon"),
        side: allowMain([SAVOURY_BREAD, "mashed-potatoes"]),
      },
      steps: [
        `{onion+bacon+liver:cut}. Heat ${EXTRA_OIL} over a medium heat[ and fry {onion+bacon} for 8 minutes].`,
        `Turn the heat to high, add {liver} with a pinch of salt and fry for {liver:fry}, until cooked through. ${COOK_SIDE}`,
        `Add a splash of water to the pan and scrape up the sticky bits. ${SERVE_WITH_SIDE}`,
      ],
    },
    {
      id: "simmered-gammon",
      meal: "dinner",
      kind: "stew",
      cuisine: "Irish",
      minutes: 100,
      title: "Gently simmered {gammon:name}[ with {veg:name}]",
      slots: {
        gammon: requireMain("gammon"),
        veg: allowMain([WHITE_POTATOES, CARROTS, "cabbage leeks"], 3),
        mustard: allowAccent("mustard"),
      },
      steps: [
        "Cover {gammon} with cold water, bring to the boil and drain. Cover with fresh water.",
        "Simmer gently for 1 hour for each kilo, until cooked through. [{veg:chunk}. Add to the pot for the last 20 minutes.]",
        "Rest for 10 minutes, then slice and serve with a ladleful of the cooking water[ and {mustard}].",
      ],
    },
    {
      id: "plain-baked-fish",
      kind: "bake",
      cuisine: "Home",
      minutes: 20,
      title: "Simply baked {fish:name}",
      slots: { fish: requireMain("unlisted-fish"), citrus: allowAccent("lemons") },
      steps: [
        `${HOT_OVEN} {fish:whole}, rub with oil and salt and lay in a baking dish.`,
        "Bake for {fish:roast}, or longer if more than 3 cm thick, until opaque right through.",
        `${FINISH_WITH_CITRUS} Spoon the juices over and serve hot.`,
      ],
    },
    {
      id: "plain-braised-meat",
      kind: "stew",
      cuisine: "Home",
      minutes: 60,
      title: "Simply braised {meat:name}",
      slots: { meat: requireMain("unlisted-meat"), onion: allowAccent(ONIONS) },
      steps: [
        `{onion+meat:chunk}. Season with salt and brown in ${OIL} over a high heat for {meat:fry}.`,
        "Add water to come halfway up, cover and simmer on low until cooked through and tender, up to {meat:boil}.",
        "Lift out the meat, boil the juices until glossy and pour them over.",
      ],
    },
    {
      id: "boiled-eggs",
      kind: "eggs",
      meal: "snack",
      cuisine: "Home",
      minutes: 15,
      title: "A batch of boiled {eggs:name}",
      slots: { eggs: requireMain("eggs") },
      steps: [
        "Lower {eggs} into a pan of boiling water and simmer for 10 minutes.",
        "Drain and cool under cold running water for 2 minutes.",
        "Peel and eat with a pinch of salt, or keep in their shells in the fridge for up to a week.",
      ],
    },
  ],
);
