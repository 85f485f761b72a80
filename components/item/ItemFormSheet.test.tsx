import { screen } from "expo-router/testing-library";

import { getDateIn } from "@/test/support/builders";
import { pressControl, renderApp, typeInField } from "@/test/support/renderApp";

async function openFormWithName(name) {
  const app = await renderApp({ url: "/pantry" });
  await pressControl("Add manually");
  await typeInField("Name", name);
  return app;
}

test("a suggestion fills in the name, category and days", async () => {
  const { readKitchen } = await openFormWithName("chicken th");

  await pressControl("Chicken thighs");
  await pressControl("Add item");

  expect((await readKitchen()).items).toMatchObject([
    { name: "Chicken thighs", category: "meat", expiresOn: getDateIn(1), dateSource: "catalogue" },
  ]);
});

test.each(["0", "-1", "9"])("days typed as %s are kept when the name changes", async (days) => {
  const { readKitchen } = await openFormWithName("Milk");

  await typeInField("Days left", days);
  await typeInField("Name", "Chicken thighs");
  await pressControl("Add item");

  expect((await readKitchen()).items).toMatchObject([
    { expiresOn: getDateIn(Number(days)), dateSource: "user" },
  ]);
});

test.each(["豆腐", "🥑", "<b>ham</b>", "constructor"])(
  "the name %j is shown as typed",
  async (name) => {
    await openFormWithName(name);

    await pressControl("Add item");

    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);

test.each([
  ["Value (USD)", "-1", "A value can't be negative."],
  ["Name", "   ", "Enter a name."],
  ["Name", "x".repeat(61), "Use 60 characters at most."],
  ["Quantity", "x".repeat(21), "Use 20 characters at most."],
])("an invalid %s is refused with its cause", async (label, text, message) => {
  const { readKitchen } = await openFormWithName("Milk");

  await typeInField(label, text);
  await pressControl("Add item");

  expect(screen.getByRole("alert")).toHaveTextContent(message);
  expect((await readKitchen()).items).toEqual([]);
});

test("a failed write is reported and keeps what was typed", async () => {
  const { services } = await openFormWithName("Oat milk");
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));

  await pressControl("Add item");

  expect(screen.getByText(/Couldn't save that/)).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Oat milk");
});

test("closing a form that has changes asks first", async () => {
  await openFormWithName("Milk");

  await pressControl("Close");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});
