import type { IconName } from "@/components/ui/Icon";
import type { Outcome } from "@/domain/weekReport";
import type { Colors } from "@/styles/colors";

export const OUTCOME_STYLES: Record<Outcome, { icon: IconName; iconColor: keyof Colors }> = {
  rescued: { icon: "leaf", iconColor: "success" },
  wasted: { icon: "trash", iconColor: "danger" },
};
