import * as logger from "firebase-functions/logger";
import { number, object, string, ValidationError, type InferType } from "yup";

import { createFailure } from "../errors";

const settingsSchema = object({
  AI_BASE_URL: string()
    .required()
    .matches(/^https?:\/\/[^/]/),
  AI_MODEL: string().required(),
  AI_API_KEY: string().required(),
  AI_TOKEN_LIMIT_FIELD: string()
    .oneOf(["max_completion_tokens", "max_tokens"])
    .default("max_completion_tokens"),
  AI_TOKEN_LIMIT: number().integer().positive().default(4000),
  AI_REASONING_EFFORT: string(),
  AI_TEMPERATURE: number().min(0),
  AI_DAILY_CALL_LIMIT: number().integer().min(0).default(20_000),
});

export type AiSettings = InferType<typeof settingsSchema>;

/**
 * Reads the AI settings from the environment, where a blank value counts as unset. If any is
 * missing or invalid, logs their names and throws. Secrets are readable only in a handler.
 */
export function readAiSettings(): AiSettings {
  const names = Object.keys(settingsSchema.fields);
  const entries = names.map((name) => [name, process.env[name]?.trim() || undefined]);
  try {
    return settingsSchema.validateSync(Object.fromEntries(entries), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const invalidNames = error.inner.map(({ path }) => path).join(", ");
    const message = `AI settings are missing or invalid: ${invalidNames}`;
    logger.error(message);
    throw createFailure("unreadable", message);
  }
}
