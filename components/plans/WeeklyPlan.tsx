import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CardAction } from "@/components/ui/CardAction";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Row";
import { hasDish } from "@/domain/plans/days";
import { formatWeekday } from "@/domain/plans/descriptions";
import type { Night } from "@/domain/plans/review";
import { formatCount } from "@/domain/text";
import { useCookPlanDay } from "@/hooks/plans/useCookPlanDay";
import { usePlanReview } from "@/hooks/plans/usePlanReview";

import { CookedTonight } from "./CookedTonight";
import { HouseholdChip } from "./HouseholdChip";
import { layout } from "./layout";
import { NightCard } from "./NightCard";
import { NightSheet } from "./NightSheet";
import { PlanAlert } from "./PlanAlert";
import { PlanSummary } from "./PlanSummary";
import type { PlanViewProps } from "./planViewProps";
import { SpareItems } from "./SpareItems";
import { TonightDinner } from "./TonightDinner";
import { useNightActions } from "./useNightActions";

export function WeeklyPlan(props: PlanViewProps) {
  const { plan, today, isPlanning, onChange } = props;
  const { nights, outlook } = usePlanReview(plan, today);
  const listActions = useNightActions(props);
  const cookPlanDay = useCookPlanDay();
  const [selectedId, setSelectedId] = useState<string>();

  const tonight = nights.find(({ day }) => day.date === today);
  const selectedNight = nights.find(
    ({ state, day }) => day.rescueId === selectedId && state !== "skipped",
  );
  const pastNights = nights.filter(({ day }) => day.date < today);
  const pastDinners = pastNights.filter(({ day }) => hasDish(day));

  function renderNight(night: Night) {
    const { date, rescueId } = night.day;
    const [action] = night.state === "open" ? [] : listActions(night);
    return (
      <NightCard
        key={date}
        night={night}
        plan={plan}
        today={today}
        action={action && <CardAction {...action} subject={formatWeekday(date)} />}
        onPress={night.state === "skipped" ? undefined : () => setSelectedId(rescueId)}
      />
    );
  }

  function renderTonight(night: Night) {
    if (night.state === "cooked") return <CookedTonight title={night.day.rescueTitle} />;
    if (night.state !== "ready") return renderNight(night);
    return (
      <TonightDinner
        night={night}
        plan={plan}
        isPlanning={isPlanning}
        action={listActions(night)[0]}
        onOpen={() => setSelectedId(night.day.rescueId)}
        onCook={() => cookPlanDay(night.day.rescueId)}
      />
    );
  }

  return (
    <>
      <PlanAlert {...props} nights={nights} outlook={outlook} />
      {tonight && renderTonight(tonight)}
      <PlanSummary outlook={outlook} />
      <View role="group" aria-label="Coming up" style={layout.list}>
        <Row isWrapping style={layout.spread}>
          <Heading>Coming up</Heading>
          <HouseholdChip isPlanning={isPlanning} onChange={onChange} />
        </Row>
        {nights.filter(({ day }) => day.date > today).map(renderNight)}
        {pastNights.length > 0 && (
          <Button
            label={`Plan ${formatCount(pastNights.length, "more night")}`}
            icon="add"
            variant="secondary"
            disabled={isPlanning}
            onPress={() => onChange({ type: "repair" })}
          />
        )}
        <Button
          label="Replan the week"
          icon="refresh"
          variant="text"
          disabled={isPlanning}
          onPress={() => onChange({ type: "replan" })}
        />
      </View>
      <SpareItems plan={plan} items={outlook.spareItems} today={today} />
      {pastDinners.length > 0 && (
        <View role="group" aria-label="Earlier" style={layout.list}>
          <Heading>Earlier</Heading>
          {pastDinners.map(renderNight)}
        </View>
      )}
      {selectedNight && (
        <NightSheet
          {...props}
          night={selectedNight}
          actions={listActions(selectedNight)}
          onCook={() => cookPlanDay(selectedNight.day.rescueId)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
