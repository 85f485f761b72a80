import type { Entitlement } from "@/domain/wire";

/** The server half of `Billing`: the only source of a user's entitlement. */
export interface SubscriptionLookup {
  /** Resolves with `NO_ENTITLEMENT` for an unknown uid. Rejects if the service is unreachable. */
  getEntitlement(uid: string): Promise<Entitlement>;
}

/** The server half of `ThumbnailStore`. */
export interface ServerThumbnailStore {
  /** Must succeed when `uid` has no thumbnails, because deletion is retried. */
  deleteAll(uid: string): Promise<void>;
}

/** What an entry point hands to `createFunctions`. */
export interface Dependencies {
  getCurrentTime(): Date;
  /** Without it, nobody is entitled. */
  subscriptionLookup?: SubscriptionLookup;
  thumbnailStore?: ServerThumbnailStore;
}

/** The authenticated caller, the time of the call and the services that a handler may use. */
export interface CallContext extends Omit<Dependencies, "getCurrentTime"> {
  uid: string;
  now: Date;
}
