import type { ComponentProps } from "react";

import { Icon } from "@/components/ui/Icon";
import { MenuRow } from "@/components/ui/MenuRow";
import { sizes } from "@/styles/metrics";

interface LinkRowProps extends Omit<ComponentProps<typeof MenuRow>, "accessory"> {
  /** The setting's current value. Unlike a description, it is part of the accessible name. */
  value?: string;
  /** The row leaves the app. */
  isExternal?: boolean;
}

export function LinkRow({ label, value, isExternal, ...props }: LinkRowProps) {
  return (
    <MenuRow
      role={isExternal ? "link" : "button"}
      aria-label={value === undefined ? label : `${label}: ${value}`}
      accessibilityHint={props.description}
      label={label}
      description={value}
      accessory={
        <Icon
          name={isExternal ? "open-outline" : "chevron-forward"}
          color="textSecondary"
          size={sizes.iconSmall}
        />
      }
      {...props}
    />
  );
}
