const INSTRUCTION_STYLES = [
  "cut",
  "dice",
  "chunk",
  "raw",
  "whole",
  "start",
  "heat",
  "cook",
] as const;
export type InstructionStyle = (typeof INSTRUCTION_STYLES)[number];

const COOKING_METHODS = ["fry", "sear", "boil", "roast"] as const;
export type CookingMethod = (typeof COOKING_METHODS)[number];

/** How to measure, prepare and time a food. In an instruction, `*` stands for the food. */
export interface CookingProfile {
  /** One serving, in the notation of text/amounts.ts. */
  amount: string;
  /** One serving when eaten raw, where that is less. */
  rawAmount?: string;
  /** Preparation for a frying pan, and the default for `dice`, `chunk` and `raw`. "" means none. */
  cut?: string;
  /** Preparation in small pieces, for a sauce or filling. */
  dice?: string;
  /** Preparation for roasting or simmering. */
  chunk?: string;
  /** Preparation for eating uncooked. */
  raw?: string;
  /** Preparation for cooking in one piece. */
  whole?: string;
  /** Complete instruction for a starch that takes long enough to be started first. */
  start?: string;
  /** Complete instruction for a starch that is ready in moments. */
  heat?: string;
  /** Minutes over a medium-high heat, prepared as in `cut`. */
  fry?: number;
  /** Minutes a side in a hot pan, prepared as in `whole`. */
  sear?: number;
  /** Minutes at a simmer, prepared as in `chunk`. */
  boil?: number;
  /** Minutes at 200°C: vegetables as in `chunk`, meat and fish as in `whole`. */
  roast?: number;
}

/** A food selector and the fields that it sets. A later row overrides an earlier one. */
export type ProfileRow = [selector: string, fields: Partial<CookingProfile>];

export function isInstructionStyle(style: string | undefined): style is InstructionStyle {
  return INSTRUCTION_STYLES.some((candidate) => candidate === style);
}

export function isCookingMethod(style: string | undefined): style is CookingMethod {
  return COOKING_METHODS.some((candidate) => candidate === style);
}
