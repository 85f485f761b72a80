import { searchCurrencies } from "./currencies";

const searchCodes = (query, currentCode = "USD") =>
  searchCurrencies(query, currentCode).map(({ code }) => code);

test.each([
  [" eur ", "EUR"],
  ["Euros", "EUR"],
  ["€", "EUR"],
  ["£", "GBP"],
  ["yen", "JPY"],
  ["all", "ALL"],
  ["Germany", "EUR"],
  ["osterreich", "EUR"],
  ["U.K.", "GBP"],
  ["Switzerland", "CHF"],
  ["peso  mexico", "MXN"],
  ["new zealand dollars", "NZD"],
  ["日本", "JPY"],
])("%j finds %s first", (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test("a match on a country names that country", () => {
  expect(searchCurrencies("portugal", "USD")).toEqual([
    { code: "EUR", name: "Euro", countryName: "Portugal" },
  ]);
});

test("an empty query lists the current currency, then the common ones", () => {
  expect(searchCodes("", "SEK").slice(0, 3)).toEqual(["SEK", "USD", "EUR"]);
});

test.each(["USN", "XAU", "XXX"])("%s, which no shop accepts, is not listed", (code) => {
  expect(searchCodes("")).not.toContain(code);
});

test.each(["constructor", "[a-z]*", "zzz"])("%j finds nothing", (query) => {
  expect(searchCodes(query)).toEqual([]);
});
