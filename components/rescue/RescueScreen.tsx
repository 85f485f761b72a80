import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { MissingContentScreen } from "@/components/shell/MissingContentScreen";
import { useKitchenStore } from "@/context/KitchenContext";
import { RESCUE_TYPES } from "@/domain/model";
import { findOpenRescue } from "@/domain/rescues";

import { CookingView } from "./CookingView";
import { ItemRescueView } from "./ItemRescueView";

/** Shows the stored rescue `rescueId`, or else obtains a rescue for `itemId`. */
export function RescueScreen() {
  const params = useLocalSearchParams<{ rescueId?: string; itemId?: string; type?: string }>();
  const { rescueId, itemId = "" } = params;
  const type = RESCUE_TYPES.find((candidate) => candidate === params.type);

  if (rescueId) return <StoredRescueView key={rescueId} rescueId={rescueId} />;
  return <ItemRescueView key={`${itemId}:${type}`} itemId={itemId} type={type} />;
}

function StoredRescueView({ rescueId }: { rescueId: string }) {
  const store = useKitchenStore();
  // Read once: completion removes the rescue from the store while this screen is still visible.
  const [rescue] = useState(() => findOpenRescue(store.getState().kitchen, rescueId));

  if (rescue) return <CookingView initialRescue={rescue} />;
  return (
    <MissingContentScreen
      headerTitle="Rescue"
      title="This rescue is no longer open"
      message="If you cooked it, you'll find it in History."
    />
  );
}
