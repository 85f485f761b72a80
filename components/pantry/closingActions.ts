import type { IconName } from "@/components/ui/Icon";
import type { ClosingStatus } from "@/domain/pantry";
import type { Colors } from "@/styles/colors";

interface ClosingAction {
  label: string;
  description: string;
  icon: IconName;
  /** Background of the swipe action. */
  fill: keyof Colors;
}

export const CLOSING_ACTIONS: Record<ClosingStatus, ClosingAction> = {
  eaten: {
    label: "Eaten",
    description: "Finished without a rescue",
    icon: "checkmark-circle",
    fill: "pillGreen",
  },
  wasted: {
    label: "Thrown out",
    description: "Counts as waste this week",
    icon: "trash",
    fill: "pillOrange",
  },
  deleted: {
    label: "Delete",
    description: "Added by mistake",
    icon: "close-circle",
    fill: "drawer",
  },
};

export const CLOSING_STATUSES = Object.keys(CLOSING_ACTIONS) as ClosingStatus[];
