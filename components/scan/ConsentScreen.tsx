import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { useKitchen } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { recordConsent } from "@/domain/device";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { sizes, spacing } from "@/styles/metrics";

/** With `?intent=scan`, Allow continues to the Scan screen. Every other answer goes back. */
export function ConsentScreen() {
  const { intent } = useLocalSearchParams();
  const { aiProviderName, privacyUrl } = useServices().config;
  const storeThumbnails = useKitchen((kitchen) => kitchen.device.storeThumbnails);
  const updateKitchen = useKitchenUpdate();
  const openUrl = useOpenUrl();
  const goBack = useGoBack();
  const isCompact = useIsCompact();

  const [saveAnswer] = useAsyncAction(async (isGranted: boolean) => {
    const change = await updateKitchen((kitchen) =>
      recordConsent(kitchen, isGranted, aiProviderName),
    );
    if (!change) return;
    if (isGranted && intent === "scan") router.replace("/scan");
    else goBack();
  });

  return (
    <Screen
      footer={
        <Row isWrapping>
          <Button
            label="Not now"
            variant="secondary"
            onPress={() => saveAnswer(false)}
            style={styles.answer}
          />
          <Button label="Allow" onPress={() => saveAnswer(true)} style={styles.answer} />
        </Row>
      }
    >
      <View style={styles.intro}>
        {!isCompact && <CurrentPip size={sizes.illustration} mood="curious" />}
        <Heading variant={isCompact ? "title" : "hero"} isCentered>
          May Crispling read your food photos?
        </Heading>
        {!isCompact && <AppText isCentered>One photo shows you what to eat first.</AppText>}
      </View>
      <Card style={styles.card}>
        <Disclosure
          icon="camera"
          title={`Photos go to ${aiProviderName}`}
          text="This outside AI service analyses only the photos that you scan."
        />
        <Disclosure
          icon="restaurant"
          title="So do food names"
          text="For recipes, it gets your foods, their amounts and days left."
        />
        <Disclosure
          icon="image"
          title={storeThumbnails ? "Thumbnails are stored" : "Thumbnails are off"}
          text={
            storeThumbnails
              ? "We keep a small copy to show with each result. You can turn this off in Settings."
              : "We keep no copy of your photos. You can change this in Settings."
          }
        />
        <Button
          role="link"
          label="Privacy policy"
          icon="open-outline"
          variant="text"
          onPress={() => openUrl(privacyUrl)}
        />
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        Either way, you can add food by hand and get recipes. No account needed.
      </AppText>
    </Screen>
  );
}

function Disclosure({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <View accessible style={styles.disclosure}>
      <Icon name={icon} color="primary" />
      <View style={styles.disclosureText}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
  },
  card: { paddingBottom: spacing.xs },
  disclosure: { flexDirection: "row", gap: spacing.md },
  disclosureText: { flex: 1 },
  answer: { flexGrow: 1, minWidth: "40%" },
});
