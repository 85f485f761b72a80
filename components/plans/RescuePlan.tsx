import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CardAction } from "@/components/ui/CardAction";
import { hasDish } from "@/domain/plans/days";
import type { Night } from "@/domain/plans/review";
import { useCookPlanDay } from "@/hooks/plans/useCookPlanDay";
import { usePlanReview } from "@/hooks/plans/usePlanReview";

import { DishSheet } from "./DishSheet";
import { layout } from "./layout";
import { NightCard } from "./NightCard";
import { PlanAlert } from "./PlanAlert";
import { PlanSummary } from "./PlanSummary";
import type { PlanViewProps } from "./planViewProps";
import { SpareItems } from "./SpareItems";

export function RescuePlan(props: PlanViewProps) {
  const { plan, today, isPlanning, onChange } = props;
  const { nights, outlook } = usePlanReview(plan, today);
  const cookPlanDay = useCookPlanDay();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedNight = nights.find(({ day }) => day.rescueId === selectedId);

  function startRescue({ day }: Night) {
    setSelectedId(undefined);
    cookPlanDay(day.rescueId);
  }

  return (
    <>
      <PlanAlert {...props} nights={nights} outlook={outlook} />
      <PlanSummary outlook={outlook} />
      <View style={layout.list}>
        {nights.map((night) => (
          <NightCard
            key={night.day.date}
            night={night}
            plan={plan}
            today={today}
            action={
              night.state === "ready" &&
              night.day.date === today && (
                <CardAction
                  label="Start"
                  subject={night.day.rescueTitle}
                  icon="play"
                  disabled={isPlanning}
                  onPress={() => startRescue(night)}
                />
              )
            }
            onPress={hasDish(night.day) ? () => setSelectedId(night.day.rescueId) : undefined}
          />
        ))}
        <Button
          label="Replan my rescues"
          icon="refresh"
          variant="text"
          disabled={isPlanning}
          onPress={() => onChange({ type: "replan" })}
        />
      </View>
      <SpareItems plan={plan} items={outlook.spareItems} today={today} />
      {selectedNight && (
        <DishSheet
          night={selectedNight}
          plan={plan}
          onClose={() => setSelectedId(undefined)}
          footer={
            selectedNight.state === "ready" && (
              <Button
                label="Start rescue"
                disabled={isPlanning}
                onPress={() => startRescue(selectedNight)}
              />
            )
          }
        />
      )}
    </>
  );
}
