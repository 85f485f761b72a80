import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";

import { parseLocalDate } from "@/domain/dates";
import { buildItem, buildKitchen, getDateIn } from "@/test/support/builders";
import { pressControl, renderApp, typeInField } from "@/test/support/renderApp";

function renderItem(overrides) {
  return renderApp({
    url: "/item/milk",
    kitchen: buildKitchen({ items: [buildItem("Milk", { daysLeft: 2, ...overrides })] }),
  });
}

async function pickPackDate(date) {
  await pressControl("Pack date");
  if (Platform.OS === "android") {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.UNSAFE_getByProps({ display: "inline" }), "valueChange", {}, date);
    await pressControl("Set date");
  }
}

test("says how much is left after dishes have taken some", async () => {
  await renderItem({ portions: 3 });

  expect(screen.getByText("About 3 portions left")).toBeVisible();
});

test("says where the date came from", async () => {
  await renderItem({ dateSource: "safety-limit" });

  expect(screen.getByText(/published safety limit/)).toBeVisible();
});

test("one tap adds a day", async () => {
  await renderItem();

  await pressControl("A day more");

  expect(screen.getByLabelText("3 days left")).toBeVisible();
});

test("the system date picker sets the pack's date", async () => {
  await renderItem();

  await pickPackDate(parseLocalDate(getDateIn(9)));

  expect(screen.getByLabelText("9 days left")).toBeVisible();
});

test("editing another field keeps the date and its source", async () => {
  const { readKitchen } = await renderItem();

  await pressControl("Edit");
  await typeInField("Name", "Oat milk");
  await pressControl("Counter", "radio");
  await pressControl("Save changes");

  expect((await readKitchen()).items).toMatchObject([
    { name: "Oat milk", location: "counter", expiresOn: getDateIn(2), dateSource: "photo" },
  ]);
});

test("the countdown turns over when the app resumes", async () => {
  await renderItem();

  jest.setSystemTime(parseLocalDate(getDateIn(2)));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
  );

  expect(screen.getByLabelText("Today")).toBeVisible();
});

test("a past-date item is offered no rescue", async () => {
  await renderItem({ daysLeft: -1 });

  expect(screen.getByRole("button", { name: "Throw it out" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Recipe" })).toBeNull();
});

test("Undo after Thrown out restores the kitchen exactly", async () => {
  const { readKitchen } = await renderItem();
  const originalKitchen = await readKitchen();
  await pressControl("Thrown out");
  expect((await readKitchen()).items).toEqual([]);

  await pressControl("Undo");

  expect(await readKitchen()).toEqual(originalKitchen);
});

test("a link to an item that is gone leads back to Home", async () => {
  await renderApp({ url: "/item/unknown" });

  await pressControl("Go to Home");

  expect(screen).toHavePathname("/");
});
