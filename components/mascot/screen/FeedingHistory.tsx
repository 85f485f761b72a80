import { memo } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { Spinner } from "@/components/ui/Spinner";
import { StatTile } from "@/components/ui/StatTile";
import { useKitchen } from "@/context/KitchenContext";
import { getRunningStreak } from "@/domain/mascot";
import { collectFedDates } from "@/domain/mascotMeals";
import { formatCount } from "@/domain/text";
import { useToday } from "@/hooks/useClock";
import { ALL_DATES, useHistory } from "@/hooks/useHistory";

import { FavoriteFoods } from "./FavoriteFoods";
import { FedCalendar } from "./FedCalendar";

/** The streaks, the calendar of fed days and the foods eaten most. */
export const FeedingHistory = memo(function FeedingHistory() {
  const today = useToday();
  const streak = useKitchen(({ mascot }) => getRunningStreak(mascot, today));
  const bestStreak = useKitchen(({ mascot }) => mascot.bestStreak);
  const { status, entries, retryLoad } = useHistory(ALL_DATES);

  return (
    <>
      <Heading>Streak</Heading>
      <Card>
        <Row isWrapping>
          <StatTile
            icon="flame"
            iconColor={streak > 0 ? "streak" : "outline"}
            value={formatCount(streak, "day")}
            label="current streak"
          />
          <StatTile
            icon="trophy"
            iconColor="warningText"
            value={formatCount(bestStreak, "day")}
            label="best streak"
          />
        </Row>
        {status === "loading" && <Spinner label="Loading Pip's meals" />}
        {status === "failed" && (
          <Notice tone="error" message="Couldn't load Pip's past meals.">
            <Button label="Try again" variant="secondary" onPress={retryLoad} />
          </Notice>
        )}
        {status === "ready" && <FedCalendar fedDates={collectFedDates(entries)} today={today} />}
      </Card>
      {status === "ready" && <FavoriteFoods entries={entries} />}
    </>
  );
});
