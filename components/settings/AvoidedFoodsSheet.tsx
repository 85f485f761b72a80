import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { suggestFoods } from "@/domain/foods";
import { addAvoidedFoods, getAvoidedFoodsError } from "@/domain/restrictions";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { spacing } from "@/styles/metrics";

import { LabelWarning } from "./LabelWarning";

const SUGGESTION_COUNT = 4;

export function AvoidedFoodsSheet({ onClose }: { onClose(): void }) {
  const [preferences, updatePreferences] = usePreferences();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  /** Resolves with whether the foods in `typedList` were saved. */
  async function addFoods(typedList: string): Promise<boolean> {
    const limitError = getAvoidedFoodsError(addAvoidedFoods(preferences.avoidedFoods, typedList));
    setError(limitError);
    if (limitError !== undefined) return false;
    const isSaved = await updatePreferences(({ avoidedFoods }) => ({
      avoidedFoods: addAvoidedFoods(avoidedFoods, typedList),
    }));
    if (isSaved) setText("");
    return isSaved;
  }

  function removeFood(name: string) {
    void updatePreferences(({ avoidedFoods }) => ({
      avoidedFoods: avoidedFoods.filter((other) => other !== name),
    }));
  }

  /** Saves text that was typed but not added, unless the user has already seen it refused. */
  async function saveAndClose() {
    if (text.trim() === "" || error !== undefined || (await addFoods(text))) onClose();
  }

  return (
    // The full height keeps the field still while the suggestions change.
    <Sheet
      title="Foods to avoid"
      isScrollable={false}
      onClose={saveAndClose}
      footer={<Button label="Done" onPress={saveAndClose} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          label="Food to avoid"
          placeholder="Mushrooms, coriander…"
          value={text}
          error={error}
          autoComplete="off"
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={() => addFoods(text)}
        >
          <IconButton
            icon="add"
            label="Add"
            fill="primaryMuted"
            disabled={text.trim() === ""}
            onPress={() => addFoods(text)}
          />
        </TextField>
        {text !== "" && (
          <Row isWrapping>
            {suggestFoods(text, SUGGESTION_COUNT).map(({ name }) => (
              <Chip
                key={name}
                aria-label={`Add ${name}`}
                label={name}
                icon="add"
                onPress={() => addFoods(name)}
              />
            ))}
          </Row>
        )}
        {preferences.avoidedFoods.length > 0 && (
          <>
            <AppText variant="captionBold" color="textSecondary">
              Left out of rescues and plans
            </AppText>
            <Row isWrapping>
              {preferences.avoidedFoods.map((name) => (
                <Chip
                  key={name}
                  aria-label={`Remove ${name}`}
                  label={name}
                  icon="close"
                  isSelected
                  onPress={() => removeFood(name)}
                />
              ))}
            </Row>
          </>
        )}
        <LabelWarning />
      </ScrollView>{" "}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
