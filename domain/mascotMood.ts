export const MOODS = [
  "happy",
  "hungry",
  "worried",
  "asleep",
  "curious",
  "delighted",
  "eating",
] as const;
export type Mood = (typeof MOODS)[number];
