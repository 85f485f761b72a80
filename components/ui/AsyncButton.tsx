import { useAsyncAction } from "@/hooks/useAsyncAction";

import { Button } from "./Button";

/** Holds its own pending state, so that a press does not render a large parent. */
export function AsyncButton({ label, onPress }: { label: string; onPress(): Promise<unknown> }) {
  const [runAction, isPending] = useAsyncAction(onPress);
  return <Button label={label} isLoading={isPending} onPress={runAction} />;
}
