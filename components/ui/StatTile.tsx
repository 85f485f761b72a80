import { StyleSheet, View } from "react-native";

import type { Colors } from "@/styles/colors";
import { sizes, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface StatTileProps {
  icon: IconName;
  iconColor: keyof Colors;
  value: string;
  label: string;
}

/** One figure in a wrapping `Row` of figures. Its accessible name is `value` followed by `label`. */
export function StatTile({ icon, iconColor, value, label }: StatTileProps) {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
      <View style={styles.figure}>
        <Icon name={icon} color={iconColor} size={sizes.iconSmall} />
        <AppText variant="figure" color="heading">
          {value}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center" },
  figure: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
