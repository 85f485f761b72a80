import { memo } from "react";

import { Backdrop } from "./art/Backdrop";
import { BackLeaves } from "./art/BackLeaves";
import { Body } from "./art/Body";
import { Canvas } from "./art/Canvas";
import { Eyes } from "./art/Eyes";
import { Foliage } from "./art/Foliage";
import { Foreground } from "./art/Foreground";
import type { PipAppearance } from "./art/geometry";
import { Mouth } from "./art/Mouth";

export interface PipArtProps extends PipAppearance {
  /** Width and height in points. */
  size: number;
}

/** A static drawing of Pip, hidden from screen readers. */
export const PipArt = memo(function PipArt({ stage, mood, cosmeticId, size }: PipArtProps) {
  return (
    <Canvas stage={stage} size={size}>
      <Backdrop stage={stage} />
      <BackLeaves stage={stage} />
      <Foliage stage={stage} mood={mood} />
      <Body stage={stage} mood={mood} />
      <Eyes mood={mood} />
      <Mouth mood={mood} />
      <Foreground stage={stage} mood={mood} cosmeticId={cosmeticId} />
    </Canvas>
  );
});
