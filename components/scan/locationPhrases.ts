import type { Location } from "@/domain/model";

export const LOCATION_PHRASES: Record<Location, string> = {
  fridge: "in your fridge",
  pantry: "in your pantry",
  counter: "on your counter",
};
