/** The dev entry point over HTTP, with the stand-in AI and the stand-in store. */
import { addDays } from "date-fns/addDays";

import { callFunction, createEmulatorUser } from "@/dev/callableClient";
import { createDetailedPhoto, createWallPhoto } from "@/dev/samples/photos";
import { SAMPLE_SCAN_ITEMS } from "@/dev/samples/scanItems";
import { createStoreClient } from "@/dev/standIns/storeClient";
import { LOCATIONS } from "@/domain/model";
import { NO_ENTITLEMENT } from "@/domain/wire";

import { findDocumentsOfUser } from "./support/emulatorData";
import {
  createPantryEntry,
  createPlanRequest,
  createRescueRequest,
  createScanRequest,
  NOW,
  PANTRY,
} from "./support/requests";

const TRIAL = { isPro: true, inTrial: true, expiresAt: addDays(NOW, 7).toISOString() };
const AFTER_TRIAL = addDays(NOW, 8);

const store = createStoreClient();
let user;

beforeEach(async () => {
  user = await createEmulatorUser();
});

async function scanPhoto(photo, location) {
  const image = (await photo).toString("base64");
  return user.call("analyzePhoto", createScanRequest({ image, location }), NOW);
}

async function startTrial() {
  await store.startTrial(user.uid, NOW);
  return user.call("syncEntitlement", {}, NOW);
}

function createLargePantry(entryCount) {
  const samples = Object.values(SAMPLE_SCAN_ITEMS).flat();
  const entries = Array.from({ length: entryCount - PANTRY.length }, (_, index) => {
    const { name, category, quantity } = samples[index % samples.length];
    const expiresOn = `2026-06-${10 + (index % 20)}`;
    return createPantryEntry(name, { id: `item-${index}`, category, quantity, expiresOn });
  });
  return [...PANTRY, ...entries];
}

test.each(["analyzePhoto", "generateRescue", "generatePlan", "syncEntitlement", "deleteMyData"])(
  "%s refuses a caller who is signed out",
  async (name) => {
    await expect(callFunction(name, {})).rejects.toMatchObject({ status: "UNAUTHENTICATED" });
  },
);

describe("with the stand-in AI", () => {
  test.each(LOCATIONS)("a photo of the %s gives its sample items", async (location) => {
    const { items } = await scanPhoto(createDetailedPhoto(), location);
    expect(items).toEqual(SAMPLE_SCAN_ITEMS[location]);
  });

  test("a photo of a wall gives no items", async () => {
    expect(await scanPhoto(createWallPhoto(), "fridge")).toEqual({ items: [], scansLeft: 1 });
  });

  test("the cookbook answers a recipe request", async () => {
    const rescue = await user.call("generateRescue", createRescueRequest());
    expect(rescue.source).toBe("cookbook");
  });
});

describe("with the stand-in store", () => {
  test("a trial lasts seven days", async () => {
    expect(await startTrial()).toEqual(TRIAL);
  });

  test("a trial becomes a paid subscription", async () => {
    await startTrial();
    const entitlement = await user.call("syncEntitlement", {}, AFTER_TRIAL);
    expect(entitlement).toMatchObject({ isPro: true, inTrial: false });
  });

  test("a cancelled trial runs to its end and then lapses", async () => {
    await startTrial();
    await store.cancelSubscription(user.uid, NOW);
    expect(await user.call("syncEntitlement", {}, addDays(NOW, 6))).toEqual(TRIAL);
    expect(await user.call("syncEntitlement", {}, AFTER_TRIAL)).toEqual(NO_ENTITLEMENT);
  });

  test("a refund ends the entitlement at the next sync", async () => {
    await startTrial();
    await store.expireSubscription(user.uid, NOW);
    expect(await user.call("syncEntitlement", {}, NOW)).toEqual(NO_ENTITLEMENT);
  });

  test("an unreachable store cannot renew an entitlement", async () => {
    await startTrial();
    await store.setReachable(user.uid, false);
    expect(await user.call("syncEntitlement", {}, AFTER_TRIAL)).toEqual(NO_ENTITLEMENT);
  });

  test("a subscription can be restored under a new uid after deletion", async () => {
    const subscription = await store.startTrial(user.uid, NOW);
    await user.call("deleteMyData");
    const newUser = await createEmulatorUser();
    expect(await newUser.call("syncEntitlement", {}, NOW)).toEqual(NO_ENTITLEMENT);
    await store.linkSubscription(newUser.uid, subscription);
    expect(await newUser.call("syncEntitlement", {}, NOW)).toEqual(TRIAL);
  });
});

describe("input limits", () => {
  test.each([
    ["analyzePhoto", "image", createScanRequest({ image: "/9j/".padEnd(2_000_004, "A") })],
    ["generateRescue", "pantry", createRescueRequest({ pantry: createLargePantry(3001) })],
    ["generatePlan", "pantry", createPlanRequest({ pantry: createLargePantry(3001) })],
  ])("%s refuses an oversized %s and records no usage", async (name, field, request) => {
    await expect(user.call(name, request, NOW)).rejects.toMatchObject({
      message: `Invalid request: field=${field} rule=max`,
      details: { reason: "invalid" },
    });
    expect(await findDocumentsOfUser(user.uid)).toEqual([]);
  });

  test("a pantry of 2,000 items gets a rescue", async () => {
    const request = createRescueRequest({ pantry: createLargePantry(2000) });
    expect((await user.call("generateRescue", request)).itemIds).toContain("spinach");
  });

  test("a pantry of 2,000 items gets seven dinners", async () => {
    await startTrial();
    const request = createPlanRequest({ pantry: createLargePantry(2000) });
    const { days } = await user.call("generatePlan", request, NOW);
    expect(days.filter((day) => day.steps.length > 0)).toHaveLength(7);
  });
});

test("a plan's absent fields do not arrive as null", async () => {
  await startTrial();
  const request = createPlanRequest({ skipDates: ["2026-06-11"] });
  const { days } = await user.call("generatePlan", request, NOW);
  expect(days.flatMap(Object.values)).not.toContain(null);
});
