import { fireEvent, screen, within } from "expo-router/testing-library";

import { MAX_PANTRY_ITEMS } from "@/domain/limits";
import { buildItem, getDateIn } from "@/test/support/builders";
import { pressControl, renderApp, typeInField } from "@/test/support/renderApp";
import { buildScannedKitchen } from "@/test/support/scanBuilders";

const KNOWN_SECTION = "Already in your fridge";

function renderResult(seenNames, items = []) {
  return renderApp({ url: "/scan-result", kitchen: buildScannedKitchen(seenNames, { items }) });
}

const getSection = (title) => within(screen.getByLabelText(title));
const buildJars = (count) => Array.from({ length: count }, (_, index) => buildItem(`Jar ${index}`));

test("shows each row's name, days left, quantity, category and value", async () => {
  await renderResult(["Milk"]);

  expect(screen.getByRole("button", { name: "Milk, 3 days, 1 pack, Dairy, $2.50" })).toBeVisible();
});

test("offers a scan when there is no draft", async () => {
  await renderApp({ url: "/scan-result" });

  await pressControl("Start a scan");

  expect(screen).toHavePathname("/scan");
});

describe("editing", () => {
  test("stores a change in the draft before it is saved", async () => {
    const { readKitchen } = await renderResult(["Milk"]);
    await pressControl(/^Milk, /);

    await typeInField("Days left", "6");
    await pressControl("Save changes");

    expect((await readKitchen()).scanDraft.rows).toMatchObject([
      { name: "Milk", expiresOn: getDateIn(6), dateSource: "user" },
    ]);
  });

  test("adds a missed item at the scanned location", async () => {
    const { readKitchen } = await renderResult(["Milk"]);
    await pressControl("Add a missed item");

    await typeInField("Name", "Bananas");
    await pressControl("Add item");

    expect((await readKitchen()).scanDraft.rows[1]).toMatchObject({
      name: "Bananas",
      location: "fridge",
    });
  });

  test("deletes a row, and Undo restores it", async () => {
    await renderResult(["Milk"]);
    await pressControl("Delete Milk");
    expect(screen.queryByText("Milk")).toBeNull();

    await pressControl("Undo");

    expect(screen.getByText("Milk")).toBeVisible();
  });
});

describe("Save to pantry", () => {
  test("adds the items once on a double tap, and opens Home", async () => {
    const { readKitchen } = await renderResult(["Milk", "Eggs"]);

    fireEvent.press(screen.getByRole("button", { name: "Save to pantry" }));
    await pressControl("Save to pantry");

    expect(screen).toHavePathname("/");
    expect(screen.getByText("2 items saved to your pantry")).toBeVisible();
    expect((await readKitchen()).items).toHaveLength(2);
  });

  test("keeps the list when the write fails", async () => {
    const { services } = await renderResult(["Milk"]);
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("Disk full"));

    await pressControl("Save to pantry");

    expect(screen.getByText(/^Couldn't save that/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Save to pantry" })).toBeEnabled();
  });

  test("keeps the list when the pantry is full", async () => {
    await renderResult(["Milk"], buildJars(MAX_PANTRY_ITEMS));

    await pressControl("Save to pantry");

    expect(screen.getByText(/^Your pantry is full/)).toBeVisible();
    expect(screen).toHavePathname("/scan-result");
  });
});

test.each([
  ["Discard", "/", null],
  ["Keep it", "/scan-result", expect.anything()],
])("%s in the discard dialog leads to %s", async (label, pathname, scanDraft) => {
  const { readKitchen } = await renderResult(["Milk"]);
  await pressControl("Discard scan");

  await pressControl(label);

  expect(screen).toHavePathname(pathname);
  expect(await readKitchen()).toMatchObject({ scanDraft, items: [] });
});

describe("a rescan", () => {
  test("shows a known item with its own name and date", async () => {
    await renderResult(["Courgette"], [buildItem("Zucchini", { daysLeft: 1 })]);

    expect(getSection(KNOWN_SECTION).getByLabelText(/^Zucchini, 1 day/)).toBeVisible();
    expect(screen.getByText("Seen as Courgette")).toBeVisible();
  });

  test("moves another one to New, and back", async () => {
    await renderResult(["Milk"], [buildItem("Milk")]);
    await pressControl("It's another one: Milk");
    expect(getSection("New").getByText("Milk")).toBeVisible();

    await pressControl("It's the same one: Milk");

    expect(getSection(KNOWN_SECTION).getByText("Milk")).toBeVisible();
  });

  test("applies an edit of a known item to the pantry", async () => {
    const { readKitchen } = await renderResult(["Eggs"], [buildItem("Eggs", { quantity: "12" })]);
    await pressControl(/^Eggs, /);

    await typeInField("Quantity", "4");
    await pressControl("Save changes");
    await pressControl("Save to pantry");

    expect((await readKitchen()).items).toMatchObject([{ id: "eggs", quantity: "4" }]);
  });

  test("asks whether a past-date match is a fresh one", async () => {
    await renderResult(["Milk"], [buildItem("Milk", { daysLeft: -1 })]);

    expect(getSection(KNOWN_SECTION).getByText("Bought a fresh one?")).toBeVisible();
  });

  test("says that a match has left the pantry", async () => {
    const kitchen = buildScannedKitchen(["Milk"], { items: [buildItem("Milk")] });

    await renderApp({ url: "/scan-result", kitchen: { ...kitchen, items: [] } });

    expect(screen.getByText("Gone since this scan")).toBeVisible();
  });

  test("marks an unseen item eaten with one tap", async () => {
    const { readKitchen } = await renderResult(["Milk"], [buildItem("Eggs")]);

    await pressControl("Eaten: Eggs");

    expect((await readKitchen()).journal).toMatchObject([
      { item: { id: "eggs", status: "eaten" } },
    ]);
  });

  test("renders 2,000 unseen items a page at a time", async () => {
    await renderResult(["Milk"], buildJars(2000));
    expect(screen.getAllByText("Eaten")).toHaveLength(10);

    await pressControl("Show more");

    expect(screen.getAllByText("Eaten")).toHaveLength(20);
  });
});
