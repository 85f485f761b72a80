import { Notice } from "@/components/ui/Notice";

export function LabelWarning() {
  return (
    <Notice
      tone="warning"
      title="Always check the labels"
      message="Crispling goes by the names of your foods. It can't see every ingredient or trace, so it can't promise that a dish is safe for you."
    />
  );
}
