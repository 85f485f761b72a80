/** The state of a plan, and the hard rules on dates and portions. */
import type { Fill, Meal, MealOption, StockItem } from "./types";

/** A freezer save takes a whole item, which counts as this many uses. */
const FROZEN_USE_COUNT = 100;

export function createMeal(option: MealOption, fills: readonly Fill[]): Meal {
  let lastNight = Infinity;
  let proteinGroup: string | null = null;
  let starchGroup: string | null = null;
  let hasVegetable = false;
  for (const { slot, item } of fills) {
    lastNight = Math.min(lastNight, item.lastNight);
    if (slot.part === "main") {
      proteinGroup ??= item.proteinGroup;
      starchGroup ??= item.starchGroup;
      hasVegetable ||= item.isVegetable;
    }
  }
  return { option, fills, lastNight, proteinGroup, starchGroup, hasVegetable };
}

function isMainComponent(fill: Fill): boolean {
  return fill.isRequired && fill.slot.part === "main";
}

export class Schedule {
  private constructor(
    private readonly mealsByNight: (Meal | undefined)[],
    /** Uses by item index. */
    private readonly useCounts: Uint8Array,
    /** Those of `useCounts` that are optional fills. */
    private readonly optionalUseCounts: Uint8Array,
  ) {}

  static createEmpty(nightCount: number, itemCount: number): Schedule {
    const meals = Array.from({ length: nightCount }, () => undefined);
    return new Schedule(meals, new Uint8Array(itemCount), new Uint8Array(itemCount));
  }

  clone(): Schedule {
    return new Schedule(
      this.mealsByNight.slice(),
      this.useCounts.slice(),
      this.optionalUseCounts.slice(),
    );
  }

  /** Indexed by night; undefined for a night with no meal. */
  get meals(): readonly (Meal | undefined)[] {
    return this.mealsByNight;
  }

  hasOption(option: MealOption): boolean {
    return this.mealsByNight.some((meal) => meal?.option.id === option.id);
  }

  getUseCount(item: StockItem): number {
    return this.useCounts[item.index] ?? 0;
  }

  isUsedUp(item: StockItem): boolean {
    return this.getUseCount(item) >= Math.min(item.useLimit, FROZEN_USE_COUNT);
  }

  /** Returns true when `item` is used up and no meal after `night` has it. */
  isFinishedOn(item: StockItem, night: number): boolean {
    return this.isUsedUp(item) && !this.findLaterFill(item, night);
  }

  /** Returns the latest fill of `item` on a night after `night`. */
  private findLaterFill(item: StockItem, night: number): Fill | undefined {
    for (let index = this.mealsByNight.length - 1; index > night; index--) {
      const laterFill = this.mealsByNight[index]?.fills.find((fill) => fill.item === item);
      if (laterFill) return laterFill;
    }
    return undefined;
  }

  /**
   * Returns true when a meal on `night` may have `fill`. A required fill may have a used-up item
   * that is optional in another meal; `setMeal` then takes it from that meal.
   */
  allowsFill(fill: Fill, night: number): boolean {
    const { item } = fill;
    if (night > item.lastNight) return false;
    if (this.isUsedUp(item)) {
      return fill.isRequired && !item.isLastUseShort && this.getOptionalUseCount(item) > 0;
    }
    const createsShortUse = item.isLastUseShort && this.getUseCount(item) + 1 === item.useLimit;
    return !createsShortUse || !isMainComponent(this.findLaterFill(item, night) ?? fill);
  }

  /** Replaces the meal of `night`. `allowsFill` must hold for each fill that is new to it. */
  setMeal(night: number, meal: Meal | undefined): void {
    this.countUses(this.mealsByNight[night], -1);
    this.mealsByNight[night] = undefined;
    for (const { item } of meal?.fills ?? []) {
      if (this.isUsedUp(item)) this.removeOptionalFill(item);
    }
    this.countUses(meal, 1);
    this.mealsByNight[night] = meal;
  }

  private getOptionalUseCount(item: StockItem): number {
    return this.optionalUseCounts[item.index] ?? 0;
  }

  private countUses(meal: Meal | undefined, sign: 1 | -1): void {
    if (!meal) return;
    const usesPerFill = meal.option.type === "freeze" ? FROZEN_USE_COUNT : 1;
    for (const { item, isRequired } of meal.fills) {
      this.useCounts[item.index] = this.getUseCount(item) + sign * usesPerFill;
      if (isRequired) continue;
      this.optionalUseCounts[item.index] = this.getOptionalUseCount(item) + sign;
    }
  }

  private removeOptionalFill(item: StockItem): void {
    for (const [night, meal] of this.mealsByNight.entries()) {
      if (!meal) continue;
      const fills = meal.fills.filter((fill) => fill.isRequired || fill.item !== item);
      if (fills.length < meal.fills.length) {
        this.setMeal(night, createMeal(meal.option, fills));
        return;
      }
    }
  }
}
