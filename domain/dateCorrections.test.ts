import { buildItem, buildKitchen, getDateIn } from "@/test/support/builders";

import { markOpened, shiftExpiry } from "./dateCorrections";
import { findFood } from "./foods";

const buildKitchenWithHam = (daysLeft) => buildKitchen({ items: [buildItem("Ham", { daysLeft })] });

test("opening never extends a date", () => {
  const [ham] = markOpened(buildKitchenWithHam(2), "ham", getDateIn(0)).items;

  expect(ham).toMatchObject({ expiresOn: getDateIn(2), dateSource: "photo" });
});

test("opening shortens a long date to the food's life once opened", () => {
  const [ham] = markOpened(buildKitchenWithHam(30), "ham", getDateIn(0)).items;

  expect(ham).toMatchObject({
    expiresOn: getDateIn(findFood("Ham").openedDays),
    dateSource: "opened",
  });
});

test("a one-day correction makes the date the user's own", () => {
  const [ham] = shiftExpiry(buildKitchenWithHam(2), "ham", 1).items;

  expect(ham).toMatchObject({ expiresOn: getDateIn(3), dateSource: "user" });
});
