/** The records that the app stores. A change to these types is a change to the storage format. */
import type { LocalDate, Timestamp } from "./dates";

export const LOCATIONS = ["fridge", "pantry", "counter"] as const;
export type Location = (typeof LOCATIONS)[number];

export const CATEGORIES = [
  "produce",
  "dairy",
  "meat",
  "fish",
  "bakery",
  "cooked",
  "other",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const RESCUE_TYPES = ["recipe", "freeze", "combo"] as const;
export type RescueType = (typeof RESCUE_TYPES)[number];

export const PLAN_KINDS = ["weekly", "rescue"] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

export const DIETS = ["vegetarian", "vegan", "pescatarian"] as const;
export type Diet = (typeof DIETS)[number];

export const ALLERGENS = [
  "milk",
  "egg",
  "fish",
  "shellfish",
  "tree-nut",
  "peanut",
  "gluten",
  "soy",
  "sesame",
  "mustard",
  "celery",
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export type ItemStatus = "active" | "rescued" | "eaten" | "wasted" | "deleted";

/** Origins of an item's `expiresOn`. */
export const DATE_SOURCES = [
  "photo",
  "safety-limit",
  "catalogue",
  "user",
  "opened",
  "thawed",
] as const;
export type DateSource = (typeof DATE_SOURCES)[number];

export type Stage = 1 | 2 | 3 | 4 | 5;

export interface Device {
  /** Firebase uid; null until the first sign-in. */
  anonId: string | null;
  createdAt: Timestamp;
  photoConsent: boolean;
  /** AI provider named when the user last answered the Consent screen; null before the first answer. */
  consentProvider: string | null;
  storeThumbnails: boolean;
  /** True from turning `storeThumbnails` off until `ThumbnailStore.deleteAll` succeeds. */
  isThumbnailPurgePending: boolean;
  /** ISO 4217 code. */
  currency: string;
  isPro: boolean;
  proExpiresAt: Timestamp | null;
  inTrial: boolean;
}

export interface Preferences {
  diet: Diet | null;
  avoidedAllergens: Allergen[];
  /** Food names as the user entered them. */
  avoidedFoods: string[];
  /** Household size. */
  servings: number;
}

/** The fields of an item that a scan proposes and the user can edit. */
export interface ItemFields {
  name: string;
  category: Category;
  quantity: string;
  location: Location;
  expiresOn: LocalDate;
  dateSource: DateSource;
  estValue: number;
}

export interface FoodItem extends ItemFields {
  id: string;
  scanId: string | null;
  addedAt: Timestamp;
  status: ItemStatus;
  statusAt: Timestamp | null;
  /** Portions left after a dish took some. Absent: estimated from `quantity`. */
  portions?: number;
  openedOn?: LocalDate;
  frozenAt?: Timestamp;
  /** The local date at `frozenAt`. Absent: derived in the current time zone. */
  frozenOn?: LocalDate;
  thawedOn?: LocalDate;
  /** The half-used or frozen item that this one continues. Such an item earns no item point. */
  parentId?: string;
}

export interface Scan {
  id: string;
  location: Location;
  takenAt: Timestamp;
  thumbnailKey: string | null;
  status: "pending" | "done" | "failed" | "empty";
  itemCount: number;
}

export interface ScanDraftRow extends ItemFields {
  /** Becomes the item's id when the row is saved. */
  id: string;
  /** Pantry item that this row is another sighting of; null for a new item. */
  matchedItemId: string | null;
  /** True when the user says that the row is not `matchedItemId` but another item. */
  isAdditional: boolean;
}

/** A scan result that the user has neither saved nor discarded. */
export interface ScanDraft {
  scan: Scan;
  rows: ScanDraftRow[];
}

/** The server's count of free scans left on `date`. */
export interface ScanAllowance {
  date: LocalDate;
  scansLeft: number;
}

/** Copy of the item fields that a rescue or plan displays after the item has left the pantry. */
export type ItemSummary = Pick<FoodItem, "id" | "name" | "category" | "quantity">;

/** What to cook and from which items; common to rescues and plan days. */
export interface Preparation {
  steps: string[];
  /** Items that are used up and count as saved. */
  itemIds: string[];
  /** Items that stay active and lose `servings` portions. */
  keptIds: string[];
  servings: number;
  minutes: number;
  /** Doneness temperatures and handling notes. Produced by code, never by the AI. */
  safetyNotes: string[];
}

export interface Rescue extends Preparation {
  id: string;
  type: RescueType;
  title: string;
  source: "ai" | "cookbook";
  /** Items that the user asked to rescue; empty for a rescue made from a plan day. */
  requestedIds: string[];
  /** One summary for each id in `itemIds` and `keptIds`. */
  ingredients: ItemSummary[];
  createdAt: Timestamp;
  doneAt: Timestamp | null;
  valueSaved: number;
}

/** One or two purchases that would make `dishTitle` possible on an open night. */
export interface PurchaseSuggestion {
  dishTitle: string;
  /** Catalogue names, which `findFood` resolves. */
  foodNames: string[];
}

/** One day of a plan. An open or skipped night has no `itemIds`, `keptIds` or `steps`. */
export interface PlanDay extends Preparation {
  date: LocalDate;
  rescueTitle: string;
  type: RescueType;
  dishId?: string;
  suggestions?: PurchaseSuggestion[];
}

export interface StoredPlanDay extends PlanDay {
  /** Id of the rescue that cooking this day creates. */
  rescueId: string;
  /** Completing the rescue `rescueId` sets "cooked". */
  status: "planned" | "pinned" | "skipped" | "cooked";
  /** Portions of each item, by id, with which the dish was planned. Fewer flag the day. */
  neededPortions?: Record<string, number>;
}

export interface Plan {
  id: string;
  kind: PlanKind;
  startDate: LocalDate;
  days: StoredPlanDay[];
  freezeIds: string[];
  /** One summary for each item that `days` or `freezeIds` refers to. */
  ingredients: ItemSummary[];
  /** Time of the planner's last answer. Items added later are not in the plan. */
  plannedAt?: Timestamp;
  /** Time of the last answer that could replace every unpinned dish, which a repair cannot. */
  rebuiltAt?: Timestamp;
  /** Dishes that the user swapped out, and on which day. Oldest first. */
  swaps?: { title: string; swappedOn: LocalDate }[];
}

export interface Mascot {
  feedPoints: number;
  /** Highest stage whose evolution has played. `visibleStage` derives the stage to display. */
  stage: Stage;
  cosmeticId: string | null;
  lastFedDate: LocalDate | null;
  streak: number;
  bestStreak: number;
}

/** A finished event. `date` is the local date on which it happened, so travel cannot move it. */
export type HistoryEntry =
  | { kind: "item"; date: LocalDate; item: FoodItem }
  | { kind: "rescue"; date: LocalDate; rescue: Rescue }
  | { kind: "scan"; date: LocalDate; scan: Scan };

/** All mutable user data. It is stored under one key, so every update is atomic. */
export interface Kitchen {
  device: Device;
  preferences: Preferences;
  mascot: Mascot;
  /** Active items, in no particular order. */
  items: FoodItem[];
  /** Rescued items that are still frozen. */
  freezer: FoodItem[];
  /** Generated rescues that are not done, oldest first. */
  openRescues: Rescue[];
  plans: Record<PlanKind, Plan | null>;
  scanAllowance: ScanAllowance | null;
  scanDraft: ScanDraft | null;
  /** Scan that was sent and got no response. The next request names it in `replaces`. */
  pendingScan: Scan | null;
  /** The most recent history, oldest first. The store archives older entries. */
  journal: HistoryEntry[];
}
