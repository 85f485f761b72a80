import { simulateKitchen } from "@/dev/samples/kitchens";
import { createMemoryStorage, toStorageValues } from "@/dev/samples/memoryStorage";
import { MAX_NAME_LENGTH, MAX_PANTRY_ITEMS, MAX_QUANTITY_LENGTH } from "@/domain/limits";
import { insertItems } from "@/domain/pantry";
import { buildItem, buildKitchen } from "@/test/support/builders";
import {
  createTestStore,
  loadTestStore,
  readWholeKitchen,
  updateStore,
} from "@/test/support/stores";

import { KITCHEN_KEY } from "./storageFormat";

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

const threeItemKitchen = buildKitchen({
  items: ["Milk", "Eggs", "Ham"].map((name) => buildItem(name)),
});
const archivedKitchen = simulateKitchen({ today: "2026-06-01", dayCount: 100, itemCount: 3 });

const insertNamedItem = (store, name) =>
  updateStore(store, (kitchen) => insertItems(kitchen, [buildItem(name)]));
const getItemNames = (store) => store.getState().kitchen.items.map((item) => item.name);
const getLargestSize = (values) =>
  Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)));

async function createStorage(kitchen = threeItemKitchen) {
  const values = await toStorageValues(kitchen);
  return { values, storage: createMemoryStorage(values) };
}

describe("loading", () => {
  test("an update made during a slow read keeps the stored items", async () => {
    const { storage, values } = await createStorage();
    jest
      .spyOn(storage, "getItem")
      .mockImplementationOnce(
        (key) => new Promise((resolve) => setTimeout(resolve, 20, values.get(key))),
      );
    const store = createTestStore(storage);

    await Promise.all([store.getState().loadKitchen(), insertNamedItem(store, "Jam")]);

    expect(getItemNames(await loadTestStore(storage))).toEqual(["Milk", "Eggs", "Ham", "Jam"]);
  });

  test("a failed read blocks updates", async () => {
    const { storage } = await createStorage();
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("I/O error"));

    await expect(insertNamedItem(await loadTestStore(storage), "Jam")).rejects.toThrow(
      "status=read-failed",
    );
  });

  test.each([
    ["truncated JSON", '{"formatVersion":1,"kitchen":{"it', "corrupt"],
    ["an empty value", "", "corrupt"],
    ["JSON null", "null", "corrupt"],
    [
      "a record of the wrong shape",
      '{"formatVersion":1,"kitchen":{"items":3},"shards":[]}',
      "corrupt",
    ],
    ["a later format version", '{"formatVersion":2}', "newer-version"],
  ])("%s is reported and not overwritten", async (_description, json, status) => {
    const values = new Map([[KITCHEN_KEY, json]]);
    const store = await loadTestStore(createMemoryStorage(values));

    await expect(insertNamedItem(store, "Jam")).rejects.toThrow(`status=${status}`);
    expect([...values]).toEqual([[KITCHEN_KEY, json]]);
  });

  test("replacing a corrupt kitchen keeps every stored value", async () => {
    const { storage, values } = await createStorage(archivedKitchen);
    values.set(KITCHEN_KEY, "{corrupt");
    const originalValues = [...values.values()];
    const store = await loadTestStore(storage);

    await store.getState().replaceCorruptKitchen();
    await updateStore(store, (kitchen) => ({
      ...kitchen,
      journal: archivedKitchen.journal.slice(1),
    }));

    expect([...values.values()]).toEqual(expect.arrayContaining(originalValues));
  });
});

describe("updating", () => {
  test("a failed write rejects and publishes nothing", async () => {
    const { storage } = await createStorage();
    const store = await loadTestStore(storage);
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));

    await expect(insertNamedItem(store, "Jam")).rejects.toThrow("Disk full");
    expect(getItemNames(store)).toEqual(["Milk", "Eggs", "Ham"]);
  });

  test("concurrent updates are applied in order", async () => {
    const { storage } = await createStorage(buildKitchen());
    const store = await loadTestStore(storage);

    await Promise.all(["Jam", "Tofu", "Kale"].map((name) => insertNamedItem(store, name)));

    expect(getItemNames(await loadTestStore(storage))).toEqual(["Jam", "Tofu", "Kale"]);
  });
});

describe("size", () => {
  test("10,000 history entries are stored in small values and all load", async () => {
    const journal = Array.from(
      { length: 10_000 },
      (_, index) => archivedKitchen.journal[index % 300],
    );
    const { storage, values } = await createStorage(buildKitchen({ journal }));

    const kitchen = await readWholeKitchen(await loadTestStore(storage), storage);

    expect(getLargestSize(values)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 10);
    expect(kitchen.journal).toEqual(journal);
  });

  test("a full pantry with the longest texts fits Android's row limit", async () => {
    const item = buildItem("豆".repeat(MAX_NAME_LENGTH), {
      quantity: "豆".repeat(MAX_QUANTITY_LENGTH),
      id: crypto.randomUUID(),
      scanId: crypto.randomUUID(),
    });

    const { values } = await createStorage({
      ...archivedKitchen,
      items: Array(MAX_PANTRY_ITEMS).fill(item),
    });

    expect(getLargestSize(values)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });
});

describe("erasing", () => {
  test("removes the history and leaves other libraries' keys", async () => {
    const { storage, values } = await createStorage(archivedKitchen);
    values.set("firebase:authUser", "{}");

    await (await loadTestStore(storage)).getState().eraseKitchen((kitchen) => kitchen);

    expect([...values.keys()]).toEqual([KITCHEN_KEY, "firebase:authUser"]);
  });

  test("an interrupted erasure is finished at the next launch", async () => {
    const { storage, values } = await createStorage(archivedKitchen);
    const { eraseKitchen } = (await loadTestStore(storage)).getState();
    jest.spyOn(storage, "removeItem").mockRejectedValueOnce(new Error("I/O error"));
    await expect(eraseKitchen((kitchen) => kitchen)).rejects.toThrow("I/O error");

    await loadTestStore(storage);

    expect([...values.keys()]).toEqual([KITCHEN_KEY]);
  });

  test("drops an update that began before the erasure", async () => {
    const store = await loadTestStore((await createStorage()).storage);
    const { generation, eraseKitchen, updateKitchen } = store.getState();

    await eraseKitchen((kitchen) => kitchen);
    await updateKitchen(() => threeItemKitchen, generation);

    expect(getItemNames(store)).toEqual([]);
  });
});
