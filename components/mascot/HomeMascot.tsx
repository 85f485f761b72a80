import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { useKitchen } from "@/context/KitchenContext";
import { getMoodPrompt } from "@/domain/mascotMood";
import { useEvolutionTrigger } from "@/hooks/mascot/useEvolutionTrigger";
import { usePipAppearance } from "@/hooks/mascot/usePipAppearance";
import { openItem } from "@/hooks/navigation";
import { useClock, useToday } from "@/hooks/useClock";
import { useIsCompact } from "@/hooks/useIsCompact";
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
      accessibilityHint="Opens Pip's stages and wardrobe"
      onPress={() => router.navigate("/mascot")}
      style={styles.meter}
    >
      <GrowthMeter stage={appearance.stage} points={kitchen.mascot.feedPoints} />
    </Touchable>
  );

  if (kitchen.items.length === 0) {
    return (
      <View style={styles.column}>
        <View style={appearance.stage === 1 && styles.seedBubble}>
          <SpeechBubble line={line} tailEdge="bottom" {...bubbleAction} />
        </View>
        <InteractivePip {...appearance} mood={mood} size={pipSizes.empty} />
        <View style={{ width: PIP_SIZES.regular.empty }}>{meter}</View>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <InteractivePip {...appearance} mood={mood} size={pipSizes.stocked} />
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
  seedBubble: { zIndex: 1, marginBottom: -spacing.xl },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  details: { flex: 1, gap: spacing.sm },
  meter: { justifyContent: "center" },
});
