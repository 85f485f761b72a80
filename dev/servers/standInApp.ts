import cors from "cors";
import express, { json, type Express } from "express";

import { createAiRouter } from "./aiRouter";
import { createStoreRouter } from "./storeRouter";

export function createStandInApp(): Express {
  return express()
    .use(cors(), json({ limit: "4mb" }))
    .use("/v1", createAiRouter())
    .use("/store", createStoreRouter());
}
