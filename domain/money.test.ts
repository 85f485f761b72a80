import { formatMoney, sumMoney } from "./money";

test("sums amounts without floating-point error", () => {
  expect(sumMoney([0.1, 0.2])).toBe(0.3);
});

test("formats JPY without decimals", () => {
  expect(formatMoney(300, "JPY")).toMatch(/^\D*300\D*$/);
});
