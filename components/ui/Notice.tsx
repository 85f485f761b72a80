import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const TONES = {
  info: { icon: "information-circle", iconColor: "primary", fill: "primaryMuted" },
  success: { icon: "checkmark-circle", iconColor: "success", fill: "successMuted" },
  warning: { icon: "warning", iconColor: "warningText", fill: "warningMuted" },
  error: { icon: "alert-circle", iconColor: "danger", fill: "dangerMuted" },
} satisfies Record<string, { icon: IconName; iconColor: keyof Colors; fill: keyof Colors }>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  /** Buttons, shown below the message. */
  children?: ReactNode;
}

export function Notice({ tone = "info", icon, title, message, children }: NoticeProps) {
  const colors = useColors();
  const { icon: toneIcon, iconColor, fill } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View
        accessible
        role={tone === "error" ? "alert" : undefined}
        aria-live="polite"
        style={styles.body}
      >
        <Icon name={icon ?? toneIcon} color={iconColor} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="bodyBold">{title}</AppText>}
          <AppText variant={title === undefined ? "body" : "caption"}>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  body: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
