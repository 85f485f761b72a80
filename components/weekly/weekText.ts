import { formatLocalDate, type LocalDate } from "@/domain/dates";
import { getWeekRange } from "@/domain/weekStats";
import type { TextVariant } from "@/styles/typography";

const MAX_DISPLAY_LENGTH = 7;
const MAX_HERO_LENGTH = 10;

export function formatWeekRange(weekStart: LocalDate): string {
  const { firstDate, lastDate } = getWeekRange(weekStart);
  const options = { day: "numeric", month: "short" } as const;
  return `${formatLocalDate(firstDate, options)} – ${formatLocalDate(lastDate, { ...options, year: "numeric" })}`;
}

/** Returns the largest type in which `amountText` stays on one line of a narrow phone. */
export function getAmountVariant(amountText: string, fontScale = 1): TextVariant {
  const scaledLength = amountText.length * fontScale;
  if (scaledLength <= MAX_DISPLAY_LENGTH) return "display";
  return scaledLength <= MAX_HERO_LENGTH ? "hero" : "figure";
}
