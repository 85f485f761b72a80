import type { Food, FreezerRefusal } from "../types";

/** Reasons not to freeze a food, as the user reads them. */
export const FREEZER_REFUSALS: Record<FreezerRefusal, string> = {
  "already-frozen":
    "This has already been frozen. Once it has thawed, cook it before freezing it again.",
  delicate: "Freezing ruins the texture of this one. It's best eaten fresh.",
  dressed: "Salads and sandwiches thaw soggy, and their dressing splits.",
  drink: "This gains nothing from freezing, and a full bottle can crack.",
  fizzy: "Fizzy drinks go flat in the freezer, and the can or bottle can burst.",
  "live-shellfish": "Shellfish in the shell is best cooked today. Freeze the cooked meat instead.",
  "long-life": "This keeps for months as it is, so freezing won't buy you much.",
  rubbery: "This turns tough and rubbery in the freezer.",
  "sealed-tin": "Sealed tins and jars can burst in the freezer, and they keep well without it.",
  splits: "This splits in the freezer and thaws grainy and watery.",
  unknown: "We don't know how well this freezes. Check the pack for a freezing symbol.",
  "unknown-sauce":
    "Some sauces freeze well and others split. Give it a more exact name to find out.",
  watery: "This is mostly water, so it thaws limp and mushy.",
};

export function isFreezerRefusal(freezing: Food["freezing"]): freezing is FreezerRefusal {
  return freezing in FREEZER_REFUSALS;
}
