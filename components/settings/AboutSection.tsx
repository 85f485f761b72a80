import Constants from "expo-constants";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useServices } from "@/context/ServicesContext";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { spacing } from "@/styles/metrics";

import { LinkRow } from "./LinkRow";
import { SettingsSection } from "./SettingsSection";

export function AboutSection() {
  const { termsUrl, privacyUrl } = useServices().config;
  const openUrl = useOpenUrl();

  return (
    <>
      <SettingsSection title="About">
        <LinkRow
          icon="document-text"
          label="Terms of use"
          isExternal
          onPress={() => openUrl(termsUrl)}
        />
        <LinkRow
          icon="shield-checkmark"
          label="Privacy policy"
          isExternal
          onPress={() => openUrl(privacyUrl)}
        />
      </SettingsSection>
      <View style={styles.credits}>
        <AppText variant="captionBold" isCentered>
          Crispling {Constants.expoConfig?.version}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          Countdowns are estimates. Shelf lives draw on FoodKeeper, by the USDA Food Safety and
          Inspection Service, Cornell University and the Food Marketing Institute.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ credits: { gap: spacing.xs, padding: spacing.sm } });
