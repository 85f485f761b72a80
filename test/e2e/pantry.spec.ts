import { createSampleKitchen } from "@/dev/samples/kitchens";

import { buildItem, buildKitchen, getDateIn } from "../support/builders";
import { expect, getButton, openApp, openFromMenu, readKitchen, test } from "./support";

async function addItemManually(page, name, daysLeft) {
  await getButton(page, "Add manually").click();
  await page.getByLabel("Name").fill(name);
  await page.getByLabel("Days left").fill(String(daysLeft));
  await getButton(page, "Add item").click();
  await expect(page.getByLabel("Name")).toBeHidden();
}

async function swipeRow(page, name, distance) {
  await getButton(page, name).hover();
  const { y, height } = await getButton(page, name).boundingBox();
  const startX = distance > 0 ? 40 : 280;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test("acceptance 5: badges are red, amber and green, and the two shortest are expiring soon", async ({
  page,
}) => {
  await openApp(page, { url: "/pantry" });
  await addItemManually(page, "Spinach", 1);
  await addItemManually(page, "Yogurt", 3);
  await addItemManually(page, "Carrots", 5);

  const getBadge = (name) => getButton(page, name).getByTestId("countdown-badge");
  await expect(getBadge(/^Spinach, 1 day/)).toHaveCSS("background-color", "rgb(205, 0, 0)");
  await expect(getBadge(/^Yogurt, 3 days/)).toHaveCSS("background-color", "rgb(255, 176, 32)");
  await expect(getBadge(/^Carrots, 5 days/)).toHaveCSS("background-color", "rgb(43, 114, 48)");

  await openFromMenu(page, "Home");
  const expiringSoon = page.getByRole("region", { name: "Expiring soon" });
  await expect(getButton(expiringSoon, /Fridge$/)).toHaveText([/Spinach/, /Yogurt/]);
});

for (const [label, status, distance] of [
  ["Eaten", "eaten", 160],
  ["Thrown out", "wasted", -240],
  ["Delete", "deleted", -240],
]) {
  test(`a swipe offers ${label}, which Undo reverses`, async ({ page }) => {
    await openApp(page, {
      url: "/pantry",
      kitchen: buildKitchen({ items: [buildItem("Milk"), buildItem("Tofu")] }),
    });

    await swipeRow(page, /^Milk/, distance);
    await getButton(page, label).click();
    await expect(getButton(page, /^Milk/)).toBeHidden();
    await expect(getButton(page, /^Tofu/)).toBeInViewport({ ratio: 1 });
    expect((await readKitchen(page)).journal).toMatchObject([{ item: { name: "Milk", status } }]);

    await getButton(page, "Undo").click();
    await expect(getButton(page, /^Milk/)).toBeVisible();
  });
}

test("an item added to a long list is shown at once", async ({ page }) => {
  await openApp(page, {
    url: "/pantry",
    kitchen: createSampleKitchen("large-pantry", getDateIn(0)),
  });

  await addItemManually(page, "Quince paste", 40);

  await expect(getButton(page, /^Quince paste/)).toBeInViewport();
});
