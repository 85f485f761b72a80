import type { ReactNode } from "react";

import { Screen } from "@/components/shell/Screen";
import { StackHeader } from "@/components/shell/StackHeader";

interface PaywallFrameProps {
  /** Shown in the footer above `action`, so that it is visible at any scroll position. */
  notice?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ notice, action, children }: PaywallFrameProps) {
  const footer = (notice || action) && (
    <>
      {notice}
      {action}
    </>
  );
  return (
    <Screen header={<StackHeader title="Crispling Pro" isModal />} footer={footer}>
      {children}
    </Screen>
  );
}
