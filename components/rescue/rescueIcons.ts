import type { IconName } from "@/components/ui/Icon";
import type { RescueType } from "@/domain/model";

export const RESCUE_ICONS: Record<RescueType, IconName> = {
  recipe: "restaurant",
  freeze: "snow",
  combo: "flash",
};
