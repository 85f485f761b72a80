import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Returns a number in [0, 1). */
export type GetRandom = () => number;

export function createRandom(seed: number): GetRandom {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat32(generator);
}

/** Returns up to `count` distinct elements of `values` in random order. */
export function sampleValues<Value>(
  values: readonly Value[],
  count: number,
  getRandom: GetRandom,
): Value[] {
  const remaining = [...values];
  const sample: Value[] = [];
  while (sample.length < count && remaining.length > 0) {
    sample.push(...remaining.splice(Math.floor(getRandom() * remaining.length), 1));
  }
  return sample;
}
