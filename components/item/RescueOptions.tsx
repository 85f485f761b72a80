import { StyleSheet } from "react-native";

import { RESCUE_ICONS } from "@/components/rescue/rescueIcons";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import { RESCUE_TYPE_LABELS } from "@/domain/labels";
import { RESCUE_TYPES } from "@/domain/model";
import { openRescueForItem } from "@/hooks/navigation";
import { radii, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

export function RescueOptions({ itemId }: { itemId: string }) {
  const styles = useStyles();
  return (
    <Row>
      {RESCUE_TYPES.map((type) => (
        <Touchable
          key={type}
          aria-label={RESCUE_TYPE_LABELS[type]}
          onPress={() => openRescueForItem(itemId, type)}
          style={[styles.option, styles[type]]}
        >
          <Icon name={RESCUE_ICONS[type]} color="onBrand" />
          <AppText
            variant="captionBold"
            color="onBrand"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {RESCUE_TYPE_LABELS[type]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      alignItems: "center",
      gap: spacing.xxs,
      padding: spacing.sm,
      borderRadius: radii.pill,
    },
    recipe: { backgroundColor: colors.pillGreen },
    freeze: { backgroundColor: colors.pillBlue },
    combo: { backgroundColor: colors.pillOrange },
  }),
);
