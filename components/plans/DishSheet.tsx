import type { ReactNode } from "react";

import { PreparationSheet } from "@/components/rescue/PreparationSheet";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import type { Plan } from "@/domain/model";
import { describeNight, formatWeekday } from "@/domain/plans/descriptions";
import { needsRepair, type Night } from "@/domain/plans/review";

interface DishSheetProps {
  night: Night;
  plan: Plan;
  footer: ReactNode;
  onClose(): void;
}

export function DishSheet({ night, plan, footer, onClose }: DishSheetProps) {
  const { date, rescueTitle, minutes, servings, type } = night.day;
  const facts = [formatWeekday(date), `${minutes} min`];
  if (type !== "freeze") facts.push(`serves ${servings}`);
  const defaultTone = night.state === "cooked" ? "success" : "info";

  return (
    <PreparationSheet
      title={rescueTitle}
      preparation={night.day}
      ingredients={night.ingredients}
      footer={footer}
      onClose={onClose}
    >
      <AppText color="textSecondary">{facts.join(" · ")}</AppText>
      <Notice
        tone={needsRepair(night) ? "warning" : defaultTone}
        message={describeNight(night, plan)}
      />
    </PreparationSheet>
  );
}
