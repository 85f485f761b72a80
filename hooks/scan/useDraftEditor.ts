import { useToast } from "@/context/ToastContext";
import type { ItemFields, ScanDraftRow } from "@/domain/model";
import { patchItem } from "@/domain/pantry";
import {
  removeDraftRow,
  restoreDraftRow,
  setRowAdditional,
  writeDraftRow,
} from "@/domain/scanDraft";

import { useKitchenUpdate } from "../useKitchenUpdate";

/** The edits of the Scan Result screen. Each is stored at once, so it survives a restart. */
export function useDraftEditor(scanId: string) {
  const updateKitchen = useKitchenUpdate();
  const showToast = useToast();

  return {
    async writeRow(rowId: string, fields: ItemFields): Promise<boolean> {
      return (await updateKitchen((kitchen) => writeDraftRow(kitchen, rowId, fields))) !== null;
    },

    async writePantryItem(itemId: string, fields: ItemFields): Promise<boolean> {
      return (await updateKitchen((kitchen) => patchItem(kitchen, itemId, fields))) !== null;
    },

    async removeRow(row: ScanDraftRow) {
      if (!(await updateKitchen((kitchen) => removeDraftRow(kitchen, row.id)))) return;
      showToast({
        message: `${row.name} deleted from this scan`,
        action: {
          label: "Undo",
          onPress: () => updateKitchen((kitchen) => restoreDraftRow(kitchen, scanId, row)),
        },
      });
    },

    async toggleAdditional(row: ScanDraftRow) {
      await updateKitchen((kitchen) => setRowAdditional(kitchen, row.id, !row.isAdditional));
    },
  };
}
