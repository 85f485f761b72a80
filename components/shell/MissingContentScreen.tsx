import { Button } from "@/components/ui/Button";
import { returnHome } from "@/hooks/navigation";

import { PipEmptyState } from "./PipEmptyState";
import { Screen } from "./Screen";
import { StackHeader } from "./StackHeader";

interface MissingContentScreenProps {
  headerTitle: string;
  title: string;
  message: string;
}

/** The destination of a link to something that does not exist. */
export function MissingContentScreen({ headerTitle, title, message }: MissingContentScreenProps) {
  return (
    <Screen header={<StackHeader title={headerTitle} />}>
      <PipEmptyState mood="curious" title={title} message={message}>
        <Button label="Go to Home" onPress={returnHome} />
      </PipEmptyState>
    </Screen>
  );
}
