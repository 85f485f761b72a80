import { getFreezerAdvice, type Food, type FreezerAdvice } from "@/domain/foods";
import { formatDaysLeft } from "@/domain/freshness";
import type { PantryEntry } from "@/domain/wire";
import { resolveEntry } from "./resolvePantry";
import { capitalizeText } from "./text/names";
import { formatList } from "./text/template";
import type { Ingredient, RenderedDish } from "./types";

type Freezable = Ingredient & Extract<FreezerAdvice, { canFreeze: true }>;

const MINUTES_PER_ITEM = 5;

function listFreezerNotes({ risk }: Food): string[] {
  if (risk === undefined) return [];
  if (risk === "cooked-rice") {
    return [
      "Only freeze rice that was chilled within an hour of cooking. Reheat it once, to 74°C (165°F).",
    ];
  }
  if (risk === "leftovers") return ["Once thawed, reheat it only once, to 74°C (165°F)."];
  return ["If this has been frozen and thawed before, cook it before you freeze it again."];
}

function resolveFreezable(entry: PantryEntry): Freezable | undefined {
  const advice = getFreezerAdvice(entry);
  const ingredient = resolveEntry(entry);
  return advice.canFreeze && ingredient ? { ...ingredient, ...advice } : undefined;
}

/** Gives a shared instruction once, and differing ones after the name of each food. */
function joinInstructions(items: readonly Freezable[], field: "prepare" | "thaw"): string {
  const isShared = new Set(items.map((item) => item[field])).size === 1;
  const instructions = items.map((item) =>
    isShared ? item[field] : `${capitalizeText(item.label)}: ${item[field]}`,
  );
  return [...new Set(instructions)].join(" ");
}

/** Returns the catalogue's advice as three steps, or null unless all of `entries` can be frozen. */
export function renderFreezerBatch(entries: readonly PantryEntry[]): RenderedDish | null {
  const items = entries.flatMap((entry) => resolveFreezable(entry) ?? []);
  if (items.length === 0 || items.length < entries.length) return null;
  const storageTime = formatDaysLeft(Math.min(...items.map((item) => item.frozenDays)));
  return {
    title: `Freeze the ${formatList([...new Set(items.map((item) => item.label))])}`,
    steps: [
      joinInstructions(items, "prepare"),
      `Label with today's date and keep at −18°C (0°F). Best used within ${storageTime}.`,
      joinInstructions(items, "thaw"),
    ],
    minutes: MINUTES_PER_ITEM * items.length,
    safetyNotes: [...new Set(items.flatMap((item) => listFreezerNotes(item.food)))],
  };
}

export function renderFreezerSave(entry: PantryEntry): RenderedDish | null {
  return renderFreezerBatch([entry]);
}
