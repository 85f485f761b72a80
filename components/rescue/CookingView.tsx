import { useKeepAwake } from "expo-keep-awake";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/shell/Screen";
import { StackHeader } from "@/components/shell/StackHeader";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { RESCUE_TYPE_LABELS } from "@/domain/labels";
import type { Rescue } from "@/domain/model";
import { formatList } from "@/domain/text";
import { useCookingSession } from "@/hooks/rescue/useCookingSession";

import { CheckableStep } from "./CheckableStep";
import { DishCard } from "./DishCard";
import { IngredientAmount } from "./IngredientAmount";
import { SafetyNotes } from "./SafetyNotes";

const SOURCE_LABELS: Record<Rescue["source"], string> = {
  ai: "Written by AI and checked against your pantry.",
  cookbook: "From the Crispling cookbook.",
};

export function CookingView({ initialRescue }: { initialRescue: Rescue }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const session = useCookingSession(initialRescue);
  const { rescue, isFinishing, isReplacing } = session;
  const isFreezerSave = rescue.type === "freeze";
  const unavailableNames = rescue.ingredients
    .filter(({ id }) => session.getItemState(id) !== "active")
    .map(({ name }) => name);

  return (
    <Screen
      // A new idea starts at the top, with no step ticked.
      key={rescue.title}
      header={<StackHeader title="Rescue" />}
      footer={
        <Row isWrapping>
          {session.canReplaceIdea && (
            <Button
              label="Another idea"
              variant="secondary"
              isLoading={isReplacing}
              disabled={isFinishing}
              onPress={session.replaceIdea}
              style={styles.action}
            />
          )}
          <Button
            label="I did it"
            icon="checkmark-circle"
            isLoading={isFinishing}
            disabled={isReplacing}
            onPress={session.finishRescue}
            style={styles.mainAction}
          />
        </Row>
      }
    >
      <DishCard
        tag={RESCUE_TYPE_LABELS[rescue.type]}
        title={rescue.title}
        caption={
          isFreezerSave
            ? `${rescue.minutes} min`
            : `${rescue.minutes} min · serves ${rescue.servings}`
        }
        type={rescue.type}
        ingredients={rescue.ingredients}
      />
      {unavailableNames.length > 0 && (
        <Notice
          tone="warning"
          title="Your pantry has changed"
          message={`${formatList(unavailableNames)} won't count towards this rescue.`}
        />
      )}
      <Heading>Ingredients</Heading>
      <Card>
        {rescue.ingredients.map((ingredient) => (
          <IngredientAmount
            key={ingredient.id}
            ingredient={ingredient}
            state={session.getItemState(ingredient.id)}
            isKept={rescue.keptIds.includes(ingredient.id)}
            amountUsed={session.amountsUsed[ingredient.id] ?? "all"}
            onChange={(amount) => session.setAmountUsed(ingredient.id, amount)}
          />
        ))}
        <AppText variant="caption" color="textSecondary">
          {isFreezerSave ? "" : "Plus salt, oil and water. "}Choose Half or None for anything that
          should stay in your pantry.
        </AppText>
      </Card>
      <Heading>Steps</Heading>
      {rescue.steps.map((step, index) => (
        <CheckableStep key={index} number={index + 1} text={step} />
      ))}
      <SafetyNotes notes={rescue.safetyNotes} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {SOURCE_LABELS[rescue.source]} Check pack labels for allergens.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 4 },
});
