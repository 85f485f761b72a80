/** Contact sheets for reviewing the art. */
import type { CSSProperties, ReactElement } from "react";

import { PipArt, type PipArtProps } from "@/components/mascot/PipArt";
import { PipLogo } from "@/components/mascot/PipLogo";
import { COSMETICS } from "@/domain/cosmetics";
import { STAGES } from "@/domain/mascot";
import { MOODS } from "@/domain/mascotMood";
import { darkColors, lightColors } from "@/styles/colors";

const BACKGROUNDS = [lightColors.background, lightColors.surface, darkColors.background];

function renderRow(cells: PipArtProps[], style: CSSProperties, key: string | number) {
  return (
    <div key={key} style={{ display: "flex", padding: 4, ...style }}>
      {cells.map((cell, index) => (
        <PipArt key={index} {...cell} />
      ))}
    </div>
  );
}

/** One row a stage and one column a variant; rows cycle through `BACKGROUNDS`. */
function renderStageGrid(variants: Omit<PipArtProps, "stage">[]) {
  return STAGES.map((stage, index) =>
    renderRow(
      variants.map((variant) => ({ ...variant, stage })),
      { background: BACKGROUNDS[index % BACKGROUNDS.length] },
      stage,
    ),
  );
}

function listStages(size: number): PipArtProps[] {
  return STAGES.map((stage) => ({ stage, mood: "happy", size }));
}

export const SHEETS: Record<string, ReactElement[]> = {
  stages: [
    ...BACKGROUNDS.map((background) => renderRow(listStages(280), { background }, background)),
    <div key="silhouettes" style={{ background: lightColors.surface }}>
      {renderRow(listStages(280), { filter: "brightness(0)" }, "silhouettes")}
    </div>,
  ],
  moods: renderStageGrid(MOODS.map((mood) => ({ mood, size: 220 }))),
  cosmetics: renderStageGrid(
    COSMETICS.map(({ id }) => ({ mood: "happy", cosmeticId: id, size: 170 })),
  ),
  small: BACKGROUNDS.map((background) => (
    <div key={background} style={{ display: "flex", alignItems: "center", background }}>
      {renderRow([...listStages(32), ...listStages(64)], { alignItems: "center" }, "stages")}
      <PipLogo size={32} />
      <PipLogo size={64} />
    </div>
  )),
};
