import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { WeekSelection } from "@/hooks/weekly/useWeekSelection";

import { formatWeekRange } from "./weekText";

const RECENT_WEEK_TITLES = ["This week", "Last week"];

export function WeekSwitcher({ weekStart, weeksAgo, maxWeeksAgo, setWeeksAgo }: WeekSelection) {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        fill="surface"
        disabled={weeksAgo === maxWeeksAgo}
        onPress={() => setWeeksAgo(weeksAgo + 1)}
      />
      <View aria-live="polite" style={styles.title}>
        <Heading variant="title" isCentered>
          {RECENT_WEEK_TITLES[weeksAgo] ?? `${weeksAgo} weeks ago`}
        </Heading>
        <AppText variant="caption" isCentered>
          {formatWeekRange(weekStart)}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        fill="surface"
        disabled={weeksAgo === 0}
        onPress={() => setWeeksAgo(weeksAgo - 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
