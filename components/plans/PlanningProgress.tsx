import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { useColors } from "@/context/ColorsContext";

export function PlanningProgress() {
  const colors = useColors();
  return (
    <Row accessible aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="bodyBold">Replanning…</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: "center" } });
