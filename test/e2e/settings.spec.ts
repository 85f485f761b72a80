import { getPort } from "@/dev/endpoints";
import { simulateKitchen } from "@/dev/samples/kitchens";
import { DEV_BAR_HIDDEN_KEY } from "@/dev/storageKeys";
import { createStoreClient } from "@/dev/standIns/storeClient";
import { KITCHEN_KEY } from "@/store/storageFormat";

import { getServerData, NO_SERVER_DATA } from "../server/support/emulatorData";
import { buildKitchen, getDateIn } from "../support/builders";
import { scanFridge } from "./scanSupport";
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openFromMenu,
  readKitchen,
  test,
  waitForAnonId,
} from "./support";

const SYNC_ENTITLEMENT_URL = /\/syncEntitlement$/;

const isBackendUrl = (url) =>
  ["auth", "functions"].some((service) => Number(url.port) === getPort(service));

/** Resolves with the uid of a user who has items, a streak and archived history. */
async function openUsedKitchen(page) {
  const kitchen = simulateKitchen({ today: getDateIn(0), dayCount: 70, itemCount: 5 });
  await openApp(page, { kitchen });
  return waitForAnonId(page);
}

/** Leaves a thumbnail on the phone and a usage record on the server. */
async function saveScan(page) {
  await scanFridge(page);
  await getButton(page, "Save to pantry").click();
}

async function deleteMyData(page) {
  await openFromMenu(page, "Settings");
  await getButton(page, "Delete my data").click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await getButton(page, "Delete").click();
  await expect(getVisibleText(page, "Scan your fridge to start")).toBeVisible();
}

async function expectEmptyKitchen(page) {
  expect(await readKitchen(page)).toEqual({
    ...buildKitchen(),
    device: expect.objectContaining({ photoConsent: false, isPro: false }),
  });
}

/** Waits until the emulators and the browser's storage hold nothing of `oldUid`. */
async function expectErasure(page, oldUid) {
  await expect.poll(() => getServerData(oldUid)).toEqual(NO_SERVER_DATA);
  expect(await waitForAnonId(page)).not.toBe(oldUid);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).sort()))
    .toEqual([
      "crispling-identity:generations",
      KITCHEN_KEY,
      DEV_BAR_HIDDEN_KEY,
      expect.stringMatching(/^firebase:authUser:/),
    ]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(oldUid);
  await expectEmptyKitchen(page);
}

/** Subscribes `uid`, restarts the app, and resolves with the launch's paused `syncEntitlement` call. */
async function interceptEntitlementSync(page, uid) {
  await page.goto("about:blank");
  await createStoreClient().startTrial(uid);
  let resolveRoute;
  const route = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(SYNC_ENTITLEMENT_URL, resolveRoute);
  await page.goto("/");
  return route;
}

test("acceptance 11: Delete my data returns to the empty Home with a new anonId", async ({
  page,
}) => {
  const oldUid = await openUsedKitchen(page);
  await saveScan(page);
  expect((await getServerData(oldUid)).collections).toContain("usage");

  await deleteMyData(page);

  await expectErasure(page, oldUid);
});

test("an offline deletion wipes the phone, survives a restart and finishes at an online launch", async ({
  page,
}) => {
  const oldUid = await openUsedKitchen(page);
  await saveScan(page);
  await page.route(isBackendUrl, (route) => route.abort("internetdisconnected"));

  await deleteMyData(page);
  await expect(getVisibleText(page, /couldn't reach our server/)).toBeVisible();
  await page.goto("/settings");

  await expect(page.getByText("Your old data is still on our server")).toBeVisible();
  await expectEmptyKitchen(page);
  expect((await getServerData(oldUid)).collections).toContain("usage");

  await page.goto("about:blank");
  await page.unroute(isBackendUrl);
  await page.goto("/");

  await expectErasure(page, oldUid);
});

test("a request that reaches the server after the deletion recreates nothing", async ({ page }) => {
  const oldUid = await openUsedKitchen(page);
  const route = await interceptEntitlementSync(page, oldUid);
  await deleteMyData(page);
  await expectErasure(page, oldUid);

  const response = await route.fetch();

  expect(response.status()).toBe(401);
  expect(await getServerData(oldUid)).toEqual(NO_SERVER_DATA);
});

test("a response that reaches the phone after the deletion restores nothing", async ({ page }) => {
  const oldUid = await openUsedKitchen(page);
  const route = await interceptEntitlementSync(page, oldUid);
  const response = await route.fetch();
  expect((await response.json()).result.isPro).toBe(true);
  await deleteMyData(page);

  await route.fulfill({ response });
  await (await route.request().response()).finished();

  await expectErasure(page, oldUid);
});
