/** Every release must pass these tests with the fixture and the expected values unchanged. */
import { sumMoney } from "@/domain/money";
import { listItemsByStatus } from "@/domain/weekStats";
import fixture from "@/test/fixtures/kitchen-v1.json";
import { createFixtureStorage } from "@/test/support/fixtureStorage";
import { loadTestStore, readWholeKitchen, updateStore } from "@/test/support/stores";

let storage;
let store;
let kitchen;

function summarizeItems(items) {
  return { count: items.length, value: sumMoney(items.map((item) => item.estValue)) };
}

beforeEach(async () => {
  storage = createFixtureStorage(fixture);
  store = await loadTestStore(storage);
  kitchen = await readWholeKitchen(store, storage);
});

test("loads every active item", () => {
  expect(summarizeItems(kitchen.items)).toEqual({ count: 27, value: 53.45 });
});

test("loads the half-used and the thawed item", () => {
  expect(kitchen.items.filter((item) => item.parentId)).toMatchObject([
    { name: "Bacon", quantity: "½ of 1 pack", estValue: 1.75, expiresOn: "2027-04-20" },
    { name: "Greek yoghurt", thawedOn: "2027-04-14", estValue: 0, expiresOn: "2027-04-16" },
  ]);
});

test("loads the freezer", () => {
  expect(kitchen.freezer).toMatchObject([{ name: "Bacon", estValue: 1.75 }]);
});

test.each([
  ["rescued", { count: 46, value: 121.05 }],
  ["wasted", { count: 64 }],
])("loads every %s item from the shard and the journal", (status, expectedSummary) => {
  expect(summarizeItems(listItemsByStatus(kitchen.journal, status))).toMatchObject(expectedSummary);
});

test.each([
  ["rescue", 23],
  ["scan", 26],
])("loads every %s entry", (kind, expectedCount) => {
  expect(kitchen.journal.filter((entry) => entry.kind === kind)).toHaveLength(expectedCount);
});

test("loads the open rescues", () => {
  expect(kitchen.openRescues.map((rescue) => rescue.title)).toEqual([
    "Greek yoghurt bowl with strawberries",
    "Toasted sourdough with avocado and tomatoes",
  ]);
});

test.each(["weekly", "rescue"])("loads the %s plan", (kind) => {
  expect(kitchen.plans[kind].days).toHaveLength(7);
});

test("loads the scan draft", () => {
  expect(kitchen.scanDraft.rows).toHaveLength(6);
});

test("loads the settings", () => {
  expect(kitchen).toMatchObject({
    device: { photoConsent: true, currency: "USD", isPro: true },
    preferences: { avoidedAllergens: ["sesame"], servings: 2 },
  });
});

test("loads the mascot", () => {
  expect(kitchen.mascot).toMatchObject({ feedPoints: 65, stage: 3, streak: 1, bestStreak: 11 });
});

test("loses nothing on the first write and restart", async () => {
  await updateStore(store, (storedKitchen) => ({ ...storedKitchen }));

  expect(await readWholeKitchen(await loadTestStore(storage), storage)).toEqual(kitchen);
});
