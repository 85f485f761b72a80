import { usePipAppearance } from "@/hooks/mascot/usePipAppearance";

import { PipArt, type PipArtProps } from "./PipArt";

/** A static Pip at the user's stage, wearing their cosmetic. */
export function CurrentPip({ size, mood }: Pick<PipArtProps, "size" | "mood">) {
  const appearance = usePipAppearance();
  return <PipArt {...appearance} mood={mood} size={size} />;
}
