import type OpenAI from "openai";

/** Builds the body of a Chat Completions response. */
export function createCompletion(
  message: { content?: string; refusal?: string },
  finishReason: OpenAI.ChatCompletion.Choice["finish_reason"] = "stop",
): OpenAI.ChatCompletion {
  return {
    id: "chatcmpl-stand-in",
    object: "chat.completion",
    created: 0,
    model: "stand-in",
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        logprobs: null,
        message: { role: "assistant", content: null, refusal: null, ...message },
      },
    ],
  };
}
