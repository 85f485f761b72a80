import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { CardAction } from "@/components/ui/CardAction";
import { Row } from "@/components/ui/Row";
import { useKitchen } from "@/context/KitchenContext";
import { findCookableNight } from "@/domain/plans/cooking";
import { getNightTitle } from "@/domain/plans/descriptions";
import type { Night } from "@/domain/plans/review";
import { spacing } from "@/styles/metrics";

import { DishSheet } from "./DishSheet";
import { layout } from "./layout";
import { OpenNightSheet } from "./OpenNightSheet";
import type { PlanViewProps } from "./planViewProps";
import type { NightAction } from "./useNightActions";

interface NightSheetProps extends PlanViewProps {
  night: Night;
  actions: readonly NightAction[];
  onCook(): void;
  onClose(): void;
}

/** One night of the weekly plan, with everything that the cook can do to it. */
export function NightSheet({
  night,
  actions,
  plan,
  today,
  isPlanning,
  onChange,
  onCook,
  onClose,
}: NightSheetProps) {
  const { date, rescueId } = night.day;
  const isCookable = useKitchen((kitchen) => findCookableNight(kitchen, rescueId, today) !== null);

  function getMainAction(): Pick<NightAction, "label" | "onPress"> | null {
    if (!isCookable) return null;
    if (date < today) return { label: "Mark as cooked", onPress: onCook };
    if (date === today) return { label: "Start cooking", onPress: onCook };
    const tonightStatus = plan.days.find((day) => day.date === today)?.status;
    if (tonightStatus === "cooked" || tonightStatus === "pinned") return null;
    return { label: "Move to tonight", onPress: () => onChange({ type: "move-to-today", date }) };
  }

  function closeAndRun(action: Pick<NightAction, "onPress">) {
    onClose();
    action.onPress();
  }

  const mainAction = getMainAction();
  const footer = (mainAction !== null || actions.length > 0) && (
    <>
      <Row style={styles.actions}>
        {actions.map((action) => (
          <View key={action.label} style={layout.fill}>
            <CardAction
              {...action}
              subject={getNightTitle(night, plan)}
              onPress={() => closeAndRun(action)}
            />
          </View>
        ))}
      </Row>
      {mainAction && (
        <Button
          label={mainAction.label}
          disabled={isPlanning}
          onPress={() => closeAndRun(mainAction)}
        />
      )}
    </>
  );

  return night.state === "open" ? (
    <OpenNightSheet day={night.day} footer={footer} onClose={onClose} />
  ) : (
    <DishSheet night={night} plan={plan} footer={footer} onClose={onClose} />
  );
}

// Offsets the end margin of `CardAction`.
const styles = StyleSheet.create({ actions: { gap: spacing.xs, marginRight: -spacing.xs } });
