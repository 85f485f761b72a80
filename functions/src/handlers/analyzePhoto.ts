import * as logger from "firebase-functions/logger";

import { countDaysBetween } from "@/domain/dates";
import { parseAnalyzePhotoRequest } from "@/domain/schemas/wireRequests";
import type { AnalyzePhotoResponse } from "@/domain/wire";

import { recognizeItems, SCAN_TIMEOUT_MS } from "../ai/recognizeItems";
import { readAiSettings } from "../ai/settings";
import type { CallContext } from "../dependencies";
import { isSubscriber } from "../entitlements/entitlements";
import { createFailure, parseRequest, toLogFields } from "../errors";
import { admitScan, chargeScan } from "../usage/usage";
import { getScansLeft } from "../usage/usageRules";
import { toUtcDate } from "../usage/utcDate";

export async function handleCall(
  context: CallContext,
  data: unknown,
): Promise<AnalyzePhotoResponse> {
  const signal = AbortSignal.timeout(SCAN_TIMEOUT_MS);
  const request = parseRequest(parseAnalyzePhotoRequest, data);
  const serverDate = toUtcDate(context.now);
  if (Math.abs(countDaysBetween(serverDate, request.today)) > 1) {
    throw createFailure("invalid", `today=${request.today} is over a day from ${serverDate}`);
  }
  const settings = readAiSettings();

  const scan = { request, isPro: await isSubscriber(context) };
  const admittedUsage = await admitScan(context, settings.AI_DAILY_CALL_LIMIT, scan);
  const items = await recognizeItems(settings, request, signal).catch((error: unknown) => {
    logger.warn("AI scan failed", toLogFields(error));
    throw createFailure("unreadable", "The AI service returned no usable answer.");
  });
  const usage = items.length > 0 ? await chargeScan(context, scan) : admittedUsage;
  return { items, scansLeft: scan.isPro ? null : getScansLeft(usage) };
}
