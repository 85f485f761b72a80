/**
 * Parts are drawn in body coordinates: the origin is the centre of the bulb, which spans -55..55
 * horizontally and -48..50 vertically. `STAGE_GEOMETRY` maps those onto the square canvas.
 */
import type { CosmeticId } from "@/domain/cosmetics";
import type { Mood } from "@/domain/mascotMood";
import type { Stage } from "@/domain/model";

export interface PipAppearance {
  stage: Stage;
  mood: Mood;
  cosmeticId?: CosmeticId | null;
}

interface StageGeometry {
  /** Canvas y of the body origin. */
  centerY: number;
  scale: number;
  /** Additional horizontal scale of the bulb and of whatever wraps around it. */
  girth: number;
  shadowRadius: number;
}

export const CANVAS_SIZE = 200;
const CANVAS_CENTER_X = CANVAS_SIZE / 2;
const CANVAS_GROUND_Y = 188;

export const CROWN_Y = -44;
export const EYE_Y = -4;
export const EYE_OFFSET_X = 22;
export const MOUTH_Y = 11;

export const STAGE_GEOMETRY: Record<Stage, StageGeometry> = {
  1: { centerY: 124, scale: 0.97, girth: 0.92, shadowRadius: 46 },
  2: { centerY: 131, scale: 0.98, girth: 0.94, shadowRadius: 46 },
  3: { centerY: 128, scale: 1.04, girth: 1.06, shadowRadius: 54 },
  4: { centerY: 130, scale: 1, girth: 1, shadowRadius: 70 },
  5: { centerY: 119, scale: 0.94, girth: 1, shadowRadius: 36 },
};

export function getBodyTransform(stage: Stage): string {
  const { centerY, scale } = STAGE_GEOMETRY[stage];
  return `translate(${CANVAS_CENTER_X} ${centerY}) scale(${scale})`;
}

export function getGirthTransform(stage: Stage): string {
  return `scale(${STAGE_GEOMETRY[stage].girth} 1)`;
}

/** Horizontal scale factors that draw a part on the viewer's left and right. */
export const SIDES = [-1, 1] as const;

/** Converts the body coordinate `bodyY` to points from the top of a canvas that is `size` high. */
export function toViewY(bodyY: number, stage: Stage, size: number): number {
  const { centerY, scale } = STAGE_GEOMETRY[stage];
  return ((centerY + bodyY * scale) * size) / CANVAS_SIZE;
}

/** Returns the body coordinate of the ground. */
export function getGroundY(stage: Stage): number {
  const { centerY, scale } = STAGE_GEOMETRY[stage];
  return (CANVAS_GROUND_Y - centerY) / scale;
}
