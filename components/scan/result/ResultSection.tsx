import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/styles/metrics";

interface ResultSectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  total: string;
  description?: string;
  children: ReactNode;
}

export function ResultSection({ title, total, description, children }: ResultSectionProps) {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <View>
        <Row isWrapping style={styles.titleRow}>
          <Heading>{title}</Heading>
          <AppText variant="captionBold" color="heading">
            {total}
          </AppText>
        </Row>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  titleRow: { justifyContent: "space-between", rowGap: 0 },
});
