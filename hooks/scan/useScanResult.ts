import { useMemo, useState } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { useToast } from "@/context/ToastContext";
import type { Scan } from "@/domain/model";
import { closeDraft, getDraftSections, saveDraft, type DraftSections } from "@/domain/scanDraft";
import { formatCount } from "@/domain/text";

import { returnHome } from "../navigation";
import { useAsyncAction } from "../useAsyncAction";
import { useKitchenUpdate, type KitchenUpdate } from "../useKitchenUpdate";

export interface ScanResult extends DraftSections {
  scan: Scan;
}

/** The stored draft in sections, or null without one, and the two ways to close it. */
export function useScanResult() {
  const draft = useKitchen((kitchen) => kitchen.scanDraft);
  const items = useKitchen((kitchen) => kitchen.items);
  const updateKitchen = useKitchenUpdate();
  const showToast = useToast();
  const result = useMemo(
    () => draft && { scan: draft.scan, ...getDraftSections(draft, items) },
    [draft, items],
  );
  // Keeps the list on screen during the transition to Home, when the draft no longer exists.
  const [closingResult, setClosingResult] = useState<ScanResult | null>(null);

  const [closeResult] = useAsyncAction(
    async (transform: Parameters<KitchenUpdate>[0], message: string) => {
      if (!result) return;
      setClosingResult(result);
      if (!(await updateKitchen(transform))) return setClosingResult(null);
      returnHome();
      showToast({ message });
    },
  );

  return {
    result: closingResult ?? result,
    isClosing: closingResult !== null,
    saveResult: () =>
      closeResult(
        (kitchen, { now }) => saveDraft(kitchen, now),
        formatSavedMessage(result?.newEntries.length ?? 0),
      ),
    discardResult: () => closeResult(closeDraft, "Scan discarded"),
  };
}

function formatSavedMessage(addedCount: number): string {
  if (addedCount === 0) return "Nothing new to add. Your pantry is up to date.";
  return `${formatCount(addedCount, "item")} saved to your pantry`;
}
