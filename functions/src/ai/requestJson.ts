/** The one adapter to the AI service, over the Chat Completions protocol. */
import OpenAI from "openai";

import { createFailure } from "../errors";
import type { AiSettings } from "./settings";

/** Some services ignore `response_format` and wrap the JSON in a Markdown code fence. */
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/gi;

const INCOMPLETE_FINISH_REASONS = ["length", "content_filter"];

export interface AiPrompt {
  system: string;
  user: string;
  schemaName: string;
  /** JSON Schema of the answer, within the subset that strict mode accepts. */
  schema: Record<string, unknown>;
  /** Base64 JPEG. */
  image?: string;
}

function toUserContent({ user, image }: AiPrompt): string | OpenAI.ChatCompletionContentPart[] {
  if (image === undefined) return user;
  return [
    { type: "text", text: user },
    { type: "image_url", image_url: { url: `data:image/jpeg;base64,${image}` } },
  ];
}

function parseCompletion(completion: OpenAI.ChatCompletion): unknown {
  const choice = completion.choices[0];
  if (choice?.message.refusal) throw createFailure("unreadable", "The model refused the request.");
  if (!choice?.message.content || INCOMPLETE_FINISH_REASONS.includes(choice.finish_reason)) {
    throw createFailure("unreadable", "The completion is empty, truncated or filtered.");
  }
  return JSON.parse(choice.message.content.trim().replace(CODE_FENCE_PATTERN, ""));
}

/**
 * Sends `prompt` once and resolves with the parsed but unvalidated answer. Rejects on any HTTP
 * error, refusal, truncation or invalid JSON, and when `signal` aborts.
 */
export async function requestJson(
  settings: AiSettings,
  prompt: AiPrompt,
  signal: AbortSignal,
): Promise<unknown> {
  const client = new OpenAI({
    baseURL: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
    // These three would otherwise come from OPENAI_* variables. Debug logs include the photo.
    organization: null,
    project: null,
    logLevel: "off",
    // The client sleeps through Retry-After even when aborted.
    maxRetries: 0,
  });
  const completion = await client.chat.completions.create(
    {
      model: settings.AI_MODEL,
      messages: [
        { role: "system", content: prompt.system },
        { role: "user", content: toUserContent(prompt) },
      ],
      response_format: {
        type: "json_schema",
        json_schema: { name: prompt.schemaName, schema: prompt.schema, strict: true },
      },
      [settings.AI_TOKEN_LIMIT_FIELD]: settings.AI_TOKEN_LIMIT,
      // The accepted values vary by service, so the setting is passed through unchecked.
      reasoning_effort: settings.AI_REASONING_EFFORT as OpenAI.ReasoningEffort | undefined,
      temperature: settings.AI_TEMPERATURE,
    },
    // Unlike the client's `timeout`, a signal also covers reading the response body.
    { signal },
  );
  return parseCompletion(completion);
}
