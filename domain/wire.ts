/** Request and response types of the callable functions. */
import type { LocalDate, Timestamp } from "./dates";
import type {
  Category,
  FoodItem,
  Location,
  PlanDay,
  PlanKind,
  Preparation,
  Rescue,
  RescueType,
} from "./model";

export const FAILURE_REASONS = [
  "daily-limit",
  "abuse-cap",
  "unreadable",
  "not-subscribed",
  "no-rescue",
  "busy",
  "invalid",
] as const;

/** Value of `details.reason` on a callable's error. */
export type FailureReason = (typeof FAILURE_REASONS)[number];

export type PantryEntry = Pick<
  FoodItem,
  "id" | "name" | "category" | "quantity" | "location" | "expiresOn" | "estValue" | "portions"
>;

export interface AnalyzePhotoRequest {
  scanId: string;
  /** Base64 JPEG. */
  image: string;
  location: Location;
  today: LocalDate;
  currency: string;
  /** Id of an earlier scan whose response never reached the app. */
  replaces?: string;
}

export interface SeenItem {
  name: string;
  category: Category;
  quantity: string;
  daysLeft: number;
  estValue: number;
  /** Present when the server shortened `daysLeft` to a published safety limit. */
  isShortened?: true;
}

export interface AnalyzePhotoResponse {
  items: SeenItem[];
  /** Null for subscribers. */
  scansLeft: number | null;
}

export interface GenerateRescueRequest {
  type: RescueType;
  itemIds: string[];
  pantry: PantryEntry[];
  today: LocalDate;
  /** The user's consent to send food names to the AI service. */
  useAi: boolean;
  avoidTitles?: string[];
  servings?: number;
}

export type GenerateRescueResponse = Preparation & Pick<Rescue, "title" | "source">;

/** A day of an earlier plan that the new plan must keep. */
export type PinnedDay = Pick<PlanDay, "date" | "rescueTitle" | "itemIds" | "keptIds" | "dishId">;

export interface GeneratePlanRequest {
  kind: PlanKind;
  pantry: PantryEntry[];
  today: LocalDate;
  servings?: number;
  pinned?: PinnedDay[];
  skipDates?: LocalDate[];
  avoidTitles?: string[];
  /** Length of a rescue plan, 3 to 7. A weekly plan always has 7 days. */
  dayCount?: number;
}

export interface GeneratePlanResponse {
  days: PlanDay[];
  /** Freezable items that will spoil before any dinner can use them. */
  freezeIds: string[];
}

export interface Entitlement {
  isPro: boolean;
  expiresAt: Timestamp | null;
  inTrial: boolean;
}

export const NO_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null, inTrial: false };

export function toPantryEntry(item: FoodItem): PantryEntry {
  const { id, name, category, quantity, location, expiresOn, estValue, portions } = item;
  const entry = { id, name, category, quantity, location, expiresOn, estValue };
  // The callable encoder turns an undefined property into null, so `portions` must be absent.
  return portions === undefined ? entry : { ...entry, portions };
}
