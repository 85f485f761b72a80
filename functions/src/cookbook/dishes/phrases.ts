/** Template fragments that several dishes share. Each names the slot keys that it needs. */

export const OIL = "{=0.5 tbsp} oil";
export const EXTRA_OIL = "{=1 tbsp} oil";
export const BUTTER_OR_OIL = `[{butter}|${OIL}]`;

export const LOW_OVEN = "Heat the oven to 160°C (325°F).";
export const MODERATE_OVEN = "Heat the oven to 180°C (350°F).";
/** The temperature that the `roast` times of the cooking profiles assume. */
export const HOT_OVEN = "Heat the oven to 200°C (400°F).";

export const BOIL_PASTA =
  "Boil {pasta} in salted water for {pasta:boil}. Save a mug of the water, then drain.";
/** For a dish with a long simmer or bake. A quick dish uses START_SIDE and HEAT_SIDE. */
export const COOK_SIDE = "[Meanwhile, {side:cook}.]";
export const START_SIDE = "[{side:start}. Meanwhile,]";
export const HEAT_SIDE = "[{side:heat}.]";
export const SERVE_WITH_SALAD = "[Serve with {salad}, tossed in a little oil and salt.]";
export const SERVE_WITH_SIDE = "[Serve with {side}.]";
export const FINISH_WITH_HERB = "[{herb:cut} and scatter on top.]";
export const FINISH_WITH_CHEESE = "[{cheese:cut} over the top.|Scatter over {cheese}.]";
export const FINISH_WITH_CITRUS = "[Squeeze over {citrus}.]";
export const DRESS_WITH_CITRUS = `${EXTRA_OIL}[, the juice of {citrus}] and a pinch of salt`;
