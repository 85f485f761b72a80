import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/context/ColorsContext";
import type { FoodItem } from "@/domain/model";
import type { ClosingStatus } from "@/domain/pantry";
import { useCloseItem } from "@/hooks/pantry/useCloseItem";
import { sizes } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { CLOSING_ACTIONS } from "./closingActions";

export function SwipeAction({ item, status }: { item: FoodItem; status: ClosingStatus }) {
  const colors = useColors();
  const closeItem = useCloseItem();
  const { icon, label, fill } = CLOSING_ACTIONS[status];
  return (
    <Touchable
      aria-label={label}
      onPress={() => closeItem(item, status)}
      style={[styles.action, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color="onBrand" />
      <AppText variant="label" color="onBrand" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { width: sizes.swipeAction, alignItems: "center", justifyContent: "center" },
});
