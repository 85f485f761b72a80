import type { ReactNode } from "react";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { EmptyState } from "@/components/ui/EmptyState";
import type { Mood } from "@/domain/mascotMood";
import { sizes } from "@/styles/metrics";

interface PipEmptyStateProps {
  mood: Mood;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An `EmptyState` illustrated with the user's own Pip. */
export function PipEmptyState({ mood, ...props }: PipEmptyStateProps) {
  return (
    <EmptyState illustration={<CurrentPip mood={mood} size={sizes.illustration} />} {...props} />
  );
}
