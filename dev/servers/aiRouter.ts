/** A stand-in for the AI service. It speaks the Chat Completions protocol but cannot see. */
import { Router } from "express";
import type OpenAI from "openai";
import sharp from "sharp";

import { LOCATIONS } from "@/domain/model";

import { SAMPLE_SCAN_ITEMS } from "../samples/scanItems";
import { createCompletion } from "./completion";

/** Downscaling to this size averages out sensor noise and surface texture. */
const ANALYSIS_SIDE_PX = 64;

/** At that size, an evenly or gradually lit wall scores below 0.3 and a kitchen about 4 or more. */
const MIN_SHARPNESS = 0.5;

async function isFeatureless(dataUrl: string): Promise<boolean> {
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
  const thumbnail = await sharp(jpeg)
    .resize(ANALYSIS_SIDE_PX, ANALYSIS_SIDE_PX, { fit: "fill" })
    .png()
    .toBuffer();
  return (await sharp(thumbnail).stats()).sharpness < MIN_SHARPNESS;
}

async function answerRequest({ messages }: OpenAI.ChatCompletionCreateParams) {
  const content = messages.find((message) => message.role === "user")?.content;
  const parts = Array.isArray(content) ? content : [];
  const imageUrl = parts.find((part) => part.type === "image_url")?.image_url.url;
  if (!imageUrl) return createCompletion({ refusal: "The stand-in AI writes no recipes." });

  const text = parts.find((part) => part.type === "text")?.text ?? "";
  const location = LOCATIONS.find((candidate) => text.includes(candidate)) ?? "fridge";
  const items = (await isFeatureless(imageUrl)) ? [] : SAMPLE_SCAN_ITEMS[location];
  return createCompletion({ content: JSON.stringify({ items }) });
}

export function createAiRouter(): Router {
  return Router().post("/chat/completions", async (request, response) => {
    response.json(await answerRequest(request.body));
  });
}
