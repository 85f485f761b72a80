import { useEffect, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { toLocalDate } from "@/domain/dates";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { writeKitchenRecord } from "@/store/kitchenStorage";
import type { KitchenStore } from "@/store/kitchenStore";
import { lightColors } from "@/styles/colors";
import { sizes, spacing } from "@/styles/metrics";
import { textVariants } from "@/styles/typography";

import { SAMPLE_LABELS, type SampleName } from "../samples/sampleNames";
import { DEV_BAR_HIDDEN_KEY } from "../storageKeys";

const AI_STATUS =
  process.env.EXPO_PUBLIC_AI_STAND_IN === "1"
    ? "Stand-in AI: scans list sample food"
    : "Real AI service";

interface DevFrameProps {
  storage: KeyValueStorage;
  store: KitchenStore;
  children: ReactNode;
}

/** Adds a bar below the app that names the AI in use and opens the menu of sample kitchens. */
export function DevFrame({ storage, store, children }: DevFrameProps) {
  const [isBarVisible, setIsBarVisible] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    void storage.getItem(DEV_BAR_HIDDEN_KEY).then((value) => setIsBarVisible(value === null));
  }, [storage]);

  async function loadSample(name: SampleName) {
    const { createSampleKitchen } = await import("../samples/kitchens");
    await writeKitchenRecord(storage, {
      kitchen: createSampleKitchen(name, toLocalDate(new Date())),
      shards: [],
    });
    await store.getState().loadKitchen();
    setIsMenuOpen(false);
    setRestartCount(restartCount + 1);
  }

  return (
    <View style={styles.fill}>
      <View key={restartCount} style={styles.fill}>
        {children}
      </View>
      {isBarVisible && (
        <View role="complementary" aria-label="Developer menu" style={styles.bar}>
          {isMenuOpen &&
            (Object.keys(SAMPLE_LABELS) as SampleName[]).map((name) => (
              <Pressable
                key={name}
                role="button"
                onPress={() => loadSample(name)}
                style={[styles.row, styles.menuRow]}
              >
                <Text style={styles.text}>{SAMPLE_LABELS[name]}</Text>
                <Text style={[styles.text, styles.link]}>Replace kitchen</Text>
              </Pressable>
            ))}
          <Pressable
            role="button"
            aria-expanded={isMenuOpen}
            hitSlop={spacing.sm}
            onPress={() => setIsMenuOpen(!isMenuOpen)}
            style={styles.row}
          >
            <Text style={styles.text}>{AI_STATUS}</Text>
            <Text style={[styles.text, styles.link]}>{isMenuOpen ? "Hide" : "Samples"}</Text>
          </Pressable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingBottom: initialWindowMetrics?.insets.bottom, backgroundColor: lightColors.toast },
  row: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "space-between",
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  menuRow: { minHeight: sizes.touchTarget },
  text: { ...textVariants.label, color: lightColors.onBrand },
  link: { color: lightColors.toastAction },
});
