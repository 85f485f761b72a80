/** Food selectors that several dishes share. The first food of each is the one to suggest buying. */

export const ONIONS = "@onion";
export const BULB_ONIONS = "onions red-onions shallots";
export const SALAD_ONIONS = "red-onions green-onions shallots";
export const GARLIC = "garlic garlic-paste";
export const CHILLI = "chili-peppers jalapenos chili-flakes";
export const WOK_AROMATICS = "garlic ginger chili-peppers";

export const ITALIAN_HERBS = "basil parsley herbs";
export const MILD_HERBS = "parsley chives dill tarragon herbs";
export const FRAGRANT_HERBS = "parsley mint cilantro dill herbs";
export const ROASTING_HERBS = "thyme @woody-herb dried-herbs dried-thyme dried-oregano";
export const SAUCE_HERBS = "dried-oregano dried-herbs dried-basil oregano thyme";

export const GREENS = "spinach @cooking-greens -bok-choy";
export const PEAS = "frozen-peas peas";
export const CORN = "canned-corn frozen-corn corn-on-the-cob";
export const CARROTS = "carrots baby-carrots";
export const WHITE_POTATOES = "potatoes baby-potatoes";
export const SALAD_LEAVES = "lettuce @salad-leaf spinach";
export const CRISP_LETTUCE = "romaine-lettuce lettuce iceberg-lettuce";
export const SALAD_VEGETABLES = "cucumber @tomato bell-peppers radishes avocados";
export const GREEN_VEGETABLES = ["broccoli broccolini green-beans asparagus snap-peas", PEAS];
export const SUMMER_VEGETABLES = "zucchini bell-peppers eggplant";
export const SWEET_ROOTS = [CARROTS, "parsnips sweet-potatoes @squash"];
export const STEW_ROOTS = [CARROTS, "parsnips turnips rutabaga celery-root @squash"];
export const PAN_VEGETABLES = [
  "mushrooms @mushroom bell-peppers zucchini asparagus broccoli broccolini leeks vegetables",
  PEAS,
];
export const ROASTING_VEGETABLES = [
  "bell-peppers zucchini fennel cauliflower brussels-sprouts broccoli vegetables",
  SWEET_ROOTS,
];
export const QUICK_ROASTING_VEGETABLES = "broccolini asparagus green-beans cherry-tomatoes";
export const WOK_VEGETABLES = [
  `bell-peppers broccoli broccolini snap-peas green-beans baby-corn bok-choy cabbage napa-cabbage
  @mushroom zucchini asparagus bean-sprouts edamame frozen-edamame celery lotus-root vegetables
  frozen-vegetables`,
  CARROTS,
];
export const CURRY_VEGETABLES = `cauliflower bell-peppers eggplant zucchini green-beans okra
  sweet-potatoes @squash chayote vegetables frozen-vegetables`;

export const CHICKEN = "chicken-breasts @boneless-poultry";
export const CHICKEN_PIECES = "chicken-thighs chicken-drumsticks";
export const COOKED_POULTRY = "cooked-chicken cooked-turkey canned-chicken";
export const MINCE = "ground-beef @mince -burger-patties -meatballs";
export const SAUSAGES = "sausages bratwurst chicken-sausages";
export const HAM = "ham prosciutto deli-turkey deli-chicken deli-meat";
export const CURED_PORK = "@bacon chorizo ham";
export const WOK_MEAT = [CHICKEN, "steak beef pork pork-tenderloin pork-chops"];
export const WHITE_FISH = "cod @white-fish frozen-fish";
export const FISH_FILLETS = ["salmon trout", WHITE_FISH];
export const PRAWNS = "shrimp frozen-shrimp";
export const TINNED_FISH = "canned-tuna canned-salmon canned-fish";
export const TOFU = "tofu @plant-protein";
export const PALE_BEANS = "white-beans chickpeas beans cooked-beans";
export const DARK_BEANS = "black-beans kidney-beans pinto-beans beans cooked-beans";

export const MELTING_CHEESE = "cheddar @melting-cheese";
export const GRATING_CHEESE = "cheddar gruyere gouda shredded-cheese cheese";
export const PASTA_CHEESE = "@hard-cheese cheddar gruyere shredded-cheese cheese";
export const SALAD_CHEESE = "feta goat-cheese queso-fresco";
export const COOKING_CREAM = "heavy-cream @cream cream-cheese mascarpone";
export const POURING_CREAM = "heavy-cream @cream -sour-cream -creme-fraiche";
export const COOL_TOPPINGS = "sour-cream creme-fraiche @plain-yogurt";
/** Nut and rice milks are often sweetened, so savoury dishes leave them out. */
export const SAVOURY_MILK = "@milk -plant-milk -almond-milk -rice-milk -cashew-milk";
export const BUTTER = "butter margarine plant-butter";

export const PASTA = "@pasta";
export const SHORT_PASTA = "penne pasta fusilli macaroni";
export const WHITE_RICE = "rice basmati-rice jasmine-rice";
export const SIDE_RICE = [WHITE_RICE, "brown-rice sushi-rice microwave-rice cooked-rice"];
export const CURRY_SIDES = [SIDE_RICE, "naan flatbread"];
export const GRAINS = "couscous @grain";
export const SAVOURY_BREAD = "@bread -brioche";
export const SLICED_BREAD = "@bread -brioche -baguette -ciabatta";
export const SANDWICH_BREAD = [SAVOURY_BREAD, "bread-rolls bagels burger-buns english-muffins"];
export const WRAPS = "tortillas flatbread";
export const FLATBREADS = "pita-bread flatbread naan tortillas";
export const FLOUR = "flour whole-wheat-flour";

export const TOMATO_BASE = "@tomato-base";
export const LIGHT_STOCK = "vegetable-stock @stock -beef-stock";
export const STOCK_CUBES = "vegetable-stock-cubes stock-cubes";
export const WOK_SAUCES = "soy-sauce teriyaki-sauce oyster-sauce hoisin-sauce stir-fry-sauce";
export const HOT_SAUCES = "sriracha hot-sauce chili-oil sweet-chili-sauce";
export const CURRY_SPICES = "curry-powder curry-paste garam-masala";
export const SMOKY_SPICES = "paprika cumin taco-seasoning chili-powder";
export const WARM_SPICES = "cumin ground-coriander paprika zaatar harissa";
export const VINEGAR = "vinegar apple-cider-vinegar balsamic-vinegar rice-vinegar lemon-juice";
export const MAYONNAISE = "mayonnaise vegan-mayonnaise aioli";
export const NUTS = "walnuts @nut -sesame-seeds -peanuts";

export const SUGAR = "sugar brown-sugar";
export const SYRUPS = "honey maple-syrup";
export const SWEETENERS = [SYRUPS, SUGAR];
export const FRESH_BERRIES = "strawberries raspberries blueberries blackberries berries";
export const SOFT_FRUIT = [FRESH_BERRIES, "bananas @stone-fruit mangoes"];
export const BAKING_FRUIT = "apples pears @stone-fruit @berry";
export const TABLE_FRUIT = [
  SOFT_FRUIT,
  "@orchard-fruit @tropical-fruit @melon @grape @sweet-citrus pomegranate fruit-salad",
];
export const DESSERT_TOPPINGS =
  "@plain-yogurt heavy-cream cream light-cream creme-fraiche clotted-cream mascarpone custard ice-cream";
