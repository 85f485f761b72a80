import { useMemo, useState } from "react";
import { FlatList, Keyboard, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useKitchen } from "@/context/KitchenContext";
import { searchCurrencies } from "@/domain/currencies";
import { patchDevice } from "@/domain/device";
import { formatMoney } from "@/domain/money";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";
import { spacing } from "@/styles/metrics";

import { CurrencyOption } from "./CurrencyOption";

const EXAMPLE_AMOUNT = 10;

export function CurrencySheet({ onClose }: { onClose(): void }) {
  const savedCode = useKitchen((kitchen) => kitchen.device.currency);
  const updateKitchen = useKitchenUpdate();
  const [query, setQuery] = useState("");
  const [selectedCode, setSelectedCode] = useState(savedCode);
  const currencies = useMemo(() => searchCurrencies(query, savedCode), [query, savedCode]);

  function selectCurrency(code: string) {
    Keyboard.dismiss();
    setSelectedCode(code);
  }

  async function saveCurrency() {
    const change = await updateKitchen((kitchen) =>
      patchDevice(kitchen, { currency: selectedCode }),
    );
    if (change) onClose();
  }

  const confirmation = selectedCode !== savedCode && (
    <>
      <Notice
        title="Amounts are relabelled, not converted"
        message={`${formatMoney(EXAMPLE_AMOUNT, savedCode)} becomes ${formatMoney(EXAMPLE_AMOUNT, selectedCode)}. New scans are valued in ${selectedCode}.`}
      />
      <Button label={`Use ${selectedCode}`} onPress={saveCurrency} />
    </>
  );

  return (
    <Sheet title="Currency" isScrollable={false} footer={confirmation} onClose={onClose}>
      <TextField
        label="Search by currency or country"
        isLabelHidden
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        onChangeText={setQuery}
        style={styles.inset}
      />
      <FlatList
        // A new query starts at the top of its results.
        key={query}
        role="radiogroup"
        aria-label="Currencies"
        data={currencies}
        extraData={selectedCode}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <CurrencyOption
            currency={item}
            isSelected={item.code === selectedCode}
            onSelect={selectCurrency}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.inset}>
            No currency matches. Try a country, or a code such as EUR.
          </AppText>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
