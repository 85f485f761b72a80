import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { useKitchen } from "@/context/KitchenContext";
import { describeGrowth } from "@/domain/mascotGrowth";
import { getMoodPrompt } from "@/domain/mascotMood";
import { useEvolutionTrigger } from "@/hooks/mascot/useEvolutionTrigger";
import { usePipAppearance } from "@/hooks/mascot/usePipAppearance";
import { openItem } from "@/hooks/navigation";
import { useClock, useToday } from "@/hooks/useClock";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useIsPro } from "@/hooks/useIsPro";
import { useScanGate } from "@/hooks/useScanGate";
import { spacing } from "@/styles/metrics";

import { GrowthMeter } from "./GrowthMeter";
import { InteractivePip } from "./InteractivePip";
import { SpeechBubble } from "./SpeechBubble";

const PIP_SIZES = {
  regular: { stocked: 144, empty: 250 },
  compact: { stocked: 108, empty: 170 },
};

/** Pip with its line and progress. With an empty pantry, a large Pip that asks for a scan. */
export function HomeMascot() {
  const today = useToday();
  const hour = useClock((now) => now.getHours());
  const kitchen = useKitchen((wholeKitchen) => wholeKitchen);
  const appearance = usePipAppearance();
  const pipSizes = PIP_SIZES[useIsCompact() ? "compact" : "regular"];
  const hasLargeText = useHasLargeText();
  const growthCaption = describeGrowth(kitchen.mascot.feedPoints, appearance.stage, useIsPro());
  const { startScan } = useScanGate();
  const { mood, line, itemId } = useMemo(
    () => getMoodPrompt(kitchen, today, hour),
    [kitchen, today, hour],
  );
  useEvolutionTrigger();

  const bubbleAction =
    itemId === null
      ? { hint: "Starts a scan", onPress: startScan }
      : { hint: "Opens the item", onPress: () => openItem(itemId) };
  const meter = (
    <Touchable
      aria-label={`Growth: ${growthCaption}`}
      accessibilityHint="Opens Pip's stages and wardrobe"
      onPress={() => router.navigate("/mascot")}
      style={styles.meter}
    >
      <GrowthMeter stage={appearance.stage} points={kitchen.mascot.feedPoints} />
    </Touchable>
  );

  const isEmpty = kitchen.items.length === 0;
  const pip = (
    <InteractivePip
      {...appearance}
      mood={mood}
      size={isEmpty ? pipSizes.empty : pipSizes.stocked}
    />
  );

  if (isEmpty || hasLargeText) {
    return (
      <View style={styles.column}>
        <View style={appearance.stage === 1 && styles.seedBubble}>
          <SpeechBubble line={line} tailEdge="bottom" {...bubbleAction} />
        </View>
        {pip}
        <View style={{ width: PIP_SIZES.regular.empty }}>{meter}</View>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {pip}
      <View style={styles.details}>
        <SpeechBubble line={line} tailEdge="left" {...bubbleAction} />
        {meter}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  // The Seed leaves the top of its canvas empty, so its bubble overlaps that area.
  seedBubble: { zIndex: 1, maxWidth: "100%", marginBottom: -spacing.xl },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  details: { flex: 1, gap: spacing.sm },
  meter: { justifyContent: "center" },
});
