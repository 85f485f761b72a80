import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import type { PhotoSource } from "@/services/photos";

interface PhotoActionsProps {
  /** Label of the button that scans the current photo; null if there is no photo worth sending. */
  scanLabel: string | null;
  onScan(): void;
  onPick(source: PhotoSource): void;
}

export function PhotoActions({ scanLabel, onScan, onPick }: PhotoActionsProps) {
  const camera = { label: "Take photo", onPress: () => onPick("camera") };
  const gallery = { label: "Open gallery", onPress: () => onPick("gallery") };

  if (scanLabel === null) {
    return (
      <>
        <Button {...camera} icon="camera" />
        <Button {...gallery} icon="images" variant="secondary" />
      </>
    );
  }

  return (
    <>
      <Button label={scanLabel} icon="scan" onPress={onScan} />
      <Row isWrapping>
        <Button {...camera} variant="secondary" style={styles.source} />
        <Button {...gallery} variant="secondary" style={styles.source} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
