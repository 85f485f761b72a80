import type { LocalDate } from "@/domain/dates";
import type { Plan } from "@/domain/model";
import type { PlanChange } from "@/domain/plans/replan";

/** Props of the views that show a current plan or a part of it. */
export interface PlanViewProps {
  plan: Plan;
  today: LocalDate;
  isPlanning: boolean;
  onChange(change: PlanChange): void;
}
