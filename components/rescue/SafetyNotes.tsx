import { Notice } from "@/components/ui/Notice";

export function SafetyNotes({ notes }: { notes: readonly string[] }) {
  if (notes.length === 0) return null;
  return <Notice tone="warning" icon="thermometer" title="To be safe" message={notes.join("\n")} />;
}
