import { clampDaysLeft } from "@/domain/foods";
import type { Location } from "@/domain/model";
import { parseScanOutput } from "@/domain/schemas/wireScanOutput";
import type { SeenItem } from "@/domain/wire";

import { requestJson } from "./requestJson";
import { buildScanPrompt, type ScanInput } from "./scanPrompt";
import type { AiSettings } from "./settings";

/** Shorter than the app's deadline, so that the app is still waiting when a scan is charged. */
export const SCAN_TIMEOUT_MS = 16_000;

function applySafetyLimit(item: SeenItem, location: Location): SeenItem {
  const daysLeft = clampDaysLeft(item, location);
  return daysLeft < item.daysLeft ? { ...item, daysLeft, isShortened: true } : item;
}

/** Resolves with the food in the photo. Rejects if the service fails or its answer is malformed. */
export async function recognizeItems(
  settings: AiSettings,
  input: ScanInput,
  signal: AbortSignal,
): Promise<SeenItem[]> {
  const output = await requestJson(settings, buildScanPrompt(input), signal);
  return parseScanOutput(output).map((item) => applySafetyLimit(item, input.location));
}
