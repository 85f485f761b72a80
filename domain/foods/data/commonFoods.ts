/** Ids of the foods that people add most often, most common first. */
export const COMMON_FOOD_IDS = `
  milk eggs bread bananas cheese yogurt chicken-breasts tomatoes apples potatoes onions butter
  carrots ground-beef lettuce cheddar strawberries bacon ham cucumber bell-peppers spinach
  orange-juice grapes broccoli leftovers mushrooms avocados chicken-thighs chicken lemons oranges
  sausages salmon rice pasta garlic celery cream-cheese sour-cream greek-yogurt blueberries
  tortillas zucchini cherry-tomatoes mozzarella shredded-cheese heavy-cream cottage-cheese steak
  pork-chops limes green-onions sweet-potatoes cabbage cauliflower green-beans salad-greens pears
  peaches raspberries bagels hot-dogs deli-turkey ground-turkey shrimp parmesan feta hummus tofu
  kale asparagus corn-on-the-cob cilantro basil parsley ginger pineapple watermelon mangoes
  mandarins plums eggplant leeks oat-milk almond-milk cooked-rice cooked-chicken soup pizza
  canned-tuna canned-tomatoes pasta-sauce spaghetti peanut-butter mayonnaise ketchup salsa jam
  cereal oats flour sugar chickpeas black-beans frozen-peas soy-sauce olive-oil honey beer wine`
  .trim()
  .split(/\s+/);
