import { existsSync } from "node:fs";
import path from "node:path";

import { getOrigin } from "../endpoints";
import { LaunchError } from "./lifecycle";
import { ROOT_DIRECTORY } from "./paths";

const REQUIRED_SETTINGS = ["AI_BASE_URL", "AI_MODEL", "AI_API_KEY"];

export const AI_SETUP_HINT = `set ${REQUIRED_SETTINGS.join(", ")} in the shell or in .env.local`;

/** Loads .env.local into `process.env`. Variables from the shell take precedence. */
export function loadLocalSettings(): void {
  const settingsPath = path.join(ROOT_DIRECTORY, ".env.local");
  if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);
}

/** Returns the host name of the configured AI service, or null if none is configured. */
export function getConfiguredAiHost(): string | null {
  const missingNames = REQUIRED_SETTINGS.filter((name) => !process.env[name]?.trim());
  if (missingNames.length === REQUIRED_SETTINGS.length) return null;
  if (missingNames.length > 0) {
    console.warn(
      `The AI settings are incomplete and are ignored. Missing: ${missingNames.join(", ")}`,
    );
    return null;
  }
  const baseUrl = process.env.AI_BASE_URL?.trim() ?? "";
  if (!/^https?:\/\//.test(baseUrl) || !URL.canParse(baseUrl)) {
    throw new LaunchError("AI_BASE_URL must be a URL that starts with https:// or http://.");
  }
  return new URL(baseUrl).hostname;
}

/** Tells the dev app, through `process.env`, that the service on `host` analyses the photos. */
export function selectConfiguredAi(host: string): void {
  process.env.EXPO_PUBLIC_AI_STAND_IN = "0";
  process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ||= host;
}

/** Replaces every AI setting in `process.env` with those of the stand-in. */
export function selectStandInAi(): void {
  for (const name of Object.keys(process.env)) {
    if (name.startsWith("AI_")) delete process.env[name];
  }
  Object.assign(process.env, {
    AI_BASE_URL: `${getOrigin("standIns")}/v1`,
    AI_MODEL: "stand-in",
    AI_API_KEY: "stand-in",
    EXPO_PUBLIC_AI_STAND_IN: "1",
    EXPO_PUBLIC_AI_PROVIDER_NAME: "Stand-in AI",
  });
}
