import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { useServices } from "@/context/ServicesContext";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { spacing } from "@/styles/metrics";

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useServices().config;
  return (
    <Row isWrapping style={styles.links}>
      <LegalLink label="Terms of use" url={termsUrl} />
      <LegalLink label="Privacy policy" url={privacyUrl} />
    </Row>
  );
}

function LegalLink({ label, url }: { label: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <AppText variant="captionBold" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", columnGap: spacing.xl, rowGap: 0 },
  link: { justifyContent: "center" },
});
