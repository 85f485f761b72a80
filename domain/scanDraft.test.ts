import * as fc from "fast-check";

import { buildItem, getDateIn } from "@/test/support/builders";
import { buildScannedKitchen, buildSeenItem, listJournalScans } from "@/test/support/scanBuilders";

import { listFoods } from "./foods";
import { toMoment } from "./kitchen";
import { closeItem } from "./pantry";
import {
  closeDraft,
  getDraftSections,
  removeDraftRow,
  restoreDraftRow,
  saveDraft,
  setRowAdditional,
  writeDraftRow,
} from "./scanDraft";

const NOW = new Date().toISOString();

const getFirstRow = (kitchen) => kitchen.scanDraft.rows[0];
const getSections = (kitchen) => getDraftSections(kitchen.scanDraft, kitchen.items);
const listSavedItems = (kitchen) => saveDraft(kitchen, NOW).items;
const listSavedNames = (kitchen) => listSavedItems(kitchen).map((item) => item.name);

describe("a first scan", () => {
  test("counts days from the scan's date when it is saved after midnight", () => {
    const kitchen = buildScannedKitchen([buildSeenItem("Milk", { daysLeft: 3 })], {
      scan: { takenAt: new Date(2026, 5, 1, 23, 59).toISOString() },
    });

    const { items } = saveDraft(kitchen, new Date(2026, 5, 2, 0, 1).toISOString());

    expect(items).toMatchObject([{ expiresOn: "2026-06-04", dateSource: "photo" }]);
  });

  test("marks a date that the server shortened as a safety limit", () => {
    const kitchen = buildScannedKitchen([buildSeenItem("Mince", { isShortened: true })]);

    expect(getFirstRow(kitchen).dateSource).toBe("safety-limit");
  });

  test("makes no draft without food", () => {
    const kitchen = buildScannedKitchen([]);

    expect(kitchen.scanDraft).toBeNull();
    expect(listJournalScans(kitchen)).toMatchObject([{ status: "empty" }]);
  });

  test("lists the soonest expiry first", () => {
    const kitchen = buildScannedKitchen(["Eggs", buildSeenItem("Spinach", { daysLeft: 1 })]);

    expect(getSections(kitchen).newEntries.map(({ row }) => row.name)).toEqual(["Spinach", "Eggs"]);
  });

  test("has one effect when it is saved twice", () => {
    const kitchen = saveDraft(buildScannedKitchen(["Milk"]), NOW);

    expect(saveDraft(kitchen, NOW)).toBe(kitchen);
  });

  test("is recorded in the journal even if it is discarded", () => {
    const kitchen = closeDraft(buildScannedKitchen(["Milk"]));

    expect(listJournalScans(kitchen)).toMatchObject([{ status: "done", itemCount: 1 }]);
  });
});

describe("a rescan", () => {
  test("leaves a match under another name, and an unseen item, as they were", () => {
    const items = [buildItem("Zucchini", { daysLeft: 1 }), buildItem("Eggs")];

    expect(listSavedItems(buildScannedKitchen(["Courgette"], { items }))).toEqual(items);
  });

  test("keeps a date that the user typed", () => {
    const items = [buildItem("Milk", { expiresOn: "2026-06-17", dateSource: "user" })];

    expect(listSavedItems(buildScannedKitchen(["Milk"], { items }))).toEqual(items);
  });

  test("adds almond milk beside milk", () => {
    const kitchen = buildScannedKitchen(["Almond milk"], { items: [buildItem("Milk")] });

    expect(listSavedNames(kitchen)).toEqual(["Milk", "Almond milk"]);
  });

  test("ignores items at other locations", () => {
    const items = [buildItem("Apples", { location: "counter" })];

    expect(getSections(buildScannedKitchen(["Apples"], { items }))).toMatchObject({
      knownEntries: [],
      unseenItems: [],
    });
  });

  test("matches the fresher of two milks and lists the older as not seen", () => {
    const items = [-2, 4].map((daysLeft) => buildItem("Milk", { id: `${daysLeft}`, daysLeft }));

    expect(getSections(buildScannedKitchen(["Milk"], { items })).unseenItems).toEqual([items[0]]);
  });

  test("adds another one with the scan's date, and keeps the first", () => {
    const kitchen = buildScannedKitchen(["Milk"], { items: [buildItem("Milk", { daysLeft: -1 })] });

    const items = listSavedItems(setRowAdditional(kitchen, getFirstRow(kitchen).id, true));

    expect(items.map((item) => item.expiresOn)).toEqual([getDateIn(-1), getDateIn(3)]);
  });

  test("does not restore a match that was eaten after the scan", () => {
    const kitchen = buildScannedKitchen(["Milk"], { items: [buildItem("Milk")] });

    expect(listSavedItems(closeItem(kitchen, "milk", "eaten", toMoment(new Date())))).toEqual([]);
  });

  test("of the same foods adds nothing", () => {
    const foodNames = fc.array(fc.constantFrom(...listFoods().map((food) => food.name)), {
      minLength: 1,
      maxLength: 25,
    });
    fc.assert(
      fc.property(foodNames, (names) => {
        const items = listSavedItems(buildScannedKitchen(names));

        expect(listSavedItems(buildScannedKitchen(names, { items }))).toEqual(items);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe("an edit", () => {
  function renameJuiceToMilk() {
    const kitchen = buildScannedKitchen(["Orange juice"], { items: [buildItem("Milk")] });
    const row = getFirstRow(kitchen);
    return writeDraftRow(kitchen, row.id, { ...row, name: "Milk", category: "dairy" });
  }

  test("is saved even if the pantry has that food", () => {
    expect(listSavedNames(renameJuiceToMilk())).toEqual(["Milk", "Milk"]);
  });

  test("offers the pantry item that matches the new name", () => {
    expect(getSections(renameJuiceToMilk()).newEntries[0].matchedItem.id).toBe("milk");
  });

  test("Undo restores a deleted row once", () => {
    const kitchen = buildScannedKitchen(["Milk"]);
    const row = getFirstRow(kitchen);

    const restoredKitchen = restoreDraftRow(removeDraftRow(kitchen, row.id), "scan-1", row);

    expect(restoreDraftRow(restoredKitchen, "scan-1", row)).toEqual(kitchen);
  });

  test("Undo adds nothing to the draft of a later scan", () => {
    const row = getFirstRow(buildScannedKitchen(["Milk"]));
    const kitchen = buildScannedKitchen(["Eggs"], { scan: { id: "scan-2" } });

    expect(restoreDraftRow(kitchen, "scan-1", row)).toBe(kitchen);
  });
});
