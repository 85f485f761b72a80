import { withTimeZone } from "@/test/support/timeZone";

import { getCalendarMonth } from "./mascotCalendar";

test("a month that starts on Sunday has six empty cells first", () => {
  expect(getCalendarMonth("2026-03-15", 0).weeks[0]).toEqual([
    ...Array(6).fill(null),
    "2026-03-01",
  ]);
});

test("a 28-day month that starts on Monday has four rows", () => {
  expect(getCalendarMonth("2027-02-10", 0).weeks).toHaveLength(4);
});

test.each([
  ["2026-03-31", "2026-02-01"],
  ["2027-01-08", "2026-12-01"],
])("the month before %s starts on %s", (date, expectedDate) => {
  expect(getCalendarMonth(date, -1).firstDate).toBe(expectedDate);
});

test("a month in which a DST change skips midnight lists each date once", () => {
  const { weeks } = withTimeZone("America/Santiago", () => getCalendarMonth("2026-09-20", 0));
  const dayNumbers = weeks.flat().flatMap((date) => (date ? Number(date.slice(-2)) : []));
  expect(dayNumbers).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
});
