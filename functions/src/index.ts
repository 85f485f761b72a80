/** Production entry point. docs/deployment.md describes the optional dependencies. */
import { defineInt } from "firebase-functions/params";

import { createFunctions } from "./createFunctions";

const minInstances = defineInt("SCAN_MIN_INSTANCES", {
  default: 0,
  description: "Instances of analyzePhoto to keep warm. Idle instances are billed.",
});

export const { analyzePhoto, syncEntitlement, deleteMyData } = createFunctions(
  { getCurrentTime: () => new Date() },
  { minInstances },
);
