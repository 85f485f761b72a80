/** The images that the app config refers to. */
import type { CSSProperties, ReactElement } from "react";

import { Body } from "@/components/mascot/art/Body";
import { Canvas } from "@/components/mascot/art/Canvas";
import { Eyes } from "@/components/mascot/art/Eyes";
import { Foliage } from "@/components/mascot/art/Foliage";
import { Mouth } from "@/components/mascot/art/Mouth";
import { PipLogo } from "@/components/mascot/PipLogo";
import { lightColors } from "@/styles/colors";

/** Android crops an adaptive icon to as little as a centred circle of this share of its width. */
const ADAPTIVE_SAFE_RATIO = 66 / 108;
const ADAPTIVE_SIZE = 512;

/** Makes every pixel white, and transparent where red plus green is low: the pupils and mouth. */
const MONOCHROME_MATRIX = "0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  20 30 0 0 -14.5";

function renderPip(size: number) {
  return (
    <Canvas stage={3} size={size}>
      <Foliage stage={3} mood="happy" />
      <Body stage={3} mood="happy" />
      <Eyes mood="happy" />
      <Mouth mood="happy" />
    </Canvas>
  );
}

function renderSquare(size: number, content: ReactElement, style?: CSSProperties) {
  const layout = { display: "grid", placeContent: "center", overflow: "hidden" };
  return <div style={{ ...layout, width: size, height: size, ...style }}>{content}</div>;
}

const adaptivePip = renderPip(ADAPTIVE_SIZE * ADAPTIVE_SAFE_RATIO);

export const ICONS: Record<string, ReactElement> = {
  icon: renderSquare(1024, renderPip(990), { background: lightColors.background }),
  "adaptive-icon": renderSquare(ADAPTIVE_SIZE, adaptivePip),
  "monochrome-icon": (
    <>
      <svg width={0} height={0} style={{ position: "absolute" }}>
        <filter id="monochrome" colorInterpolationFilters="sRGB">
          <feColorMatrix values={MONOCHROME_MATRIX} />
          <feComposite in2="SourceAlpha" operator="in" />
        </filter>
      </svg>
      {renderSquare(ADAPTIVE_SIZE, adaptivePip, { filter: "url(#monochrome)" })}
    </>
  ),
  "splash-icon": renderSquare(512, renderPip(460)),
  favicon: renderSquare(48, <PipLogo size={48} />),
};
