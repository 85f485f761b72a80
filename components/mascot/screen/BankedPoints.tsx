import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { MenuRow } from "@/components/ui/MenuRow";
import { MAX_FREE_STAGE, STAGE_NAMES, visibleStage } from "@/domain/mascot";
import { countBankedPoints } from "@/domain/mascotGrowth";
import { formatCount } from "@/domain/text";
import { openPaywall } from "@/hooks/navigation";
import { spacing } from "@/styles/metrics";

/** Tells a free user past the last free stage that their points still count. */
export function BankedPoints({ points, isPro }: { points: number; isPro: boolean }) {
  const bankedPoints = countBankedPoints(points, isPro);
  if (bankedPoints === 0) return null;

  const proStage = visibleStage(points, true);
  return (
    <Card style={styles.card}>
      <MenuRow
        icon="sparkles"
        label={`${formatCount(bankedPoints, "point")} banked`}
        description={
          proStage > MAX_FREE_STAGE
            ? `Pro makes Pip a ${STAGE_NAMES[proStage]} at once.`
            : "They all count if you ever join Pro."
        }
        accessory={<Icon name="chevron-forward" color="primary" />}
        onPress={() => openPaywall("mascot")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
