import { screen } from "expo-router/testing-library";

import { NO_ENTITLEMENT } from "@/domain/wire";
import { BackendError } from "@/services/backend";
import { buildKitchen } from "@/test/support/builders";
import { PRO_ENTITLEMENT } from "@/test/support/fakeSubscription";
import { advanceTime, renderApp } from "@/test/support/renderApp";

const LAUNCH_MS = 1000;
const PERIOD_MS = 5 * 60_000;

function buildExpiringDevice() {
  return { isPro: true, proExpiresAt: new Date(Date.now() + PERIOD_MS).toISOString() };
}

async function launchApp(syncEntitlement, { device, connectivity } = {}) {
  const app = await renderApp({
    url: "/plans",
    kitchen: buildKitchen({ device }),
    services: { backend: { syncEntitlement }, connectivity },
  });
  await advanceTime(LAUNCH_MS);
  return app;
}

function isUnlocked() {
  return screen.queryByRole("radio", { name: "Meal plan" }) !== null;
}

test("stores a trial that the server reports after launch", async () => {
  const { readKitchen } = await launchApp(async () => PRO_ENTITLEMENT);

  expect((await readKitchen()).device).toMatchObject({
    isPro: true,
    inTrial: true,
    proExpiresAt: PRO_ENTITLEMENT.expiresAt,
  });
});

test("locks Pro when the server reports an early end", async () => {
  await launchApp(async () => NO_ENTITLEMENT, { device: buildExpiringDevice() });

  expect(isUnlocked()).toBe(false);
});

test("keeps the last known state until proExpiresAt while the server is unreachable", async () => {
  await launchApp(() => Promise.reject(new BackendError("network")), {
    device: buildExpiringDevice(),
  });
  expect(isUnlocked()).toBe(true);

  await advanceTime(2 * PERIOD_MS);

  expect(isUnlocked()).toBe(false);
});

test.each([
  ["a renewed subscription continues", PRO_ENTITLEMENT],
  ["a cancelled subscription ends", NO_ENTITLEMENT],
])("%s when proExpiresAt passes", async (_, nextEntitlement) => {
  const syncEntitlement = jest
    .fn()
    .mockResolvedValueOnce({ ...PRO_ENTITLEMENT, expiresAt: buildExpiringDevice().proExpiresAt })
    .mockResolvedValue(nextEntitlement);
  await launchApp(syncEntitlement);

  await advanceTime(2 * PERIOD_MS);

  expect(isUnlocked()).toBe(nextEntitlement.isPro);
  expect(syncEntitlement).toHaveBeenCalledTimes(2);
});

test("an older answer does not overwrite a newer one", async () => {
  const resolvers = [];
  const reconnectListeners = new Set();
  const subscribeToReconnect = (listener) => {
    reconnectListeners.add(listener);
    return () => reconnectListeners.delete(listener);
  };
  await launchApp(() => new Promise((resolve) => resolvers.push(resolve)), {
    connectivity: { subscribeToReconnect },
  });
  reconnectListeners.forEach((listener) => listener());

  resolvers[1](PRO_ENTITLEMENT);
  resolvers[0](NO_ENTITLEMENT);
  await advanceTime(0);

  expect(isUnlocked()).toBe(true);
});
