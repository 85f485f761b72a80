import type { GenerationFailure } from "./useRescueGenerator";

export const RETRY_MESSAGES: Record<Exclude<GenerationFailure, "no-rescue">, string> = {
  offline: "You're offline; connect and try again.",
  unreachable: "Crispling didn't answer. Check your connection and try again.",
  "not-saved": "The rescue couldn't be saved on this phone. Free some space and try again.",
};
