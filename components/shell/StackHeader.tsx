import type { ReactNode } from "react";

import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { goBack } from "@/hooks/navigation";
import { sizes } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { HeaderBar } from "./HeaderBar";

interface StackHeaderProps {
  title: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** One `IconButton`. */
  action?: ReactNode;
  onBack?(): void;
}

export function StackHeader({ title, isModal, action, onBack = goBack }: StackHeaderProps) {
  return (
    <HeaderBar
      start={
        <IconButton
          icon={isModal ? "close" : "arrow-back"}
          label={isModal ? "Close" : "Back"}
          color="heading"
          iconSize={sizes.iconLarge}
          onPress={onBack}
        />
      }
      end={action}
    >
      <Heading variant="figure" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} isCentered>
        {title}
      </Heading>
    </HeaderBar>
  );
}
