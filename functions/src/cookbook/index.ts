export { DISHES } from "./dishes";
export { renderFreezerBatch, renderFreezerSave } from "./freezerSave";
export { estimateMinutes, renderDish } from "./renderDish";
export { resolvePantry } from "./resolvePantry";
export { isReadyToEat, listSafetyNotes } from "./safety";
export { acceptsFood, getSlotPurchase } from "./slots";
export { findStrayFoods, isMentioned } from "./text/mentions";
export { matchesTitle, renderSuggestionTitle, renderTitle } from "./text/titles";
export type * from "./types";
