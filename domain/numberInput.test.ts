import * as fc from "fast-check";

import { parseAmount, parseDaysLeft } from "./numberInput";

describe("parseAmount", () => {
  test.each([
    "2,50",
    "2.5",
    " 2.50 ",
    "€2.50",
    "2,50 €",
    "$ 2.5",
    "R$ 2,50",
    "2.50 eur",
    "2,50 zł",
    "２．５０",
    "٢٫٥٠",
    "\u00a02.50",
  ])("reads %j as 2.50", (text) => {
    expect(parseAmount(text, "EUR")).toEqual({ value: 2.5 });
  });

  test.each(["1,234.50", "1.234,50", "1 234,50", "1\u202f234,5", "1'234.50"])(
    "reads the grouped digits of %j",
    (text) => {
      expect(parseAmount(text, "EUR")).toEqual({ value: 1234.5 });
    },
  );

  test.each([
    ["48350", "ARS", 48350],
    ["300", "JPY", 300],
    ["300円", "JPY", 300],
    [".5", "USD", 0.5],
    ["3.", "USD", 3],
    ["", "USD", 0],
  ])("reads %j in %s as %d", (text, currency, value) => {
    expect(parseAmount(text, currency)).toEqual({ value });
  });

  test.each([
    ["-1", /negative/],
    ["−1", /negative/],
    ["abc", /Enter a number/],
    ["50p", /Enter a number/],
    ["1e3", /Enter a number/],
    ["2.5.0", /Enter a number/],
    ["$", /Enter a number/],
    ["2.505", /two decimals/],
    ["48,350", /thousands separator/],
    ["999999999999", /or less/],
  ])("rejects %j with a message that names the cause", (text, message) => {
    expect(parseAmount(text, "USD").error).toMatch(message);
  });

  test("reads back any amount written with two decimals", () => {
    fc.assert(
      fc.property(fc.nat(1_000_000_000), fc.constantFrom(".", ","), (cents, separator) => {
        const text = (cents / 100).toFixed(2).replace(".", separator);
        expect(parseAmount(text, "USD")).toEqual({ value: cents / 100 });
      }),
      { seed: 1 },
    );
  });
});

describe("parseDaysLeft", () => {
  test.each([
    ["0", 0],
    ["-1", -1],
    ["−1", -1],
    [" 3 ", 3],
    ["3 days", 3],
    ["３", 3],
  ])("reads %j as %d", (text, value) => {
    expect(parseDaysLeft(text)).toEqual({ value });
  });

  test.each(["", "soon", "1.5", "2 weeks", "17/6"])("rejects %j as not a whole number", (text) => {
    expect(parseDaysLeft(text).error).toMatch(/whole number/);
  });

  test("rejects a count outside the limits, naming them", () => {
    expect(parseDaysLeft("99999").error).toBe("Enter between -365 and 3650 days.");
  });
});
