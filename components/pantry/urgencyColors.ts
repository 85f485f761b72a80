import type { Urgency } from "@/domain/freshness";
import type { Colors } from "@/styles/colors";

export const URGENCY_COLORS: Record<Urgency, { fill: keyof Colors; text: keyof Colors }> = {
  past: { fill: "danger", text: "onDanger" },
  red: { fill: "danger", text: "onDanger" },
  amber: { fill: "warning", text: "onWarning" },
  green: { fill: "success", text: "onSuccess" },
};
