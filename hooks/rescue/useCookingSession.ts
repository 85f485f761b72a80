import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { useToast } from "@/context/ToastContext";
import type { Rescue } from "@/domain/model";
import { completeRescue, type AmountUsed } from "@/domain/rescueCompletion";
import { findOpenRescue, getIngredientState } from "@/domain/rescues";

import { returnHome } from "../navigation";
import { useAsyncAction } from "../useAsyncAction";
import { useToday } from "../useClock";
import { useKitchenUpdate } from "../useKitchenUpdate";
import { RETRY_MESSAGES } from "./failureMessages";
import { useRescueGenerator } from "./useRescueGenerator";

const NO_MORE_IDEAS_MESSAGE = "That's every idea for what you have right now.";
const NOTHING_USED_MESSAGE = "Every ingredient is set to None. Mark what you used.";

/** State and actions of the Rescue screen, from the first idea to "I did it". */
export function useCookingSession(initialRescue: Rescue) {
  const updateKitchen = useKitchenUpdate();
  const generateRescue = useRescueGenerator();
  const showToast = useToast();
  const [rescue, setRescue] = useState(initialRescue);
  const [seenTitles, setSeenTitles] = useState([initialRescue.title]);
  const [amountsUsed, setAmountsUsed] = useState<Record<string, AmountUsed>>({});

  const today = useToday();
  // Null once the rescue is done, so that its own items raise no warning while the screen closes.
  const liveKitchen = useKitchen((kitchen) =>
    findOpenRescue(kitchen, rescue.id) ? kitchen : null,
  );

  const [replaceIdea, isReplacing] = useAsyncAction(async () => {
    const result = await generateRescue({
      rescueId: rescue.id,
      itemIds: rescue.requestedIds,
      types: [rescue.type],
      avoidTitles: seenTitles,
    });
    if (result.rescue) {
      setRescue(result.rescue);
      setSeenTitles([...seenTitles, result.rescue.title]);
      setAmountsUsed({});
    } else if (result.failure === "no-rescue") {
      // The next request starts again from the first idea.
      setSeenTitles([rescue.title]);
      showToast({ message: NO_MORE_IDEAS_MESSAGE });
    } else {
      showToast({ tone: "error", message: RETRY_MESSAGES[result.failure] });
    }
  });

  const [finishRescue, isFinishing] = useAsyncAction(async () => {
    if (rescue.ingredients.every(({ id }) => amountsUsed[id] === "none")) {
      showToast({ message: NOTHING_USED_MESSAGE });
      return;
    }
    const completion = { rescueId: rescue.id, amountsUsed, createId: randomUUID };
    const change = await updateKitchen((kitchen, moment) =>
      completeRescue(kitchen, completion, moment),
    );
    if (!change || change.after === change.before) return;
    const points = change.after.mascot.feedPoints - change.before.mascot.feedPoints;
    if (points > 0) {
      router.replace({ pathname: "/celebration", params: { rescueId: rescue.id, points } });
    } else {
      showToast({ message: "That food was already rescued." });
      returnHome();
    }
  });

  return {
    rescue,
    getItemState: (itemId: string) =>
      liveKitchen ? getIngredientState(liveKitchen, itemId, today) : "active",
    amountsUsed,
    setAmountUsed: (itemId: string, amount: AmountUsed) =>
      setAmountsUsed((amounts) => ({ ...amounts, [itemId]: amount })),
    canReplaceIdea: rescue.type !== "freeze" && rescue.requestedIds.length > 0,
    replaceIdea,
    isReplacing,
    finishRescue,
    isFinishing,
  };
}
