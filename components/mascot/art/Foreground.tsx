import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { Mood } from "@/domain/mascotMood";
import { mascotColors as colors } from "@/styles/mascotColors";

import { EXPRESSIONS } from "./expressions";
import type { PipAppearance } from "./geometry";
import { Outfit } from "./Outfit";
import { Sparkle } from "./Sparkle";

const MOOD_SYMBOLS: Partial<Record<Mood, ReactElement>> = {
  worried: (
    <Path
      d="M45-31C49-24 52-21 52-17A6.5 6.5 0 0 1 39-17C39-21 42-24 45-31Z"
      fill={colors.sky}
      stroke={colors.white}
      strokeWidth={1.6}
    />
  ),
  asleep: (
    <Path d="M-68-54H-59L-68-44H-59M-88-76H-75L-88-62H-75" stroke={colors.blue} strokeWidth={3.6} />
  ),
  delighted: (
    <>
      <Sparkle transform="translate(-66 -52)" />
      <Sparkle transform="translate(60 -44) scale(0.7)" />
    </>
  ),
};

/** Everything in front of the eyes and mouth: eyebrows, outfit and the mood's symbol. */
export function Foreground({ stage, mood, cosmeticId }: PipAppearance) {
  const { brows } = EXPRESSIONS[mood];
  return (
    <>
      {brows !== undefined && <Path d={brows} stroke={colors.skinShade} strokeWidth={3.4} />}
      <Outfit stage={stage} cosmeticId={cosmeticId} />
      {MOOD_SYMBOLS[mood]}
    </>
  );
}
