import { addDaysToDate, type LocalDate } from "./dates";
import { getOpenedExpiry } from "./foods";
import type { Kitchen } from "./model";
import { findItem, patchItem } from "./pantry";

export function setExpiry(kitchen: Kitchen, itemId: string, expiresOn: LocalDate): Kitchen {
  return patchItem(kitchen, itemId, { expiresOn, dateSource: "user" });
}

export function shiftExpiry(kitchen: Kitchen, itemId: string, dayCount: number): Kitchen {
  const item = findItem(kitchen, itemId);
  return item ? setExpiry(kitchen, itemId, addDaysToDate(item.expiresOn, dayCount)) : kitchen;
}

/** Opening can shorten an item's date, but never extends it. */
export function markOpened(kitchen: Kitchen, itemId: string, today: LocalDate): Kitchen {
  const item = findItem(kitchen, itemId);
  if (!item) return kitchen;
  const expiresOn = getOpenedExpiry(item, today);
  const dateSource = expiresOn < item.expiresOn ? "opened" : item.dateSource;
  return patchItem(kitchen, itemId, { openedOn: today, expiresOn, dateSource });
}
