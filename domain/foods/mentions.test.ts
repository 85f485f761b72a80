import { findFoodMentions } from ".";

function findMentionIds(text) {
  return findFoodMentions(text).map((food) => food.id);
}

describe("findFoodMentions", () => {
  it.each([
    ["takes the longest phrase", "Stir in the peanut butter", ["peanut-butter"]],
    [
      "stops a phrase at punctuation",
      "Add the butter, beans and salt",
      ["butter", "beans", "salt"],
    ],
    ["lists a repeated food once", "Beat the eggs, then add one more egg", ["eggs"]],
    ["reads a dish as its ingredients", "Egg fried rice", ["eggs", "rice"]],
    ["reads a prepared food as the food", "Add the chopped tomatoes", ["tomatoes"]],
    [
      "skips kitchen verbs",
      "Toast the walnuts, mince the garlic, roll and wrap",
      ["walnuts", "garlic"],
    ],
    ["skips dish words", "Spoon the juices and sauce over the salad or soup", []],
    ["skips a cut", "Slice the cauliflower into steaks", ["cauliflower"]],
    [
      "finds a verb that is used as a noun",
      "Squash the beans and serve on toast",
      ["beans", "bread"],
    ],
    ["reads pepper as a seasoning", "Season with salt and pepper", ["salt", "black-pepper"]],
    ["reads pepper as a vegetable", "Slice the pepper", ["bell-peppers"]],
  ])("%s", (_, text, expected) => {
    expect(findMentionIds(text)).toEqual(expected);
  });
});
