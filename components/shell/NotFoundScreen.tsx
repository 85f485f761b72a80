import { CurrentPip } from "@/components/mascot/CurrentPip";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { returnToScreen } from "@/hooks/navigation";
import { sizes } from "@/styles/metrics";

import { Screen } from "./Screen";
import { StackHeader } from "./StackHeader";

export function NotFoundScreen() {
  return (
    <Screen header={<StackHeader title="Crispling" />}>
      <EmptyState
        illustration={<CurrentPip mood="curious" size={sizes.illustration} />}
        title="Nothing on this shelf"
        message="That link doesn't lead anywhere in Crispling."
      >
        <Button label="Go to Home" onPress={() => returnToScreen("/")} />
      </EmptyState>
    </Screen>
  );
}
