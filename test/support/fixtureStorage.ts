import { createMemoryStorage } from "@/dev/samples/memoryStorage";

/** `fixture` maps each storage key to its parsed JSON value. */
export function createFixtureStorage(fixture) {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return createMemoryStorage(new Map(entries));
}
