/** Production entry point. docs/deployment.md describes the optional dependencies. */
import { defineInt } from "firebase-functions/params";

import { createFunctions } from "./createFunctions";

const scanMinInstances = defineInt("SCAN_MIN_INSTANCES", {
  default: 0,
  description: "Instances of analyzePhoto to keep warm. Idle instances are billed.",
});

export const { analyzePhoto, generateRescue, generatePlan, syncEntitlement, deleteMyData } =
  createFunctions({ getCurrentTime: () => new Date() }, { scanMinInstances });
