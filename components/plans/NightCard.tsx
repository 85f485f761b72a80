import type { ReactNode } from "react";

import { describeNight, getNightTitle } from "@/domain/plans/descriptions";
import { needsRepair, type Night } from "@/domain/plans/review";

import { DayCard, type DayPicture } from "./DayCard";
import type { PlanViewProps } from "./planViewProps";

const STATE_PICTURES: Record<Night["state"], DayPicture> = {
  ready: { icon: "restaurant", color: "primary", fill: "primaryMuted" },
  flagged: { icon: "warning", color: "warningText", fill: "warningMuted" },
  missed: { icon: "time", color: "warningText", fill: "warningMuted" },
  cooked: { icon: "checkmark-circle", color: "success", fill: "successMuted" },
  skipped: { icon: "moon", color: "primary", fill: "primaryMuted" },
  open: { icon: "basket-outline", color: "textSecondary", fill: "surfaceMuted" },
};

interface NightCardProps extends Pick<PlanViewProps, "plan" | "today"> {
  night: Night;
  action?: ReactNode;
  onPress?(): void;
}

export function NightCard({ night, plan, today, action, onPress }: NightCardProps) {
  return (
    <DayCard
      date={night.day.date}
      today={today}
      picture={getPicture(night)}
      title={getNightTitle(night, plan)}
      caption={describeNight(night, plan)}
      captionColor={needsRepair(night) ? "warningText" : undefined}
      action={action}
      onPress={onPress}
    />
  );
}

function getPicture({ state, day, ingredients: [item] }: Night): DayPicture {
  if (state !== "ready" || !item) return STATE_PICTURES[state];
  return { item, gradient: day.type === "freeze" ? "freeze" : item.category };
}
