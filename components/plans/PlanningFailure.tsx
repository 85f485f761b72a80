import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import type { PlanFailure } from "@/hooks/plans/usePlanner";
import { RETRY_MESSAGES } from "@/hooks/rescue/failureMessages";

import { layout } from "./layout";

interface PlanningFailureProps {
  cause: PlanFailure["cause"];
  hasPlan: boolean;
  onRetry(): void;
  onDismiss(): void;
}

export function PlanningFailure({ cause, hasPlan, onRetry, onDismiss }: PlanningFailureProps) {
  return (
    <>
      <Notice
        tone="error"
        title={hasPlan ? "Your plan hasn't changed" : "Couldn't make your plan"}
        message={RETRY_MESSAGES[cause]}
      />
      <Row isWrapping>
        <Button label="Not now" variant="text" onPress={onDismiss} style={layout.grow} />
        <Button label="Try again" icon="refresh" onPress={onRetry} style={layout.grow} />
      </Row>
    </>
  );
}
