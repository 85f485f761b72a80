import * as fc from "fast-check";

import { withTimeZone } from "@/test/support/timeZone";

import { addDaysToDate } from "./dates";
import { formatDaysLeft, getDaysLeft, getUrgency } from "./freshness";

test.each([
  [-1, "past", "Past date"],
  [0, "red", "Today"],
  [1, "red", "1 day"],
  [2, "amber", "2 days"],
  [3, "amber", "3 days"],
  [4, "green", "4 days"],
  [300, "green", "10 months"],
  [800, "green", "2 years"],
])("%d days left is %s and reads %j", (daysLeft, urgency, label) => {
  expect([getUrgency(daysLeft), formatDaysLeft(daysLeft)]).toEqual([urgency, label]);
});

test.each(["America/New_York", "America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati"])(
  "counts whole days across clock changes in %s",
  (timeZone) => {
    withTimeZone(timeZone, () =>
      fc.assert(
        fc.property(fc.nat(730), fc.integer({ min: -365, max: 365 }), (dayOffset, daysLeft) => {
          const today = addDaysToDate("2026-01-01", dayOffset);
          const expiresOn = new Date(Date.UTC(2026, 0, 1 + dayOffset + daysLeft))
            .toISOString()
            .slice(0, 10);
          expect(getDaysLeft({ expiresOn }, today)).toBe(daysLeft);
        }),
        { seed: 1 },
      ),
    );
  },
);
