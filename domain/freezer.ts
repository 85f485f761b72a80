import { addDaysToDate, countDaysBetween, toLocalDate, type LocalDate } from "./dates";
import { getFreezerAdvice } from "./foods";
import type { Moment } from "./kitchen";
import type { FoodItem, Kitchen } from "./model";

/** Applies when the catalogue has no freezer advice for an item that is nevertheless frozen. */
const DEFAULT_THAWED_DAYS = 1;

export function getFrozenDate(item: FoodItem): LocalDate {
  return item.frozenOn ?? toLocalDate(new Date(item.frozenAt ?? item.addedAt));
}

export function getThawedExpiry(item: FoodItem, today: LocalDate): LocalDate {
  const advice = getFreezerAdvice(item);
  return addDaysToDate(today, advice.canFreeze ? advice.thawedDays : DEFAULT_THAWED_DAYS);
}

export function removeFrozenItem(kitchen: Kitchen, itemId: string): Kitchen {
  return { ...kitchen, freezer: kitchen.freezer.filter((item) => item.id !== itemId) };
}

/** Reverses `removeFrozenItem`, keeping the freezer in order of freezing. */
export function restoreFrozenItem(kitchen: Kitchen, item: FoodItem): Kitchen {
  const freezer = [...removeFrozenItem(kitchen, item.id).freezer, item];
  freezer.sort((first, second) => countDaysBetween(getFrozenDate(second), getFrozenDate(first)));
  return { ...kitchen, freezer };
}

/** Moves a frozen item to the fridge as `thawedId`, with no value: freezing has counted all of it. */
export function thawItem(
  kitchen: Kitchen,
  itemId: string,
  thawedId: string,
  moment: Moment,
): Kitchen {
  const frozenItem = kitchen.freezer.find((item) => item.id === itemId);
  if (!frozenItem) return kitchen;

  const thawedItem: FoodItem = {
    ...frozenItem,
    id: thawedId,
    parentId: itemId,
    location: "fridge",
    addedAt: moment.now,
    thawedOn: moment.today,
    expiresOn: getThawedExpiry(frozenItem, moment.today),
    dateSource: "thawed",
    estValue: 0,
    status: "active",
    statusAt: null,
  };
  delete thawedItem.frozenAt;
  delete thawedItem.frozenOn;
  return { ...removeFrozenItem(kitchen, itemId), items: [...kitchen.items, thawedItem] };
}
