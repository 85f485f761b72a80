import { findCosmetic } from "@/domain/cosmetics";
import { formatPipTitle } from "@/domain/mascotGrowth";
import type { Stage } from "@/domain/model";

import type { PipAppearance } from "./art/geometry";

const STAGE_DESCRIPTIONS: Record<Stage, string> = {
  1: "peeking from its husk",
  2: "with two leaves and stubby feet",
  3: "with arms and a leafy quiff",
  4: "with a flower crown and a leaf cape",
  5: "with leaf wings and a wooden spoon",
};

/** Returns the screen-reader description of a drawing. */
export function describePip({ stage, mood, cosmeticId = null }: PipAppearance): string {
  const description = `${formatPipTitle(stage)}, a radish sprite ${STAGE_DESCRIPTIONS[stage]}, is ${mood}.`;
  const cosmetic = findCosmetic(cosmeticId);
  return cosmetic ? `${description} Wearing: ${cosmetic.name}.` : description;
}
