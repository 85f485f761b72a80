/** Classes of the words that surround a food in an item's name. */
import { createWordTest } from "./words";

const PACKAGING = `
  assortment bag basket bottle bowl box bundle can canister carton case container crate cup dish
  glass jar jug multipack net pack package packet pan pitcher plate platter pot pouch punnet sachet
  sack saucepan selection shaker sleeve tray tub tube tupperware variety foil plastic
  bagged bottled boxed covered packaged packed sealed wrapped loose squeeze squeezy vacuum clamshell
  tetra dispenser mug vine`;

const AMOUNTS = `
  g gr gram kg kilo lb pound oz ounce fl ml cl l ltr liter litre pt pint qt quart gal gallon ct
  count pk pc x dozen doz half quarter one two three four five six ten twelve few some several
  portion serving left remaining partial each size a an the of my our`;

const PARTS = `
  ball bar baton block bulb bunch chop chunk clove crown crumbled cube cut cutlet ear fillet flake
  floret head heart leaf link log piece ring round root slab slice spear sprig stalk stem stick
  strip tail tip wedge wheel breast thigh leg loin shank shoulder joint sheet kernel segment
  cluster part pod cap top end skin bone shell pearl shaving crumble triangle product blend medley
  square rind escalope medallion tender drum flesh side nest`;

const QUALITIES = `
  organic bio fresh ripe unripe overripe old new open opened unopened used large small medium big
  mini baby jumbo extra xl whole plain original classic regular natural premium finest value
  family free range wild local homemade store bought brand style type assorted mixed various other
  misc unknown unidentified unlabeled unlabelled possibly probably likely maybe chilled
  refrigerated sliced chopped diced grated shredded peeled washed trimmed halved cubed pitted
  seedless boneless skinless raw uncooked thawed defrosted lean light lite low full reduced fat
  nonfat lowfat skim skimmed semi salted unsalted sweetened unsweetened smoked unsmoked mild mature
  sharp aged strong firm soft smooth crunchy creamy thick thin spicy virgin flavor flavored diet
  zero decaf barista spreadable wilted bruised moldy mouldy stale marinated seasoned unwaxed
  shelled bulk cold fully`;

const BRANDS = `
  aldi arla asda barilla coop costco danone dannon dole heinz kelloggs kikkoman kirkland knorr kraft
  kroger lidl morrisons muller nestle ocado president sainsburys tesco tillamook tyson waitrose
  walmart`;

/** A word that leaves the food unchanged wherever it stands: "Spinach bag", "Organic spinach". */
export const isNeutralWord = createWordTest(
  [PACKAGING, AMOUNTS, PARTS, QUALITIES, BRANDS].join(" "),
);

export const isColorWord = createWordTest("red green yellow white black brown purple pink golden");

/** A word that starts a description of the food before it: "Tuna in oil". */
export const isPreposition = createWordTest("with w in for from on without by");

/** A word that marks the whole name as something that people do not eat. */
export const isNonFoodWord = createWordTest(`
  balm bath bleach body candle cat cleaner cleaning conditioner detergent dishwasher dog
  face facial freshener hair kitten laundry lip lotion magnet medicine moisturiser moisturizer
  motor ointment perfume pet puppy scented scrub shampoo shea shower soap sunscreen
  toothpaste toy wipes`);

/** Normalised names of household goods that end in a food word. */
export const NON_FOOD_ENDING =
  /\b((hand|sun|eye|shaving|skin) cream|(toilet|kitchen|paper) roll|(plastic|cling) wrap|(baby|essential|fish|liver) oil|bird seed|ice pack|breast milk|egg cup)$/;

/** An alias that names its food only when no other word qualifies it: "Pop", not "Cake pop". */
export const isStandaloneAlias = createWordTest("pop meal rose port sub sole goat dough");

/** A food on its own, but only a cut after the name of a meat or fish: "Salmon steak". */
export const isCutWord = createWordTest("steak mince meat wings ribs drumsticks");

/** A food whose name is usually followed by its style: "Quiche Lorraine", "Salsa roja". */
export const isLeadingHead = createWordTest(`
  chorizo coke fanta gnocchi hummus jamon lasagna lasagne mozzarella pepsi pesto prosciutto quiche
  ravioli risotto salami salsa skyr tortellini`);

export const isRawWord = createWordTest("raw uncooked");

export const isThawedWord = createWordTest("thawed thawing defrosted defrosting previously");
