import { router } from "expo-router";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import type { LocalDate } from "@/domain/dates";
import type { DayTotal } from "@/domain/weekReport";

import { RescueChart } from "./RescueChart";

export function DailyRescues({ days, today }: { days: readonly DayTotal[]; today: LocalDate }) {
  const isCurrentWeek = days.some((day) => day.date === today);
  const hasRescues = days.some((day) => day.rescueCount > 0);

  return (
    <Card>
      <Heading variant="subtitle">Rescues per day</Heading>
      <RescueChart days={days} today={today} />
      {isCurrentWeek && !hasRescues && (
        <>
          <AppText color="textSecondary" isCentered>
            No rescues yet this week.
          </AppText>
          <Button
            label="Find something to rescue"
            variant="secondary"
            onPress={() => router.navigate("/pantry")}
          />
        </>
      )}
    </Card>
  );
}
