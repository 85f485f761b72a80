import { STAGE_NAMES, STAGE_THRESHOLDS, STAGES } from "@/domain/mascot";
import { getStageStatus } from "@/domain/mascotGrowth";
import type { Stage } from "@/domain/model";
import { useIsCompact } from "@/hooks/useIsCompact";

import { PipTile } from "./PipTile";
import { TileStrip } from "./TileStrip";

const PIP_SIZE = 60;
const COMPACT_PIP_SIZE = 48;

const STATUS_DISPLAYS = {
  reached: { label: "reached", badge: "check" },
  current: { label: "current", badge: "check" },
  ahead: { label: "not reached yet", badge: undefined },
  locked: { label: "locked", badge: "lock" },
} as const;

interface StagePickerProps {
  points: number;
  isPro: boolean;
  selectedStage: Stage;
  onSelect(stage: Stage): void;
}

export function StagePicker({ points, isPro, selectedStage, onSelect }: StagePickerProps) {
  const size = useIsCompact() ? COMPACT_PIP_SIZE : PIP_SIZE;
  return (
    <TileStrip label="Stages">
      {STAGES.map((stage) => {
        const { label, badge } = STATUS_DISPLAYS[getStageStatus(stage, points, isPro)];
        return (
          <PipTile
            key={stage}
            aria-label={`Stage ${stage}, ${STAGE_NAMES[stage]}, ${STAGE_THRESHOLDS[stage]} points, ${label}`}
            pip={{ stage, mood: "happy", size }}
            title={STAGE_NAMES[stage]}
            caption={`${STAGE_THRESHOLDS[stage]} pts`}
            badge={badge}
            isSelected={stage === selectedStage}
            isDimmed={badge !== "check" && stage !== selectedStage}
            onPress={() => onSelect(stage)}
          />
        );
      })}
    </TileStrip>
  );
}
