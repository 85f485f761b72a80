import * as logger from "firebase-functions/logger";

import { parseGenerateRescueRequest } from "@/domain/schemas/wireRequests";
import { withTimeout } from "@/domain/timeout";
import type { GenerateRescueResponse } from "@/domain/wire";

import { requestJson, type AiPrompt } from "../ai/requestJson";
import { readAiSettings } from "../ai/settings";
import type { CallContext } from "../dependencies";
import { createFailure, parseRequest, toLogFields } from "../errors";
import { createRescue, type AskAi } from "../rescue/createRescue";
import { admitAiRecipe } from "../usage/usage";

const RECIPE_TIMEOUT_MS = 6000;

async function requestRecipe(context: CallContext, prompt: AiPrompt): Promise<unknown> {
  const signal = AbortSignal.timeout(RECIPE_TIMEOUT_MS);
  const settings = readAiSettings();
  await admitAiRecipe(context, settings.AI_DAILY_CALL_LIMIT);
  return requestJson(settings, prompt, signal);
}

/** The cookbook answers after any rejection. The timeout also covers a slow Firestore. */
function createAskAi(context: CallContext): AskAi {
  return async (prompt) => {
    try {
      return await withTimeout(requestRecipe(context, prompt), RECIPE_TIMEOUT_MS, () =>
        createFailure("busy", `Recipe timed out: timeoutMs=${RECIPE_TIMEOUT_MS}`),
      );
    } catch (error) {
      logger.info("No AI recipe; the cookbook answers", toLogFields(error));
      throw error;
    }
  };
}

export async function handleCall(
  context: CallContext,
  data: unknown,
): Promise<GenerateRescueResponse> {
  const request = parseRequest(parseGenerateRescueRequest, data);
  const rescue = await createRescue(request, request.useAi ? createAskAi(context) : null);
  if (!rescue) throw createFailure("no-rescue", `No rescue suits the items: type=${request.type}`);
  return rescue;
}
