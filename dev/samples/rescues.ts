import type { FoodItem, Rescue } from "@/domain/model";

export type SampleFood = Pick<FoodItem, "name" | "category" | "quantity" | "estValue">;

type SampleRescue = Pick<Rescue, "type" | "title" | "steps" | "minutes"> & { foods: SampleFood[] };

const SPINACH: SampleFood = {
  name: "Spinach",
  category: "produce",
  quantity: "1 bag",
  estValue: 2.5,
};
const MUSHROOMS: SampleFood = {
  name: "Mushrooms",
  category: "produce",
  quantity: "250 g",
  estValue: 2.2,
};
const TOMATOES: SampleFood = {
  name: "Tomatoes",
  category: "produce",
  quantity: "3",
  estValue: 1.8,
};
const BROCCOLI: SampleFood = {
  name: "Broccoli",
  category: "produce",
  quantity: "1 head",
  estValue: 1.9,
};
const STRAWBERRIES: SampleFood = {
  name: "Strawberries",
  category: "produce",
  quantity: "1 box",
  estValue: 3.5,
};
const EGGS: SampleFood = { name: "Eggs", category: "dairy", quantity: "4", estValue: 1.2 };
const YOGURT: SampleFood = {
  name: "Greek yogurt",
  category: "dairy",
  quantity: "1 tub",
  estValue: 2.8,
};
const BREAD: SampleFood = {
  name: "Sourdough",
  category: "bakery",
  quantity: "4 slices",
  estValue: 1.5,
};
const CHICKEN: SampleFood = {
  name: "Chicken thighs",
  category: "meat",
  quantity: "4",
  estValue: 5.4,
};
const BEEF: SampleFood = {
  name: "Ground beef",
  category: "meat",
  quantity: "1 pack",
  estValue: 5.9,
};

export const SAMPLE_WASTE: SampleFood = {
  name: "Lettuce",
  category: "produce",
  quantity: "half",
  estValue: 0.9,
};

/** One week of rescues, worth 20 feed points. */
export const SAMPLE_RESCUES: SampleRescue[] = [
  {
    type: "recipe",
    title: "Spinach and mushroom frittata",
    minutes: 20,
    foods: [SPINACH, MUSHROOMS, EGGS],
    steps: [
      "Fry the sliced mushrooms in oil for 5 minutes, then wilt in the spinach.",
      "Beat the eggs with salt, pour them in and cook gently for 6 minutes.",
      "Grill for 3 minutes, until set.",
    ],
  },
  {
    type: "combo",
    title: "Strawberry yogurt bowls",
    minutes: 5,
    foods: [STRAWBERRIES, YOGURT],
    steps: [
      "Crush half of the strawberries and ripple them through the yogurt.",
      "Slice the rest over the top.",
    ],
  },
  {
    type: "recipe",
    title: "Chicken and broccoli traybake",
    minutes: 40,
    foods: [CHICKEN, BROCCOLI],
    steps: [
      "Rub the chicken with oil and salt and roast at 220°C (425°F) for 20 minutes.",
      "Add the broccoli florets and turn them in the juices.",
      "Roast for 15 minutes more, until the chicken is cooked through.",
    ],
  },
  {
    type: "freeze",
    title: "Freeze the ground beef",
    minutes: 5,
    foods: [BEEF],
    steps: ["Press it flat in a freezer bag and label it.", "Thaw it overnight in the fridge."],
  },
  {
    type: "combo",
    title: "Tomato bruschetta",
    minutes: 10,
    foods: [TOMATOES, BREAD],
    steps: ["Dice the tomatoes and toss them with oil and salt.", "Pile them on the bread."],
  },
  {
    type: "recipe",
    title: "Wilted spinach",
    minutes: 5,
    foods: [SPINACH],
    steps: [
      "Heat a spoonful of oil in a wide pan.",
      "Turn the spinach in it for 2 minutes.",
      "Drain and season with salt.",
    ],
  },
  {
    type: "recipe",
    title: "Mushrooms on toast",
    minutes: 12,
    foods: [MUSHROOMS, BREAD],
    steps: [
      "Fry the sliced mushrooms in hot oil for 7 minutes.",
      "Toast the bread.",
      "Salt the mushrooms and spoon them over.",
    ],
  },
];
