import { getWornCosmeticId } from "./cosmetics";
import { INITIAL_MASCOT } from "./mascot";

test.each([
  ["scarf", true, "scarf"],
  ["scarf", false, null],
  ["unknown-hat", true, null],
  [null, true, null],
])("stored cosmetic %p with isPro=%s is worn as %p", (cosmeticId, isPro, expectedId) => {
  expect(getWornCosmeticId({ ...INITIAL_MASCOT, cosmeticId }, isPro)).toBe(expectedId);
});
