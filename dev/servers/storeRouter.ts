/** A stand-in for the subscription service, held in memory. `createStoreClient` is its client. */
import { Router, type RequestHandler } from "express";

import type { Timestamp } from "@/domain/dates";

import { getPeriodEnd, type Subscription } from "../standIns/subscription";

export function createStoreRouter(): Router {
  const subscriptionsById = new Map<string, Subscription>();
  // After a restore, several uids refer to the same object.
  const subscriptionsByUid = new Map<string, Subscription>();
  const unreachableUids = new Set<string>();
  const router = Router();

  function createEndHandler(
    getEndTime: (subscription: Subscription, now: Date) => Timestamp,
  ): RequestHandler<{ uid: string }> {
    return ({ params, body }, response) => {
      const subscription = subscriptionsByUid.get(params.uid);
      if (subscription) subscription.endsAt = getEndTime(subscription, new Date(body.now));
      response.status(subscription ? 200 : 404).json(subscription ?? null);
    };
  }

  router.put("/:uid/reachability", ({ params, body }, response) => {
    if (body.isReachable) unreachableUids.delete(params.uid);
    else unreachableUids.add(params.uid);
    response.json(null);
  });

  router
    .route("/:uid/subscription")
    .all(({ params }, response, next) => {
      if (unreachableUids.has(params.uid)) response.sendStatus(503);
      else next();
    })
    .get(({ params }, response) => {
      response.json(subscriptionsByUid.get(params.uid) ?? null);
    })
    .put(({ params, body }, response) => {
      const subscription: Subscription = subscriptionsById.get(body.id) ?? body;
      subscriptionsById.set(subscription.id, subscription);
      subscriptionsByUid.set(params.uid, subscription);
      response.json(subscription);
    });

  router.post(
    "/:uid/subscription/cancel",
    createEndHandler((subscription, now) => subscription.endsAt ?? getPeriodEnd(subscription, now)),
  );
  router.post(
    "/:uid/subscription/expire",
    createEndHandler((_, now) => now.toISOString()),
  );

  return router;
}
