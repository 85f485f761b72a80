import { getPortionsLeftAfterDish, isKindOf } from "@/domain/foods";
import { parseQuantity } from "@/domain/foods/quantity";
import { getCookingMinutes, getInstruction, getProfile, isCountable } from "../profiles";
import { isCookingMethod, isInstructionStyle, type InstructionStyle } from "../profiles/types";
import { isOversized } from "../surplus";
import type { Assignment, Dish, Ingredient, SlotFill } from "../types";
import {
  countPieces,
  formatBareAmount,
  formatDuration,
  formatFoodAmount,
  formatMeasure,
} from "./amounts";
import { getLastWord, shortenLabel, toPlural, toSingular } from "./names";
import { formatList, replacePlaceholders, resolveSections, type Placeholder } from "./template";

interface StepContext {
  assignment: Assignment;
  servings: number;
  /** The noun of each fill that the steps have mentioned so far. */
  nounsByFill: Map<SlotFill, string>;
}

const DEFINITE_ARTICLE = /^the /;
const EMPTY_SENTENCE = /(?<=^|\.)\s*(?:Meanwhile, )?\./g;
const SENTENCE_START = /(?:^|\. )\p{Ll}/gu;

function listFills({ slotKeys, style }: Placeholder, assignment: Assignment): SlotFill[] {
  const fills = slotKeys.flatMap((key) => assignment.filter(({ slot }) => slot.key === key));
  if (!isInstructionStyle(style)) return fills;
  return fills.filter(({ ingredient }) => getInstruction(ingredient, style) !== "");
}

function inflectLabel(label: string, pieceCount: number | null): string {
  if (pieceCount === null) return label;
  return pieceCount > 1 ? toPlural(label) : toSingular(label);
}

function getWholeItemNoun({ entry, food, label }: Ingredient): string {
  if (!isCountable(food)) return label;
  const { unit, amount } = parseQuantity(entry.quantity);
  return inflectLabel(label, unit === "piece" ? amount : null);
}

function getAmount({ ingredient }: SlotFill, placeholder: Placeholder): string {
  const { amount, rawAmount = amount } = getProfile(ingredient.food);
  return placeholder.amount ?? (placeholder.style === "raw" ? rawAmount : amount);
}

/** Returns "rice" for "basmati rice", provided that the dish has no other rice. */
function abbreviateNoun(noun: string, fill: SlotFill, assignment: Assignment): string {
  const shortNoun = shortenLabel(noun);
  const lastWord = getLastWord(shortNoun);
  const family = assignment.filter(({ ingredient: { food } }) =>
    [lastWord, toPlural(lastWord)].some((familyId) => isKindOf(food, familyId)),
  );
  // In the steps, "the sauce" is the one that the cook is making.
  const isUnambiguous = family.length === 1 && family[0] === fill && lastWord !== "sauce";
  return isUnambiguous ? lastWord : shortNoun;
}

/** A requested item is used up whatever its size, so a ratio or a seasoning keeps its measure. */
function needsMeasure(
  { ingredient, slot }: SlotFill,
  { amount }: Placeholder,
  servings: number,
): boolean {
  const hasSurplus = getPortionsLeftAfterDish(ingredient.entry, servings) > 0;
  if (amount === undefined) return hasSurplus && slot.part === "accent";
  return hasSurplus || countPieces(amount, servings) === null;
}

/** The first mention of a kept or oversized item gives its amount. Any other is "the <noun>". */
function mentionFill(fill: SlotFill, placeholder: Placeholder, context: StepContext): string {
  const { assignment, servings, nounsByFill } = context;
  const { ingredient, isUsedUp } = fill;
  const earlierNoun = nounsByFill.get(fill);
  if (earlierNoun) return `the ${abbreviateNoun(earlierNoun, fill, assignment)}`;

  const amount = getAmount(fill, placeholder);
  if (!isUsedUp || isOversized(fill, servings)) {
    nounsByFill.set(fill, inflectLabel(ingredient.label, countPieces(amount, servings)));
    return formatFoodAmount(ingredient.label, amount, servings);
  }

  const noun = getWholeItemNoun(ingredient);
  nounsByFill.set(fill, noun);
  const measure = needsMeasure(fill, placeholder, servings) && formatBareAmount(amount, servings);
  return measure ? `the ${noun} (about ${measure})` : `the ${noun}`;
}

function mentionFills(fills: SlotFill[], placeholder: Placeholder, context: StepContext): string {
  const mentions = fills.map((fill) => mentionFill(fill, placeholder, context));
  const sharesArticle = mentions.every((mention) => DEFINITE_ARTICLE.test(mention));
  if (!sharesArticle) return formatList(mentions);
  return `the ${formatList(mentions.map((mention) => mention.replace(DEFINITE_ARTICLE, "")))}`;
}

/** Foods with the same instruction share a clause: "slice the leek and pepper". */
function renderInstructions(
  style: InstructionStyle,
  placeholder: Placeholder,
  context: StepContext,
): string {
  const fillsByInstruction = new Map<string, SlotFill[]>();
  for (const fill of listFills(placeholder, context.assignment)) {
    const instruction = getInstruction(fill.ingredient, style);
    fillsByInstruction.set(instruction, [...(fillsByInstruction.get(instruction) ?? []), fill]);
  }
  const clauses = [...fillsByInstruction].map(([instruction, fills]) =>
    instruction.replace("*", mentionFills(fills, placeholder, context)),
  );
  const hasInnerList = clauses.length > 1 && clauses.some((clause) => clause.includes(" and "));
  return hasInnerList
    ? `${clauses.slice(0, -1).join(", ")}, then ${clauses.at(-1)}`
    : formatList(clauses);
}

function renderPlaceholder(placeholder: Placeholder, context: StepContext): string {
  const { slotKeys, style, amount = "" } = placeholder;
  if (slotKeys.length === 0) return formatMeasure(amount, context.servings) ?? amount;
  if (isInstructionStyle(style)) return renderInstructions(style, placeholder, context);

  const fills = listFills(placeholder, context.assignment);
  if (fills.length === 0) throw new Error(`No ingredient fills the slots ${slotKeys.join("+")}`);
  if (!isCookingMethod(style)) return mentionFills(fills, placeholder, context);
  const minutes = fills.map(({ ingredient }) => getCookingMinutes(ingredient.food, style));
  return formatDuration(Math.max(...minutes));
}

/** Removes the sentences that rendered as nothing, and capitalises the others. */
function normalizeSentences(text: string): string {
  return text
    .replace(EMPTY_SENTENCE, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(SENTENCE_START, (start) => start.toUpperCase());
}

export function renderSteps(dish: Dish, assignment: Assignment, servings: number): string[] {
  const context: StepContext = { assignment, servings, nounsByFill: new Map() };
  const hasContent = (placeholder: Placeholder) =>
    placeholder.slotKeys.length === 0 || listFills(placeholder, assignment).length > 0;
  return dish.steps.map((step) => {
    const template = resolveSections(step, hasContent);
    return normalizeSentences(
      replacePlaceholders(template, (placeholder) => renderPlaceholder(placeholder, context)),
    );
  });
}
