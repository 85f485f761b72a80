import { parseGeneratePlanRequest } from "@/domain/schemas/wireRequests";
import type { GeneratePlanResponse } from "@/domain/wire";

import type { CallContext } from "../dependencies";
import { isSubscriber } from "../entitlements/entitlements";
import { createFailure, parseRequest } from "../errors";
import { createPlan } from "../planner/createPlan";

export async function handleCall(
  context: CallContext,
  data: unknown,
): Promise<GeneratePlanResponse> {
  const request = parseRequest(parseGeneratePlanRequest, data);
  if (!(await isSubscriber(context))) {
    throw createFailure("not-subscribed", "generatePlan requires an active subscription.");
  }
  return createPlan(request);
}
