export const SAMPLE_LABELS = {
  new: "New user",
  "three-weeks": "Three weeks in",
  "eighty-points": "80 points",
  "five-years": "Five years of history",
  "large-pantry": "2,000 items",
};

export type SampleName = keyof typeof SAMPLE_LABELS;
