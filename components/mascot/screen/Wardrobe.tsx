import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Row";
import { COSMETICS, type CosmeticId } from "@/domain/cosmetics";
import type { Stage } from "@/domain/model";
import { spacing } from "@/styles/metrics";

import { PipTile } from "./PipTile";
import { TileStrip } from "./TileStrip";

const PIP_SIZE = 70;
const OPTIONS = [{ id: null, name: "Just Pip" }, ...COSMETICS];

interface WardrobeProps {
  stage: Stage;
  isPro: boolean;
  selectedId: CosmeticId | null;
  onSelect(cosmeticId: CosmeticId | null): void;
}

export function Wardrobe({ stage, isPro, selectedId, onSelect }: WardrobeProps) {
  return (
    <>
      <Row isWrapping style={styles.header}>
        <Heading>Wardrobe</Heading>
        <AppText variant="caption" color="textSecondary">
          {isPro ? "Tap one to wear it" : "Tap one to try it on"}
        </AppText>
      </Row>
      <TileStrip label="Wardrobe">
        {OPTIONS.map(({ id, name }) => {
          const isLocked = !isPro && id !== null;
          return (
            <PipTile
              key={name}
              aria-label={isLocked ? `${name}, locked` : name}
              pip={{ stage, mood: "happy", cosmeticId: id, size: PIP_SIZE }}
              title={name}
              badge={isLocked ? "lock" : undefined}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
              style={styles.tile}
            />
          );
        })}
      </TileStrip>
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between" },
  tile: { paddingHorizontal: spacing.xxs },
});
