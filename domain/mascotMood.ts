import type { LocalDate } from "./dates";
import { AMBER_MAX_DAYS, getDaysLeft } from "./freshness";
import { MAX_DAYS_LEFT } from "./limits";
import { getRunningStreak, isFedToday } from "./mascot";
import type { FoodItem, Kitchen, Mascot } from "./model";
import { toMidSentenceCase } from "./text";
import { listRescueCandidates } from "./tonight";

export const MOODS = [
  "happy",
  "hungry",
  "worried",
  "asleep",
  "curious",
  "delighted",
  "eating",
  "chewing",
] as const;
export type Mood = (typeof MOODS)[number];

const SLEEP_START_HOUR = 22;
const SLEEP_END_HOUR = 6;

interface Remark {
  mood: Mood;
  line: string;
}

interface MoodPrompt extends Remark {
  /** The item that `line` names; null when `line` asks for a scan. */
  itemId: string | null;
}

/** Returns Pip's mood and line for Home. `hour` is the local hour, 0 to 23. */
export function getMoodPrompt(kitchen: Kitchen, today: LocalDate, hour: number): MoodPrompt {
  const [item] = listRescueCandidates(kitchen, MAX_DAYS_LEFT, today);
  return item
    ? { ...getItemRemark(item, kitchen.mascot, today, hour), itemId: item.id }
    : { ...getScanRemark(kitchen, today, hour), itemId: null };
}

function isNight(hour: number): boolean {
  return hour >= SLEEP_START_HOUR || hour < SLEEP_END_HOUR;
}

function getScanRemark({ items, mascot }: Kitchen, today: LocalDate, hour: number): Remark {
  if (items.length === 0) return { mood: "happy", line: "Scan your fridge to start" };
  if (isNight(hour)) return { mood: "asleep", line: "Zzz… wake me for a scan." };
  return isFedToday(mascot, today)
    ? { mood: "happy", line: "Yum, thank you! Anything new to scan?" }
    : { mood: "hungry", line: "I'm peckish. Shall we scan for something fresh?" };
}

function getItemRemark(item: FoodItem, mascot: Mascot, today: LocalDate, hour: number): Remark {
  const daysLeft = getDaysLeft(item, today);
  const name = toMidSentenceCase(item.name);

  // Late evening is the last chance for an item that expires today, so it overrides sleep.
  if (daysLeft === 0 && hour >= SLEEP_END_HOUR) {
    // A name that ends in "s" may be plural, and "The" suits either number.
    const determiner = name.endsWith("s") ? "The" : "That";
    return { mood: "worried", line: `${determiner} ${name} won't last. Tonight?` };
  }
  if (isNight(hour)) return { mood: "asleep", line: `Zzz… dreaming of ${name}.` };
  if (isFedToday(mascot, today))
    return { mood: "happy", line: `Yum, thank you! Next up: the ${name}.` };

  const streak = getRunningStreak(mascot, today);
  if (streak > 0)
    return { mood: "hungry", line: `Rescue the ${name} and that's ${streak + 1} days in a row!` };
  return daysLeft <= AMBER_MAX_DAYS
    ? { mood: "hungry", line: `I'm peckish. Shall we rescue the ${name}?` }
    : { mood: "hungry", line: `No rush today. Fancy using the ${name}?` };
}
