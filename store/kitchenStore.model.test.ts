import * as fc from "fast-check";

import { createMemoryStorage } from "@/dev/samples/memoryStorage";
import { addDaysToDate } from "@/domain/dates";
import { sumMoney, toCents } from "@/domain/money";
import { listItemsByStatus } from "@/domain/weekStats";
import { ACTIONS, createModel } from "@/test/support/kitchenModel";
import { loadTestStore, readWholeKitchen, updateStore } from "@/test/support/stores";

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  number: fc.nat(999),
  count: fc.integer({ min: 1, max: 6 }),
  status: fc.constantFrom("eaten", "wasted", "deleted"),
  type: fc.constantFrom("recipe", "freeze"),
  amountUsed: fc.constantFrom("all", "half", "none"),
  /** What happens after the action. */
  sequel: fc.constantFrom("nothing", "nothing", "repeat", "restart", "next-day"),
  isRetried: fc.constantFrom(true, true, true, false),
});

/** Storage that fails once, after `successCount` further reads or writes. */
function createFaultyStorage() {
  const storage = createMemoryStorage();
  let remainingSuccessCount = Infinity;
  const addFault =
    (operation) =>
    (...args) =>
      remainingSuccessCount-- === 0
        ? Promise.reject(new Error("Injected fault"))
        : operation(...args);
  return {
    ...storage,
    getItem: addFault(storage.getItem),
    setItem: addFault(storage.setItem),
    failAfter: (successCount) => (remainingSuccessCount = successCount),
  };
}

async function expectAgreement(model, { store, storage }) {
  const { items, freezer, journal, mascot } = await readWholeKitchen(store, storage);
  const frozenIds = new Set(freezer.map((item) => item.id));
  const allItems = [...items, ...journal.flatMap((entry) => entry.item ?? [])];

  expect({
    points: mascot.feedPoints,
    itemCents: toCents(
      sumMoney(listItemsByStatus(journal, "rescued").map((item) => item.estValue)),
    ),
    rescueCents: toCents(sumMoney(journal.map((entry) => entry.rescue?.valueSaved ?? 0))),
    states: allItems
      .map(({ id, status }) => `${id}=${frozenIds.has(id) ? "frozen" : status}`)
      .sort()
      .join(),
  }).toEqual({
    points: model.points,
    itemCents: model.savedCents,
    rescueCents: model.savedCents,
    states: model.items
      .map(({ id, state }) => `${id}=${state}`)
      .sort()
      .join(),
  });
}

/** Restarts the app with a first read that fails, then retries. */
async function restartApp(app) {
  app.storage.failAfter(0);
  app.store = await loadTestStore(app.storage);
  expect(app.store.getState().status).toBe("read-failed");
  await app.store.getState().loadKitchen();
}

/** Fails the first write of `transform`, then the second, and so on. Returns whether it succeeded. */
async function updateWithFaults(model, app, transform, isRetried) {
  for (let successCount = 0; ; successCount++) {
    app.storage.failAfter(successCount);
    const [{ reason }] = await Promise.allSettled([updateStore(app.store, transform)]);
    app.storage.failAfter(Infinity);
    if (!reason) return true;

    expect(reason.message).toBe("Injected fault");
    if (successCount > 0) await restartApp(app);
    await expectAgreement(model, app);
    if (!isRetried) return false;
  }
}

async function runStep(model, app, step) {
  const action = ACTIONS[step.action](model, step);
  if (action && (await updateWithFaults(model, app, action.transform, step.isRetried))) {
    action.updateModel();
    if (step.sequel === "repeat") await updateStore(app.store, action.transform);
  }
  if (step.sequel === "restart") await restartApp(app);
  if (step.sequel === "next-day") model.today = addDaysToDate(model.today, 1);
  await expectAgreement(model, app);
}

test("no confirmed action is lost, and savings, points and item states agree with the model", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 800, maxLength: 800 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const model = createModel();
      const storage = createFaultyStorage();
      const app = { storage, store: await loadTestStore(storage) };

      for (const step of steps) await runStep(model, app, step);

      // The run was long enough to inject faults into archiving.
      expect(app.store.getState().shards).not.toHaveLength(0);
    }),
    { seed: 20270108, numRuns: 2, endOnFailure: true },
  );
});
