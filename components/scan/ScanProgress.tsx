import { useEffect, useState } from "react";
import { AccessibilityInfo, ActivityIndicator } from "react-native";

import { useColors } from "@/context/ColorsContext";
import type { Location } from "@/domain/model";
import { useIsPro } from "@/hooks/useIsPro";

import { LOCATION_PHRASES } from "./locationPhrases";
import { PipNote } from "./PipNote";

const SLOW_SCAN_MS = 8000;

interface ScanProgressProps {
  location: Location;
  isReplacement: boolean;
}

export function ScanProgress({ location, isReplacement }: ScanProgressProps) {
  const isPro = useIsPro();
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);
  const title = isSlow ? "Still looking…" : `Looking ${LOCATION_PHRASES[location]}…`;
  const durationHint = isSlow ? "Full shelves take a little longer." : "This takes a few seconds.";

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_SCAN_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <PipNote
      mood="curious"
      title={title}
      text={
        isReplacement && !isPro ? "If you stop now, this may still count as a scan." : durationHint
      }
    >
      <ActivityIndicator accessible aria-label="Scanning" color={colors.primary} />
    </PipNote>
  );
}
