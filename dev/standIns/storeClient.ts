import { addDays } from "date-fns/addDays";

import { getOrigin } from "../endpoints";
import { TRIAL_DAYS, type Subscription } from "./subscription";

const REQUEST_TIMEOUT_MS = 10_000;

/** Client of the stand-in store. Every operation affects one uid only. */
export function createStoreClient(host?: string) {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${getOrigin("standIns", host)}/store/${path}`, {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Store request failed: status=${response.status}`);
    return (await response.json()) as Result;
  }

  /** Links `uid` to `subscription`. Resolves with the store's copy, if it already has one. */
  function linkSubscription(uid: string, subscription: Subscription) {
    return sendRequest<Subscription>("PUT", `${uid}/subscription`, subscription);
  }

  return {
    linkSubscription,
    getSubscription: (uid: string) =>
      sendRequest<Subscription | null>("GET", `${uid}/subscription`),
    /** Starts a trial at `now`, which becomes a monthly subscription unless it is cancelled. */
    startTrial: (uid: string, now = new Date()) =>
      linkSubscription(uid, {
        id: `${uid}-${now.getTime()}`,
        period: "month",
        paidFrom: addDays(now, TRIAL_DAYS).toISOString(),
        endsAt: null,
      }),
    /** Stops renewal. The subscription lasts until the end of the period that contains `now`. */
    cancelSubscription: (uid: string, now = new Date()) =>
      sendRequest<Subscription>("POST", `${uid}/subscription/cancel`, { now }),
    /** Ends the subscription at `now`, as a refund does. */
    expireSubscription: (uid: string, now = new Date()) =>
      sendRequest<Subscription>("POST", `${uid}/subscription/expire`, { now }),
    /** While `isReachable` is false, lookups, purchases and restores for `uid` fail. */
    setReachable: (uid: string, isReachable: boolean) =>
      sendRequest<null>("PUT", `${uid}/reachability`, { isReachable }),
  };
}
