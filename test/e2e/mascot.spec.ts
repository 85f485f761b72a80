import { buildItem, buildKitchen, buildRescue } from "../support/builders";
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openFromMenu,
  readKitchen,
  startTrial,
  test,
} from "./support";

/** Longer than the transformation, and than the delay before Pip starts to idle. */
const SETTLE_MS = 3000;

function getPip(page, name = /a radish sprite/) {
  return getButton(page, name);
}

/** Completes a rescue with the clock paused, so that the celebration advances only on request. */
async function startFeeding(page) {
  const items = [buildItem("Spinach", { estValue: 2.5 }), buildItem("Eggs", { estValue: 1.2 })];
  await page.clock.install();
  await openApp(page, {
    url: "/rescue?rescueId=rescue-1",
    kitchen: buildKitchen({ items, openRescues: [buildRescue(items)] }),
  });
  await getButton(page, "I did it").waitFor();
  await page.clock.pauseAt(Date.now() + 10_000);
  await getButton(page, "I did it").click();
  await expect(getVisibleText(page, "Rescued!")).toBeVisible();
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

async function isPipMoving(page) {
  const pip = page.getByLabel(/a radish sprite/);
  const markup = await pip.innerHTML();
  await page.waitForTimeout(300);
  return (await pip.innerHTML()) !== markup;
}

test("feeding counts up the saving and ends on Home", async ({ page }) => {
  await startFeeding(page);
  await page.clock.runFor(2000);
  await expect(page.getByRole("group", { name: "$3.70 saved", exact: true })).toBeVisible();
  await page.clock.resume();
  await expect(page.getByRole("progressbar", { name: "Seed, 7 points to Sprout" })).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("skipping the feeding keeps its points", async ({ page }) => {
  await startFeeding(page);
  await getButton(page, "Skip").click();
  await expect(getPip(page)).toBeVisible();
  expect((await readKitchen(page)).mascot.feedPoints).toBe(3);
});

test.describe("evolution", () => {
  const kitchen = buildKitchen({ mascot: { feedPoints: 10 } });

  test("plays once", async ({ page }) => {
    await openApp(page, { kitchen });
    await expect(getVisibleText(page, "Pip is now a Sprout!")).toBeVisible();
    await getButton(page, "Continue").click();
    await expect(page).toHaveURL("/");
    await page.reload();
    await expect.poll(() => isPipMoving(page)).toBe(true);
    await expect(page).toHaveURL("/");
  });

  test("plays again after a restart interrupts it", async ({ page }) => {
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 10_000);
    await openApp(page, { kitchen });
    await expect(async () => {
      await page.clock.runFor(100);
      expect(await getVisibleText(page, "Pip is growing…").count()).toBe(1);
    }).toPass();
    await page.goto("/");
    await page.clock.resume();
    await expect(getVisibleText(page, "Pip is now a Sprout!")).toBeVisible();
  });

  test("waits while the app is in the background", async ({ page }) => {
    await page.addInitScript(() =>
      Object.defineProperty(document, "visibilityState", { value: "hidden", configurable: true }),
    );
    await openApp(page, { kitchen });
    await expect(page).toHaveURL("/evolution");
    await page.waitForTimeout(SETTLE_MS);
    expect((await readKitchen(page)).mascot.stage).toBe(1);
    await setVisibility(page, "visible");
    await expect(getVisibleText(page, "Pip is now a Sprout!")).toBeVisible();
  });
});

test("a free user's try-on does not leave the Mascot screen", async ({ page }) => {
  await openApp(page, { url: "/mascot" });
  await page.getByRole("radio", { name: "Chef's hat" }).click();
  await expect(getPip(page, /Wearing: Chef's hat/)).toBeVisible();
  await openFromMenu(page, "Home");
  await expect(getPip(page)).not.toHaveAccessibleName(/Wearing/);
});

test("a subscriber's cosmetic shows on Home after a restart", async ({ page }) => {
  await openApp(page, { url: "/mascot" });
  await startTrial(page);
  await page.getByRole("radio", { name: "Chef's hat" }).click();
  await expect(getPip(page, /Wearing: Chef's hat/)).toBeVisible();
  await page.goto("/");
  await expect(getPip(page, /Wearing: Chef's hat/)).toBeVisible();
});

test("subscribing keeps the try-on and releases the banked stage", async ({ page }) => {
  const kitchen = buildKitchen({ mascot: { feedPoints: 80, stage: 3 } });
  await openApp(page, { url: "/mascot", kitchen });
  await page.getByRole("radio", { name: "Scarf" }).click();
  await getButton(page, "Keep the scarf with Pro").click();
  await getButton(page, "Start free trial").click();
  await getButton(page, "Continue").click();
  await expect(getPip(page, /^Pip the Bloom.*Wearing: Scarf/)).toBeVisible();
  expect((await readKitchen(page)).mascot).toMatchObject({ stage: 4, cosmeticId: "scarf" });
});

test.describe("idle motion", () => {
  test("stops in the background", async ({ page }) => {
    await openApp(page);
    await expect.poll(() => isPipMoving(page)).toBe(true);
    await setVisibility(page, "hidden");
    await expect.poll(() => isPipMoving(page)).toBe(false);
  });

  test("stops while another screen is focused", async ({ page }) => {
    await openApp(page);
    await expect.poll(() => isPipMoving(page)).toBe(true);
    await openFromMenu(page, "Pantry");
    await expect.poll(() => isPipMoving(page)).toBe(false);
  });

  test("never starts with reduced motion", async ({ page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await openApp(page);
    await getPip(page).waitFor();
    await page.waitForTimeout(SETTLE_MS);
    expect(await isPipMoving(page)).toBe(false);
  });
});
