import { scoreScan } from "./scoreScan";

const toItems = (...names) => names.map((name) => ({ name, category: "produce" }));

test("a synonym is correct and another food is not", () => {
  const score = scoreScan(toItems("Courgette", "Apples"), toItems("Zucchini", "Leeks", "Kale"), []);
  expect(score).toEqual({ labelCount: 3, seenCount: 2, recalledCount: 1, correctCount: 1 });
});

test("a repeated item is correct once", () => {
  expect(scoreScan(toItems("Leeks", "Leeks"), toItems("Leeks"), []).correctCount).toBe(1);
});

test("an acceptable label counts for precision but not for recall", () => {
  const score = scoreScan(toItems("Apples"), toItems("Leeks"), toItems("Apples"));
  expect(score).toMatchObject({ labelCount: 1, recalledCount: 0, correctCount: 1 });
});
