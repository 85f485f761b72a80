import { StyleSheet } from "react-native";

import { DishCard } from "@/components/rescue/DishCard";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { describeNight } from "@/domain/plans/descriptions";
import type { ReadyNight } from "@/domain/plans/review";

import { layout } from "./layout";
import type { PlanViewProps } from "./planViewProps";
import type { NightAction } from "./useNightActions";

interface TonightDinnerProps extends Pick<PlanViewProps, "plan" | "isPlanning"> {
  night: ReadyNight;
  action: NightAction | undefined;
  onOpen(): void;
  onCook(): void;
}

export function TonightDinner({
  night,
  plan,
  isPlanning,
  action,
  onOpen,
  onCook,
}: TonightDinnerProps) {
  const { rescueTitle, minutes, type } = night.day;
  return (
    <>
      <DishCard
        tag="Tonight"
        title={rescueTitle}
        caption={`${minutes} min · ${describeNight(night, plan)}`}
        type={type}
        ingredients={night.ingredients}
        onPress={onOpen}
      />
      <Row isWrapping>
        <Button
          label="Cook tonight"
          icon="flame"
          disabled={isPlanning}
          onPress={onCook}
          style={styles.cook}
        />
        {action && (
          <Button
            {...action}
            aria-label={`${action.label}: Tonight`}
            variant="secondary"
            style={layout.grow}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ cook: { flexGrow: 6 } });
