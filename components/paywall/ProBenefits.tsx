import { StyleSheet, View } from "react-native";

import { PipArt } from "@/components/mascot/PipArt";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { useIsCompact } from "@/hooks/useIsCompact";
import { spacing } from "@/styles/metrics";

import { getHeadline, listBenefits } from "./benefits";

const PIP_SIZE = 120;
const COMPACT_PIP_SIZE = 88;

export function ProBenefits({ intent }: { intent: string | undefined }) {
  const isCompact = useIsCompact();
  return (
    <>
      <Row>
        <PipArt
          stage={4}
          mood="delighted"
          cosmeticId="bow-tie"
          size={isCompact ? COMPACT_PIP_SIZE : PIP_SIZE}
        />
        <Heading variant={isCompact ? "figure" : "title"} style={styles.fill}>
          {getHeadline(intent)}
        </Heading>
      </Row>
      <Card role="list" style={isCompact && styles.compactList}>
        {listBenefits(intent).map(({ icon, title, description }) => (
          <Row key={title} accessible role="listitem" style={styles.benefit}>
            <Icon name={icon} color="success" />
            <View style={styles.fill}>
              <AppText variant="bodyBold">{title}</AppText>
              {!isCompact && (
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              )}
            </View>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  benefit: { gap: spacing.md },
  compactList: { gap: spacing.xs, paddingVertical: spacing.md },
});
