import { startTransition, useOptimistic } from "react";
import { StyleSheet, Switch, View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { MenuRow } from "@/components/ui/MenuRow";
import { Row } from "@/components/ui/Row";
import { useColors } from "@/context/ColorsContext";

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description: string;
  isOn: boolean;
  /** Resolves once `isOn` has been saved or refused. */
  onChange(isOn: boolean): Promise<void>;
}

export function SwitchRow({ icon, label, description, isOn, onChange }: SwitchRowProps) {
  const colors = useColors();
  // Otherwise the native switch would snap back until the write has finished.
  const [shownValue, setShownValue] = useOptimistic(isOn);

  function changeValue(value: boolean) {
    startTransition(async () => {
      setShownValue(value);
      await onChange(value);
    });
  }

  return (
    <Row>
      {/* The label enlarges the touch target; assistive technology uses the switch itself. */}
      <View aria-hidden style={styles.label}>
        <MenuRow
          icon={icon}
          label={label}
          description={description}
          tabIndex={-1}
          onPress={() => changeValue(!shownValue)}
        />
      </View>
      <Switch
        accessibilityLabel={label}
        accessibilityHint={description}
        value={shownValue}
        trackColor={{ false: colors.outline, true: colors.success }}
        thumbColor={colors.onBrand}
        ios_backgroundColor={colors.outline}
        onValueChange={changeValue}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  switch: { alignSelf: "center" },
});
