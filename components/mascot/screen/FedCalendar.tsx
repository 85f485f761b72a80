import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { createStylesHook } from "@/context/ColorsContext";
import {
  DAYS_PER_WEEK,
  formatLocalDate,
  getWeekStart,
  listDates,
  parseLocalDate,
  type LocalDate,
} from "@/domain/dates";
import { getCalendarMonth } from "@/domain/mascotCalendar";
import { radii, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

const DAY_SIZE = 34;

interface FedCalendarProps {
  fedDates: ReadonlySet<LocalDate>;
  today: LocalDate;
}

/** A month of days with the fed ones filled. It pages back as far as the first fed day. */
export function FedCalendar({ fedDates, today }: FedCalendarProps) {
  const styles = useStyles();
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDate, weeks } = getCalendarMonth(today, monthOffset);
  const monthName = formatLocalDate(firstDate, { month: "long", year: "numeric" });
  const fedDayNumbers = weeks
    .flat()
    .flatMap((date) => (date && fedDates.has(date) ? getDayNumber(date) : []));

  function renderDay(date: LocalDate) {
    const isFed = fedDates.has(date);
    return (
      <View style={[styles.day, isFed && styles.fedDay, date === today && styles.today]}>
        <AppText
          variant={isFed ? "captionBold" : "caption"}
          color={isFed ? "onBrand" : "textSecondary"}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {getDayNumber(date)}
        </AppText>
      </View>
    );
  }

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={![...fedDates].some((date) => date < firstDate)}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText variant="bodyBold" isCentered style={styles.monthName}>
          {monthName}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={`Days fed in ${monthName}: ${fedDayNumbers.join(", ") || "none"}`}
        style={styles.grid}
      >
        <View style={styles.week}>
          {listDates(getWeekStart(today), DAYS_PER_WEEK).map((date) => (
            <AppText
              key={date}
              variant="label"
              color="textSecondary"
              isCentered
              style={styles.cell}
            >
              {formatLocalDate(date, { weekday: "narrow" })}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date !== null && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function getDayNumber(date: LocalDate): number {
  return parseLocalDate(date).getDate();
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    monthName: { flex: 1 },
    grid: { gap: spacing.xs },
    week: { flexDirection: "row" },
    cell: { flex: 1, alignItems: "center" },
    day: {
      width: DAY_SIZE,
      height: DAY_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.round,
    },
    fedDay: { backgroundColor: colors.pillGreen },
    today: { borderWidth: 2, borderColor: colors.heading },
  }),
);
