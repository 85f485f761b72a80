import { formatLocalDate, type LocalDate } from "@/domain/dates";
import { getWeekRange } from "@/domain/weekStats";
import { textVariants, type TextVariant } from "@/styles/typography";

const LARGE_VARIANTS = ["display", "hero"] as const;
const DIGIT_WIDTH_EM = 0.6;

export function formatWeekRange(weekStart: LocalDate): string {
  const { firstDate, lastDate } = getWeekRange(weekStart);
  const options = { day: "numeric", month: "short" } as const;
  return `${formatLocalDate(firstDate, options)} – ${formatLocalDate(lastDate, { ...options, year: "numeric" })}`;
}

/** Returns the largest type in which `amountText` fits `availableWidth`, or else the smallest. */
export function getAmountVariant(amountText: string, availableWidth: number): TextVariant {
  const maxFontSize = availableWidth / (amountText.length * DIGIT_WIDTH_EM);
  return (
    LARGE_VARIANTS.find((variant) => textVariants[variant].fontSize <= maxFontSize) ?? "figure"
  );
}
