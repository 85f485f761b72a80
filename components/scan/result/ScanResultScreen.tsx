import { router } from "expo-router";
import { useState } from "react";

import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Screen } from "@/components/shell/Screen";
import { StackHeader } from "@/components/shell/StackHeader";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { IconButton } from "@/components/ui/IconButton";
import { useScanResult } from "@/hooks/scan/useScanResult";
import { useScanGate } from "@/hooks/useScanGate";

import { ResultList } from "./ResultList";

const TITLE = "Scan result";

export function ScanResultScreen() {
  const { result, isClosing, saveResult, discardResult } = useScanResult();
  const { scansLeft } = useScanGate();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  if (!result) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <PipEmptyState
          mood="curious"
          title="No scan to check"
          message="Take a photo and your food will be listed here."
        >
          <Button label="Start a scan" icon="camera" onPress={() => router.replace("/scan")} />
        </PipEmptyState>
      </Screen>
    );
  }

  function confirmDiscard() {
    setIsDiscardDialogOpen(false);
    void discardResult();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={TITLE}
          action={
            <IconButton
              icon="trash-outline"
              label="Discard scan"
              color="heading"
              onPress={() => setIsDiscardDialogOpen(true)}
            />
          }
        />
      }
      footer={
        <Button
          label="Save to pantry"
          icon="checkmark"
          isLoading={isClosing}
          onPress={saveResult}
        />
      }
    >
      <ResultList result={result} />
      {isDiscardDialogOpen && (
        <Dialog
          title="Discard this scan?"
          message={
            scansLeft === 0
              ? "Nothing will be added to your pantry, and your next free scan is tomorrow."
              : "Nothing will be added to your pantry."
          }
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={confirmDiscard}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
