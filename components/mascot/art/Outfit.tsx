import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { CosmeticId } from "@/domain/cosmetics";
import type { Stage } from "@/domain/model";
import { mascotColors as colors } from "@/styles/mascotColors";

import { BANDANA, BOW_TIE, SCARF, SPECTACLES, SUNGLASSES } from "./accessories";
import { Blossom } from "./Blossom";
import { getGirthTransform, type PipAppearance } from "./geometry";
import { BOBBLE_HAT, CHEF_HAT, COLANDER, EARMUFFS, PARTY_HAT, SUN_HAT } from "./headwear";

/** "head" replaces the stage's own headpiece. "head" and "neck" follow the stage's girth. */
type Slot = "head" | "eyes" | "neck";

const COSMETIC_ART: Record<CosmeticId, { slot: Slot; art: ReactElement }> = {
  "chef-hat": { slot: "head", art: CHEF_HAT },
  "bobble-hat": { slot: "head", art: BOBBLE_HAT },
  "sun-hat": { slot: "head", art: SUN_HAT },
  "party-hat": { slot: "head", art: PARTY_HAT },
  colander: { slot: "head", art: COLANDER },
  earmuffs: { slot: "head", art: EARMUFFS },
  spectacles: { slot: "eyes", art: SPECTACLES },
  sunglasses: { slot: "eyes", art: SUNGLASSES },
  scarf: { slot: "neck", art: SCARF },
  "bow-tie": { slot: "neck", art: BOW_TIE },
  bandana: { slot: "neck", art: BANDANA },
};

const HUSK_CAP_RIM = "M-40-30L-27-37L-15-31L-2-39L11-33L23-40L36-35";

const HEADPIECES: Partial<Record<Stage, ReactElement>> = {
  1: (
    <G transform="translate(2 -2) rotate(-14)">
      <Path
        d={`${HUSK_CAP_RIM}C30-56 14-72-2-72C-18-72-36-54-40-30Z`}
        fill={colors.husk}
        stroke={colors.husk}
        strokeWidth={3}
      />
      <Path
        d="M23-40L36-35C30-56 14-72-2-72C10-66 20-54 23-40Z"
        fill={colors.huskDark}
        stroke={colors.huskDark}
        strokeWidth={3}
      />
      <Path d="M-23-46Q-20-53-14-58M-2-48V-61" stroke={colors.huskDark} strokeWidth={3} />
      <Path d={HUSK_CAP_RIM} stroke={colors.huskLight} strokeWidth={4} />
    </G>
  ),
  4: (
    <>
      <Path d="M-44-26Q0-58 44-26" stroke={colors.leafDark} strokeWidth={5} />
      <Blossom fill={colors.petal} transform="translate(-41 -29) rotate(20) scale(0.72)" />
      <Blossom fill={colors.petal} transform="translate(41 -29) rotate(-20) scale(0.72)" />
      <Blossom fill={colors.lilac} transform="translate(-23 -40) rotate(-20) scale(0.85)" />
      <Blossom fill={colors.lilac} transform="translate(23 -40) rotate(20) scale(0.85)" />
      <Blossom fill={colors.petal} transform="translate(0 -44) scale(1.05)" />
    </>
  ),
  5: (
    <>
      <Path
        d="M-26-39L-31-57L-14-50L0-67L14-50L31-57L26-39Q0-45-26-39Z"
        fill={colors.gold}
        stroke={colors.gold}
        strokeWidth={4}
      />
      <Path d="M-27-38Q0-45 27-38" stroke={colors.goldDark} strokeWidth={5} />
      <Circle cy={-52} r={4.4} fill={colors.lilacDark} stroke={colors.white} strokeWidth={1.5} />
    </>
  ),
};

/** The stage's headpiece and the cosmetic. */
export function Outfit({ stage, cosmeticId }: Omit<PipAppearance, "mood">) {
  if (!cosmeticId) return HEADPIECES[stage];
  const { slot, art } = COSMETIC_ART[cosmeticId];
  return (
    <>
      {slot !== "head" && HEADPIECES[stage]}
      {slot === "eyes" ? art : <G transform={getGirthTransform(stage)}>{art}</G>}
    </>
  );
}
