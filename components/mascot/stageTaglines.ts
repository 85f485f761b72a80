import type { Stage } from "@/domain/model";

export const STAGE_TAGLINES: Record<Stage, string> = {
  1: "A shy radish sprite from the crisper drawer.",
  2: "Two leaves, two feet and a big appetite.",
  3: "Arms at last, and a quiff to be proud of.",
  4: "In full flower, with a cape to match.",
  5: "Keeper of the crisper, spoon in hand.",
};
