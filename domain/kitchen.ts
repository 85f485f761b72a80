import { toLocalDate, type LocalDate, type Timestamp } from "./dates";
import { DEFAULT_SERVINGS } from "./limits";
import { INITIAL_MASCOT } from "./mascot";
import type { Kitchen } from "./model";

/** An instant together with the user's local date at that instant. */
export interface Moment {
  now: Timestamp;
  today: LocalDate;
}

export function toMoment(instant: Date): Moment {
  return { now: instant.toISOString(), today: toLocalDate(instant) };
}

export function createKitchen(createdAt: Timestamp, currency: string): Kitchen {
  return {
    device: {
      anonId: null,
      createdAt,
      photoConsent: false,
      consentProvider: null,
      storeThumbnails: true,
      isThumbnailPurgePending: false,
      currency,
      isPro: false,
      proExpiresAt: null,
      inTrial: false,
    },
    preferences: { diet: null, avoidedAllergens: [], avoidedFoods: [], servings: DEFAULT_SERVINGS },
    mascot: INITIAL_MASCOT,
    items: [],
    freezer: [],
    openRescues: [],
    plans: { weekly: null, rescue: null },
    scanAllowance: null,
    scanDraft: null,
    pendingScan: null,
    journal: [],
  };
}
