import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { createStylesHook } from "@/context/ColorsContext";
import type { Location } from "@/domain/model";
import type { EncodedPhoto } from "@/services/photos";
import { radii, shadows, spacing } from "@/styles/metrics";

import { SampleShelves } from "./SampleShelves";
import { ScanBeam } from "./ScanBeam";

const MIN_HEIGHT = 110;
const CORNER_SIZE = 28;
const CORNER_WIDTH = 4;
const FADE_MS = 200;

const CORNERS = [
  { top: spacing.md, left: spacing.md },
  { top: spacing.md, right: spacing.md },
  { bottom: spacing.md, right: spacing.md },
  { bottom: spacing.md, left: spacing.md },
].map((position, index) => ({ ...position, transform: [{ rotate: `${index * 90}deg` }] }));

interface ViewfinderProps {
  location: Location;
  photo: EncodedPhoto | null;
  isScanning: boolean;
}

/** Fills the free height with the user's photo or, until there is one, an example of the framing. */
export function Viewfinder({ location, photo, isScanning }: ViewfinderProps) {
  const styles = useStyles();
  const [height, setHeight] = useState(MIN_HEIGHT);
  const isExample = !photo && !isScanning;

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.frame, !isExample && styles.photoFrame]}
    >
      {isExample && <SampleShelves location={location} height={height} />}
      {photo && (
        <Image
          accessible
          accessibilityLabel="Your photo"
          source={{ uri: photo.uri }}
          cachePolicy="none"
          transition={FADE_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photo && isScanning && <ScanBeam frameHeight={height} />}
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, !isExample && styles.photoCorner, corner]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: {
      flexGrow: 1,
      minHeight: MIN_HEIGHT,
      overflow: "hidden",
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    photoFrame: { backgroundColor: colors.drawer },
    corner: {
      position: "absolute",
      width: CORNER_SIZE,
      height: CORNER_SIZE,
      borderTopWidth: CORNER_WIDTH,
      borderLeftWidth: CORNER_WIDTH,
      borderTopLeftRadius: radii.card,
      borderColor: colors.primary,
    },
    photoCorner: { borderColor: colors.onBrand },
  }),
);
