import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import type { Mood } from "@/domain/mascotMood";

const PIP_SIZE = 72;

interface PipNoteProps {
  mood: Mood;
  title: string;
  text: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function PipNote({ mood, title, text, children }: PipNoteProps) {
  return (
    <Row>
      <CurrentPip size={PIP_SIZE} mood={mood} />
      <View accessible style={styles.text}>
        <AppText variant="subtitle" color="heading">
          {title}
        </AppText>
        <AppText variant="caption">{text}</AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
