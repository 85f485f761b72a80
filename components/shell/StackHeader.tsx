import type { ReactNode } from "react";

import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { useGoBack } from "@/hooks/useGoBack";
import { sizes } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { HeaderBar } from "./HeaderBar";

interface StackHeaderProps {
  title: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function StackHeader({ title, isModal, action }: StackHeaderProps) {
  const goBack = useGoBack();
  return (
    <HeaderBar
      start={
        <IconButton
          icon={isModal ? "close" : "arrow-back"}
          label={isModal ? "Close" : "Back"}
          color="heading"
          iconSize={sizes.iconLarge}
          onPress={goBack}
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
