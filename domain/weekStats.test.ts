import { buildItem, buildKitchen } from "@/test/support/builders";
import { buildItemEntry } from "@/test/support/historyBuilders";
import { rescueItems } from "@/test/support/mascotBuilders";
import { withTimeZone } from "@/test/support/timeZone";

import { getWeekRange, getWeekStats } from "./weekStats";

const date = "2026-04-08";

function rescueAt(timeZone, isoInstant) {
  const instant = new Date(isoInstant);
  return withTimeZone(timeZone, () => rescueItems(buildKitchen(), [buildItem("Milk")], { instant }))
    .journal;
}

test("a rescue at 00:30 on Monday 6 April in London is in the week of 6 April", () => {
  const journal = rescueAt("Europe/London", "2026-04-05T23:30:00Z");

  expect(getWeekStats(journal, "2026-04-06").itemsRescued).toBe(1);
  expect(getWeekStats(journal, "2026-04-05").itemsRescued).toBe(0);
});

test("a rescue late on Sunday 5 April in the US is in the week of 30 March", () => {
  const journal = rescueAt("America/New_York", "2026-04-06T03:30:00Z");

  const stats = withTimeZone("America/New_York", () => getWeekStats(journal, "2026-04-05"));

  expect(stats).toMatchObject({ weekStart: "2026-03-30", itemsRescued: 1 });
});

test("rescues on 2026-12-31 and 2027-01-03 are in the same week", () => {
  const journal = [
    ...rescueAt("Europe/Vienna", "2026-12-31T18:00:00Z"),
    ...rescueAt("Europe/Vienna", "2027-01-03T18:00:00Z"),
  ];

  expect(getWeekStats(journal, "2027-01-01")).toMatchObject({
    weekStart: "2026-12-28",
    itemsRescued: 2,
  });
});

test("travel does not move a rescue to another week", () => {
  const journal = rescueAt("Pacific/Auckland", "2026-04-05T13:00:00Z");

  const stats = withTimeZone("America/Los_Angeles", () => getWeekStats(journal, "2026-04-06"));

  expect(stats.itemsRescued).toBe(1);
});

test.each([
  ["Europe/London", "2026-03-23", "2026-03-29"],
  ["America/New_York", "2026-10-26", "2026-11-01"],
  ["America/Santiago", "2026-08-31", "2026-09-06"],
])("a week with a clock change in %s runs from Monday to Sunday", (zone, firstDate, lastDate) => {
  expect(withTimeZone(zone, () => getWeekRange(lastDate))).toEqual({ firstDate, lastDate });
});

test("money saved is summed in whole cents", () => {
  const entries = [0.1, 0.2].map((estValue) =>
    buildItemEntry("Milk", "rescued", { date, estValue }),
  );

  expect(getWeekStats(entries, date).moneySaved).toBe(0.3);
});

test("eaten and deleted items count as neither rescued nor wasted", () => {
  const entries = ["eaten", "deleted", "wasted"].map((status) =>
    buildItemEntry("Milk", status, { date }),
  );

  expect(getWeekStats(entries, date)).toMatchObject({
    moneySaved: 0,
    itemsRescued: 0,
    itemsWasted: 1,
  });
});
