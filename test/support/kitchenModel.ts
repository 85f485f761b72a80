/**
 * A reference model of the accounting rules, written without the domain code. Each action returns
 * the transform of the real kitchen and the matching change to the model, or null if the action
 * has nothing to act on.
 */
import { addDaysToDate } from "@/domain/dates";
import { thawItem } from "@/domain/freezer";
import { closeItem, insertItems, reopenItem } from "@/domain/pantry";
import { completeRescue } from "@/domain/rescueCompletion";
import { storeOpenRescue } from "@/domain/rescues";

import { buildItem, buildRescue } from "./builders";

export function createModel() {
  return {
    today: "2027-01-04",
    idCount: 0,
    items: [],
    openRescue: null,
    undoableItem: null,
    savedCents: 0,
    points: 0,
  };
}

const createId = (model) => `id-${model.idCount++}`;
const getMoment = ({ today }) => ({ today, now: `${today}T18:00:00.000Z` });

/** Picks among the newest items only, so that successive actions often collide on one item. */
function pickItems(model, state, offset, count) {
  const items = model.items.filter((item) => item.state === state).slice(-12);
  return items.slice(offset % Math.max(1, items.length)).slice(0, count);
}

function applyCompletion(model, { type, items }, amountUsed, remainderId) {
  let pointItemCount = 0;
  items.forEach((item, index) => {
    const amount = index === 0 ? amountUsed : "all";
    if (item.state !== "active" || item.expiresOn < model.today || amount === "none") return;
    const savedCents = amount === "half" ? Math.floor(item.cents / 2) : item.cents;
    if (amount === "half")
      model.items.push({
        ...item,
        id: remainderId,
        cents: item.cents - savedCents,
        isLinked: true,
      });
    item.state = type === "freeze" ? "frozen" : "rescued";
    model.savedCents += savedCents;
    if (!item.isLinked) pointItemCount++;
  });
  model.points += Math.min(4, 1 + pointItemCount);
  model.openRescue = null;
}

export const ACTIONS = {
  insertItems(model, { number, count }) {
    const items = Array.from({ length: count * 2 }, (_, index) => ({
      id: createId(model),
      cents: number + index,
      expiresOn: addDaysToDate(model.today, (number + index) % 30),
      state: "active",
    }));
    const foodItems = items.map(({ id, cents, expiresOn }) =>
      buildItem("Beef mince", { id, estValue: cents / 100, expiresOn }),
    );
    return {
      transform: (kitchen) => insertItems(kitchen, foodItems),
      updateModel: () => model.items.push(...items),
    };
  },

  closeItem(model, { number, status }) {
    const [item] = pickItems(model, "active", number, 1);
    if (!item) return null;
    return {
      transform: (kitchen) => closeItem(kitchen, item.id, status, getMoment(model)),
      updateModel() {
        item.state = status;
        model.undoableItem = item;
      },
    };
  },

  undoClose(model) {
    const item = model.undoableItem;
    if (!item) return null;
    return {
      transform: (kitchen) => reopenItem(kitchen, item.id),
      updateModel() {
        item.state = "active";
        model.undoableItem = null;
      },
    };
  },

  generateRescue(model, { number, count, type }) {
    const items = pickItems(model, "active", number, count);
    if (items.length === 0) return null;
    const rescue = buildRescue(items, { id: createId(model), type });
    return {
      transform: (kitchen) => storeOpenRescue(kitchen, rescue),
      updateModel: () => (model.openRescue = { id: rescue.id, type, items }),
    };
  },

  completeRescue(model, { amountUsed }) {
    const rescue = model.openRescue;
    if (!rescue) return null;
    const remainderId = createId(model);
    const completion = {
      rescueId: rescue.id,
      amountsUsed: { [rescue.items[0].id]: amountUsed },
      createId: () => remainderId,
    };
    return {
      transform: (kitchen) => completeRescue(kitchen, completion, getMoment(model)),
      updateModel() {
        applyCompletion(model, rescue, amountUsed, remainderId);
        model.undoableItem = null;
      },
    };
  },

  thawItem(model, { number }) {
    const [item] = pickItems(model, "frozen", number, 1);
    if (!item) return null;
    const id = createId(model);
    return {
      transform: (kitchen) => thawItem(kitchen, item.id, id, getMoment(model)),
      updateModel() {
        item.state = "rescued";
        model.items.push({
          id,
          cents: 0,
          expiresOn: addDaysToDate(model.today, 1),
          state: "active",
          isLinked: true,
        });
      },
    };
  },
};
