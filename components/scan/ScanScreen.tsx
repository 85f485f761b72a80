import { useState } from "react";

import { Screen } from "@/components/shell/Screen";
import { StackHeader } from "@/components/shell/StackHeader";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { LOCATION_LABELS } from "@/domain/labels";
import { LOCATIONS, type Location } from "@/domain/model";
import { useScanFlow } from "@/hooks/scan/useScanFlow";
import { useScanRedirect } from "@/hooks/scan/useScanRedirect";

import { FAILURE_MESSAGES } from "./failureMessages";
import { FailureNotice } from "./FailureNotice";
import { PhotoActions } from "./PhotoActions";
import { PipNote } from "./PipNote";
import { ScanProgress } from "./ScanProgress";
import { Viewfinder } from "./Viewfinder";

const TIPS: Record<Location, { title: string; text: string }> = {
  fridge: { title: "Open the door wide", text: "Step back until every shelf is in the photo." },
  pantry: { title: "Turn on the light", text: "Labels read best when they face you." },
  counter: { title: "Spread things out", text: "Take the photo from above, so nothing hides." },
};

const RECOVERY_TIP = { title: "Here's your photo", text: "Choose where you took it, then scan." };

export function ScanScreen() {
  const [location, setLocation] = useState<Location>("fridge");
  const { status, failure, photo, isReplacement, scanNewPhoto, scanCurrentPhoto, cancelScan } =
    useScanFlow(location);
  useScanRedirect(failure === "daily-limit");

  const isScanning = status === "scanning";
  const isRecovered = status === "idle" && photo !== null;
  const canScanPhoto = photo !== null && (!failure || FAILURE_MESSAGES[failure].canRetry);
  const scanLabel = isRecovered ? "Scan this photo" : "Try again";

  return (
    <Screen
      header={<StackHeader title="Scan" />}
      footer={
        isScanning ? (
          <Button label="Cancel" variant="secondary" onPress={cancelScan} />
        ) : (
          <PhotoActions
            scanLabel={canScanPhoto ? scanLabel : null}
            onScan={scanCurrentPhoto}
            onPick={scanNewPhoto}
          />
        )
      }
    >
      <Viewfinder location={location} photo={photo} isScanning={isScanning} />
      {isScanning ? (
        <ScanProgress location={location} isReplacement={isReplacement} />
      ) : (
        <>
          {failure ? (
            <FailureNotice failure={failure} />
          ) : (
            <PipNote mood="happy" {...(isRecovered ? RECOVERY_TIP : TIPS[location])} />
          )}
          <ChipGroup
            label="Location"
            values={LOCATIONS}
            labels={LOCATION_LABELS}
            selectedValue={location}
            isStretched
            onSelect={setLocation}
          />
        </>
      )}
    </Screen>
  );
}
