import * as fc from "fast-check";

import { withTimeZone } from "@/test/support/timeZone";

import { toLocalDate } from "./dates";
import { feed, getRunningStreak, INITIAL_MASCOT, visibleStage } from "./mascot";

const TODAY = "2026-06-10";
const HOUR_MS = 3_600_000;
const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };

/** Includes both sides of the date line, a midnight DST change and a 30-minute DST change. */
const TIME_ZONES = [
  "Pacific/Pago_Pago",
  "America/Los_Angeles",
  "America/Santiago",
  "Europe/London",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
];

function buildMascot(lastFedDate, streak, bestStreak = streak) {
  return { ...INITIAL_MASCOT, lastFedDate, streak, bestStreak };
}

function feedAt(mascot, instant, timeZone, itemCount = 1) {
  return withTimeZone(timeZone, () => feed(mascot, itemCount, toLocalDate(new Date(instant))));
}

describe("feed points", () => {
  test.each([
    [0, 1],
    [1, 2],
    [2, 3],
    [3, 4],
    [30, 4],
  ])("%i items earn %i points", (itemCount, expectedPoints) => {
    expect(feed(INITIAL_MASCOT, itemCount, TODAY).feedPoints).toBe(expectedPoints);
  });

  test("crossing a threshold does not mark the evolution as played", () => {
    expect(feed({ ...INITIAL_MASCOT, feedPoints: 9 }, 1, TODAY)).toMatchObject({
      feedPoints: 11,
      stage: 1,
    });
  });
});

describe("streak", () => {
  test("increases when the last feed was yesterday", () => {
    expect(feed(buildMascot("2026-06-09", 4), 1, TODAY)).toMatchObject({
      streak: 5,
      bestStreak: 5,
      lastFedDate: TODAY,
    });
  });

  test("resets to 1 after a missed day and keeps the best streak", () => {
    expect(feed(buildMascot("2026-06-08", 4), 1, TODAY)).toMatchObject({
      streak: 1,
      bestStreak: 4,
    });
  });

  test("uses the local date when the UTC date is already the next day", () => {
    const mascot = feedAt(INITIAL_MASCOT, "2026-02-25T16:56-08:00", "America/Los_Angeles");
    expect(mascot.lastFedDate).toBe("2026-02-25");
  });

  test("is unchanged by a feed on an earlier date after westward travel", () => {
    const inNewYork = feedAt(
      buildMascot("2026-06-10", 4),
      "2026-06-11T00:30-04:00",
      "America/New_York",
    );
    const inLosAngeles = feedAt(inNewYork, "2026-06-10T23:00-07:00", "America/Los_Angeles");
    expect(inLosAngeles).toMatchObject({ streak: 5, lastFedDate: "2026-06-11" });
  });

  test("increases once on a 25-hour day", () => {
    const afterMidnight = feedAt(
      buildMascot("2026-10-31", 4),
      "2026-11-01T00:30-04:00",
      "America/New_York",
    );
    expect(feedAt(afterMidnight, "2026-11-01T23:45-05:00", "America/New_York").streak).toBe(5);
  });

  test.each([
    [null, 0],
    ["2026-06-08", 0],
    ["2026-06-09", 4],
    ["2026-06-10", 4],
    ["2026-06-11", 4],
  ])("a streak of 4 last fed on %s is displayed as %i", (lastFedDate, expectedStreak) => {
    expect(getRunningStreak(buildMascot(lastFedDate, 4), TODAY)).toBe(expectedStreak);
  });
});

describe("streak properties", () => {
  const feedsWithClockChanges = fc.array(
    fc.record({
      hourOffset: fc.integer({ min: -96, max: 96 }),
      timeZone: fc.constantFrom(...TIME_ZONES),
      itemCount: fc.nat(6),
    }),
    { minLength: 1, maxLength: 12 },
  );

  /** Returns the mascot before and after each feed. */
  function listTransitions(feeds) {
    let after = INITIAL_MASCOT;
    return feeds.map(({ hourOffset, timeZone, itemCount }) => {
      const before = after;
      after = feedAt(before, Date.UTC(2026, 2, 8) + hourOffset * HOUR_MS, timeZone, itemCount);
      return { before, after };
    });
  }

  function assertForEveryFeed(predicate) {
    fc.assert(
      fc.property(feedsWithClockChanges, (feeds) => listTransitions(feeds).every(predicate)),
      PROPERTY_OPTIONS,
    );
  }

  test.each(TIME_ZONES)(
    "a feed at any time of each day of a year in %s is one streak",
    (timeZone) => {
      const minutesOfDay = fc.array(fc.nat(24 * 60 - 1), { minLength: 365, maxLength: 365 });
      const property = fc.property(minutesOfDay, (minutes) => {
        const dates = minutes.map((minute, dayIndex) =>
          toLocalDate(new Date(2026, 0, 1 + dayIndex, 0, minute)),
        );
        expect(dates.reduce((mascot, date) => feed(mascot, 1, date), INITIAL_MASCOT).streak).toBe(
          365,
        );
      });
      withTimeZone(timeZone, () => fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3 }));
    },
  );

  test("every feed earns points, whatever the clock and zone", () => {
    assertForEveryFeed(({ before, after }) => after.feedPoints > before.feedPoints);
  });

  test("lastFedDate never decreases", () => {
    assertForEveryFeed(({ before, after }) => after.lastFedDate >= (before.lastFedDate ?? ""));
  });

  test("the streak changes only on a new date, and then increments or resets", () => {
    assertForEveryFeed(({ before, after }) =>
      after.lastFedDate === before.lastFedDate
        ? after.streak === before.streak
        : [1, before.streak + 1].includes(after.streak),
    );
  });

  test("bestStreak is the maximum of all streaks", () => {
    assertForEveryFeed(
      ({ before, after }) => after.bestStreak === Math.max(before.bestStreak, after.streak),
    );
  });
});

describe("visibleStage", () => {
  test.each([
    [0, 1, 1],
    [9, 1, 1],
    [10, 2, 2],
    [29, 2, 2],
    [30, 3, 3],
    [69, 3, 3],
    [70, 3, 4],
    [149, 3, 4],
    [150, 3, 5],
    [9000, 3, 5],
  ])("%i points are stage %i when free and %i when subscribed", (points, freeStage, proStage) => {
    expect([visibleStage(points, false), visibleStage(points, true)]).toEqual([
      freeStage,
      proStage,
    ]);
  });
});
