import type { FreezerMethod } from "../types";

interface FreezerSteps {
  prepare: string;
  thaw: string;
  /** Days that the food keeps in the fridge once thawed. */
  thawedDays: number;
}

/** Freezing instructions, as the user reads them. */
export const FREEZER_METHODS: Record<FreezerMethod, FreezerSteps> = {
  aromatic: {
    prepare: "Peel or trim, then freeze whole or finely chopped in a small bag.",
    thaw: "No need to thaw: grate or chop straight into the pan.",
    thawedDays: 2,
  },
  avocado: {
    prepare: "Scoop out the flesh, mash it and press it flat in a bag with no air left inside.",
    thaw: "Thaw overnight in the fridge, for dips, toast or smoothies.",
    thawedDays: 1,
  },
  bag: {
    prepare: "Press the air out of the bag, seal it and freeze it flat so nothing clumps.",
    thaw: "Shake out what you need and cook it from frozen.",
    thawedDays: 4,
  },
  baked: {
    prepare: "Slice anything large, wrap each piece tightly and seal them all in a bag.",
    thaw: "Thaw in the fridge, still wrapped. A few minutes in a warm oven revives anything without icing or cream.",
    thawedDays: 2,
  },
  "baked-meal": {
    prepare: "Divide into portions, wrap each one tightly and seal them all in a bag.",
    thaw: "Thaw overnight in the fridge, then reheat until steaming hot right through.",
    thawedDays: 1,
  },
  banana: {
    prepare: "Peel, break into chunks and freeze on a lined tray until firm, then tip into a bag.",
    thaw: "Blend from frozen, or thaw for half an hour and mash for baking.",
    thawedDays: 1,
  },
  berry: {
    prepare:
      "Remove any stalks or peel, rinse and dry well. Freeze on a tray until firm, then tip into a bag.",
    thaw: "Use from frozen in smoothies, porridge or baking.",
    thawedDays: 1,
  },
  blanch: {
    prepare:
      "Trim and cut into bite-sized pieces. Boil for 2 minutes, cool in cold water, dry well and bag.",
    thaw: "Cook from frozen, adding a minute or two.",
    thawedDays: 1,
  },
  bread: {
    prepare: "Slice it first, then seal it in a bag with the air pressed out.",
    thaw: "Toast slices from frozen, or thaw them for half an hour on the counter.",
    thawedDays: 3,
  },
  butter: {
    prepare: "Leave it in its wrapper or tub and seal it in a bag, so it doesn't pick up smells.",
    thaw: "Thaw overnight in the fridge.",
    thawedDays: 14,
  },
  citrus: {
    prepare: "Cut into wedges or slices and freeze on a tray until firm, then tip into a bag.",
    thaw: "Drop into drinks from frozen, or thaw for 20 minutes and squeeze.",
    thawedDays: 2,
  },
  "cook-first": {
    prepare:
      "Slice and fry or roast in a little oil until just tender. Cool, then bag in portions.",
    thaw: "Add to the pan or oven from frozen and heat through.",
    thawedDays: 1,
  },
  "cooked-meat": {
    prepare: "Take the meat off any bones, slice or shred it and bag it in meal-sized portions.",
    thaw: "Thaw overnight in the fridge and reheat once, until steaming hot.",
    thawedDays: 1,
  },
  "cooked-rice": {
    prepare:
      "Only freeze rice that was chilled within an hour of cooking. Pack it flat in single portions.",
    thaw: "Reheat from frozen with a splash of water until steaming hot, and only once.",
    thawedDays: 1,
  },
  "cooked-starch": {
    prepare: "Pack it cold in single portions, pressed flat so that it freezes quickly.",
    thaw: "Reheat from frozen, covered and with a splash of water, until steaming hot.",
    thawedDays: 1,
  },
  cream: {
    prepare: "Stir well and pour into a small tub or an ice cube tray, leaving room to expand.",
    thaw: "Thaw in the fridge and whisk. It may be a little grainy, so cook with it.",
    thawedDays: 2,
  },
  crumble: {
    prepare: "Drain if needed, pat dry, crumble and seal in a bag.",
    thaw: "Scatter from frozen over anything you're about to cook.",
    thawedDays: 3,
  },
  cubes: {
    prepare: "Fill an ice cube tray with it, freeze until solid, then tip the cubes into a bag.",
    thaw: "Melt the cubes straight into a hot dish.",
    thawedDays: 2,
  },
  decant: {
    prepare:
      "Never freeze it in the tin or jar. Spoon it into small tubs, leaving 2 cm free for it to expand.",
    thaw: "Thaw overnight in the fridge, or warm it gently from frozen, and stir well.",
    thawedDays: 2,
  },
  dough: {
    prepare: "Wrap tightly in cling film, or leave it in its sealed pack, and put it in a bag.",
    thaw: "Thaw overnight in the fridge before you unroll or shape it.",
    thawedDays: 1,
  },
  egg: {
    prepare:
      "Never freeze eggs in the shell. Beat lightly with a pinch of salt and pour into small tubs.",
    thaw: "Thaw overnight in the fridge and cook until set.",
    thawedDays: 1,
  },
  flatbread: {
    prepare: "Stack with baking paper between each one and seal flat in a bag.",
    thaw: "Warm from frozen in a dry pan or the toaster.",
    thawedDays: 3,
  },
  "fresh-pasta": {
    prepare: "Freeze uncooked, in the sealed pack or spread on a tray until firm and then bagged.",
    thaw: "Boil from frozen, adding a minute or two.",
    thawedDays: 1,
  },
  grate: {
    prepare: "Grate it, or tear it up if it's soft, and freeze it loosely in a bag.",
    thaw: "Use from frozen in anything you cook.",
    thawedDays: 4,
  },
  greens: {
    prepare:
      "Wash, then wilt in boiling water for a minute. Cool, squeeze dry and freeze in small balls.",
    thaw: "Drop into soups, curries or sauces from frozen.",
    thawedDays: 1,
  },
  juice: {
    prepare: "Pour into a plastic bottle or tub, leaving 3 cm free for it to expand.",
    thaw: "Thaw overnight in the fridge and shake well.",
    thawedDays: 3,
  },
  liquid: {
    prepare: "Ladle it cold into tubs in meal-sized portions, leaving 2 cm free for it to expand.",
    thaw: "Thaw overnight in the fridge, then bring to a full simmer.",
    thawedDays: 1,
  },
  meal: {
    prepare: "Divide it cold into meal-sized tubs with tight lids.",
    thaw: "Thaw overnight in the fridge and reheat once, until steaming hot right through.",
    thawedDays: 1,
  },
  milk: {
    prepare: "Pour a little off so it has room to expand, and freeze it in plastic, never glass.",
    thaw: "Thaw in the fridge for a day and shake well.",
    thawedDays: 3,
  },
  mince: {
    prepare: "Divide into meal-sized bags and press each one flat, squeezing out the air.",
    thaw: "Thaw overnight on a plate on the bottom shelf of the fridge, then cook right through.",
    thawedDays: 1,
  },
  potato: {
    prepare:
      "Peel, cut into chunks and boil for 5 minutes. Cool, freeze on a tray until firm, then bag.",
    thaw: "Roast or boil from frozen until soft right through.",
    thawedDays: 1,
  },
  "raw-fish": {
    prepare:
      "Pat dry, wrap each portion tightly and seal in a bag. If it was sold defrosted, cook it first.",
    thaw: "Thaw overnight on a plate on the bottom shelf of the fridge, and cook before freezing again.",
    thawedDays: 1,
  },
  "raw-meat": {
    prepare: "Wrap in meal-sized portions and seal in a bag with the air pressed out.",
    thaw: "Thaw on a plate on the bottom shelf of the fridge, a day for every 2 kg, and cook before freezing again.",
    thawedDays: 1,
  },
  rolls: {
    prepare: "Split them first, then seal in a bag with the air pressed out.",
    thaw: "Toast from frozen, or thaw for an hour on the counter.",
    thawedDays: 2,
  },
  slice: {
    prepare: "Trim, slice or dice, pat dry and freeze flat in a bag. No need to blanch.",
    thaw: "Cook straight from frozen, as it will be too soft to eat raw.",
    thawedDays: 1,
  },
  "sliced-fruit": {
    prepare:
      "Remove any tough peel, core or stones and cut into pieces. Freeze on a tray until firm, then bag.",
    thaw: "Use from frozen in smoothies, crumbles or compotes.",
    thawedDays: 1,
  },
  slices: {
    prepare: "Lay baking paper between every few slices and seal flat in a bag.",
    thaw: "Peel off what you need and thaw it in the fridge.",
    thawedDays: 1,
  },
  "soft-herb": {
    prepare:
      "Chop, pack into an ice cube tray and cover with water or oil. Bag the cubes once solid.",
    thaw: "Drop a cube into the pan at the end of cooking.",
    thawedDays: 1,
  },
  squash: {
    prepare: "Peel, deseed and cut into cubes. Freeze on a tray until firm, then tip into a bag.",
    thaw: "Roast or simmer from frozen.",
    thawedDays: 1,
  },
  tofu: {
    prepare: "Drain, pat dry, cut into cubes and seal in a bag.",
    thaw: "Thaw in the fridge and squeeze out the water. It turns chewier and soaks up more sauce.",
    thawedDays: 2,
  },
  tomato: {
    prepare: "Remove any stalks or husks and freeze whole in a bag.",
    thaw: "Drop into sauces and soups from frozen. The skins slip off under a warm tap.",
    thawedDays: 1,
  },
  tub: {
    prepare: "Spoon into a small tub, press cling film onto the surface and close the lid.",
    thaw: "Thaw overnight in the fridge and stir well.",
    thawedDays: 1,
  },
  "woody-herb": {
    prepare: "Rinse, dry well and freeze the sprigs whole in a bag.",
    thaw: "Crumble the leaves into the pan from frozen.",
    thawedDays: 2,
  },
  wrap: {
    prepare: "Wrap tightly in portions and seal in a bag with the air pressed out.",
    thaw: "Thaw overnight in the fridge, still wrapped.",
    thawedDays: 1,
  },
  yogurt: {
    prepare: "Stir well and spoon into an ice cube tray or small tubs.",
    thaw: "Blend from frozen, or thaw in the fridge and use in baking, as it separates a little.",
    thawedDays: 2,
  },
};
