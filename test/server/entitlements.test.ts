import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createEmulatorUser } from "@/dev/callableClient";
import { NO_ENTITLEMENT } from "@/domain/wire";
import { getAdminApp } from "@/functions/src/firestore/app";

import {
  ACTIVE_ENTITLEMENT,
  createCaller,
  createSubscriber,
  getOutcome,
} from "./support/inProcess";
import { setUpMockAi } from "./support/mockAi";
import { createPlanRequest } from "./support/requests";

const EXPIRY = new Date(ACTIVE_ENTITLEMENT.expiresAt);
const BEFORE_EXPIRY = new Date(EXPIRY.getTime() - 1);

setUpMockAi();

function getPlanOutcome(caller, overrides?) {
  return getOutcome(caller.call("generatePlan", createPlanRequest(overrides)));
}

describe("syncEntitlement", () => {
  test("returns and stores what the lookup says about the token's uid", async () => {
    const caller = await createCaller();
    const trial = { ...ACTIVE_ENTITLEMENT, inTrial: true };
    caller.getEntitlement.mockResolvedValue(trial);

    expect(await caller.call("syncEntitlement", { uid: "another-user" })).toEqual(trial);
    expect(caller.getEntitlement.mock.calls).toEqual([[caller.uid]]);
    const snapshot = await getFirestore(getAdminApp()).doc(`entitlements/${caller.uid}`).get();
    expect(snapshot.data()).toEqual({ ...trial, expiresAt: Timestamp.fromDate(EXPIRY) });
  });

  test("ignores an entitlement in the request", async () => {
    const caller = await createCaller();
    expect(await caller.call("syncEntitlement", ACTIVE_ENTITLEMENT)).toEqual(NO_ENTITLEMENT);
  });

  test("revokes an entitlement that the lookup has withdrawn", async () => {
    const subscriber = await createSubscriber();
    subscriber.getEntitlement.mockResolvedValue(NO_ENTITLEMENT);
    await subscriber.call("syncEntitlement");
    expect(await getPlanOutcome(subscriber)).toBe("not-subscribed");
  });

  test("does not let a slow answer overwrite a purchase made meanwhile", async () => {
    const caller = await createCaller();
    caller.getEntitlement.mockResolvedValue(ACTIVE_ENTITLEMENT).mockImplementationOnce(async () => {
      await caller.call("syncEntitlement");
      return NO_ENTITLEMENT;
    });
    expect(await caller.call("syncEntitlement")).toEqual(ACTIVE_ENTITLEMENT);
  });

  test("entitles nobody in the production entry point, which has no lookup", async () => {
    const { syncEntitlement } = await import("@/functions/src");
    const { uid } = await createEmulatorUser();
    const entitlement = await syncEntitlement.run({ auth: { uid }, data: {} });
    expect(entitlement).toEqual(NO_ENTITLEMENT);
  });
});

describe.each([
  ["fails", () => Promise.reject(new Error("Unreachable"))],
  ["hangs", () => new Promise(() => undefined)],
])("when the lookup %s", (_description, getEntitlement) => {
  test("the last known entitlement holds until it expires", async () => {
    const subscriber = await createSubscriber();
    subscriber.getEntitlement.mockImplementation(getEntitlement);
    subscriber.now = BEFORE_EXPIRY;
    expect(await subscriber.call("syncEntitlement")).toEqual(ACTIVE_ENTITLEMENT);
    subscriber.now = EXPIRY;
    expect(await subscriber.call("syncEntitlement")).toEqual(NO_ENTITLEMENT);
  });
});

describe("paid features", () => {
  test("are refused to a free user who claims isPro", async () => {
    expect(await getPlanOutcome(await createCaller(), { isPro: true })).toBe("not-subscribed");
  });

  test("need no lookup while the record is unexpired", async () => {
    const subscriber = await createSubscriber();
    subscriber.getEntitlement.mockClear();
    expect(await getPlanOutcome(subscriber)).toBe("ok");
    expect(subscriber.getEntitlement).not.toHaveBeenCalled();
  });

  test("continue past the record's expiry if the subscription has renewed", async () => {
    const subscriber = await createSubscriber();
    const expiresAt = "2026-08-10T12:00:00.000Z";
    subscriber.getEntitlement.mockResolvedValue({ ...ACTIVE_ENTITLEMENT, expiresAt });
    subscriber.now = EXPIRY;
    expect(await getPlanOutcome(subscriber)).toBe("ok");
  });

  test("end at the record's expiry if the lookup is unreachable", async () => {
    const subscriber = await createSubscriber();
    subscriber.getEntitlement.mockRejectedValue(new Error("Unreachable"));
    subscriber.now = EXPIRY;
    expect(await getPlanOutcome(subscriber)).toBe("not-subscribed");
  });

  test("give way to the free scan limit after expiry", async () => {
    const subscriber = await createSubscriber();
    await subscriber.scan();
    subscriber.now = EXPIRY;
    expect((await subscriber.scan({ today: "2026-07-10" })).scansLeft).toBe(0);
  });
});
