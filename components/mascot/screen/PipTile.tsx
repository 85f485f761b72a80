import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import { opacities, radii, sizes, spacing } from "@/styles/metrics";

import { PipArt, type PipArtProps } from "../PipArt";

const BADGE_ICON_SIZE = 11;
const BADGE_ICONS = { lock: "lock-closed", check: "checkmark" } as const;

interface PipTileProps extends Omit<TouchableProps, "children"> {
  pip: PipArtProps;
  title: string;
  caption?: string;
  badge?: keyof typeof BADGE_ICONS;
  isSelected: boolean;
  isDimmed?: boolean;
}

/** One radio option of the stage or cosmetic picker. */
export function PipTile({
  pip,
  title,
  caption,
  badge,
  isSelected,
  isDimmed,
  style,
  ...props
}: PipTileProps) {
  const styles = useStyles();
  // The screen has over a dozen drawings, so they follow its first paint.
  const isDrawn = useDeferredValue(true, false);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...props}
    >
      <View style={[{ width: pip.size, height: pip.size }, isDimmed && styles.dimmed]}>
        {isDrawn && <PipArt {...pip} />}
      </View>
      <AppText variant="label" color="heading">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      )}
      {badge && (
        <View style={[styles.badge, styles[badge]]}>
          <Icon name={BADGE_ICONS[badge]} color="onBrand" size={BADGE_ICON_SIZE} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: "center",
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
    dimmed: { opacity: opacities.disabled },
    badge: {
      position: "absolute",
      top: spacing.xxs,
      right: spacing.xxs,
      width: sizes.countBadge,
      height: sizes.countBadge,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.round,
    },
    lock: { backgroundColor: colors.drawer },
    check: { backgroundColor: colors.pillGreen },
  }),
);
