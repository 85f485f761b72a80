import { buildItem, getDateIn } from "./builders";

/** Builds the history entry of an item that was closed with `status`, by default today. */
export function buildItemEntry(name, status, { date = getDateIn(0), ...overrides } = {}) {
  const statusAt = new Date().toISOString();
  return { kind: "item", date, item: buildItem(name, { status, statusAt, ...overrides }) };
}
