import type { ReactNode } from "react";
import { G, Svg } from "react-native-svg";

import type { Stage } from "@/domain/model";

import { CANVAS_SIZE, getBodyTransform } from "./geometry";

interface CanvasProps {
  stage: Stage;
  size: number;
  children: ReactNode;
}

/** A square SVG whose `children` use body coordinates and inherit round strokes and no fill. */
export function Canvas({ stage, size, children }: CanvasProps) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`} aria-hidden>
      <G
        transform={getBodyTransform(stage)}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}
