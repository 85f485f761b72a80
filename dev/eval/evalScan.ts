/** `npm run eval:scan -- DIRECTORY`: scores the configured AI service on labelled photos. */
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";
import { array, object, string, type InferType } from "yup";

import { toLocalDate } from "@/domain/dates";
import { MAX_PHOTO_SIDE_PX } from "@/domain/limits";
import { CATEGORIES, LOCATIONS } from "@/domain/model";
import { recognizeItems, SCAN_TIMEOUT_MS } from "@/functions/src/ai/recognizeItems";
import { readAiSettings, type AiSettings } from "@/functions/src/ai/settings";

import { getMedian } from "../bench/timing";
import { AI_SETUP_HINT, getConfiguredAiHost, loadLocalSettings } from "../launcher/aiEnvironment";
import { LaunchError, runLauncher } from "../launcher/lifecycle";
import { scoreScan, type ScanScore } from "./scoreScan";

const LABELS_FILE_NAME = "readings.json";
const JPEG_QUALITY = 70;

const labelsSchema = array(
  object({
    name: string().required(),
    category: string().oneOf(CATEGORIES).default("other"),
    sameAs: string().nullable(),
  }),
);

const photoSchema = object({
  file: string().required(),
  location: string().required().oneOf(LOCATIONS),
  first: labelsSchema.required(),
  second: labelsSchema.default([]),
});

type LabelledPhoto = InferType<typeof photoSchema>;

interface PhotoResult extends ScanScore {
  file: string;
  latencyMs: number;
  hasFailed: boolean;
}

async function readLabelledPhotos(directory: string): Promise<LabelledPhoto[]> {
  const labelsPath = path.join(directory, LABELS_FILE_NAME);
  try {
    const json: unknown = JSON.parse(await readFile(labelsPath, "utf8"));
    const photos = array(photoSchema).required().min(1).validateSync(json);
    const missingPhoto = photos.find(({ file }) => !existsSync(path.join(directory, file)));
    if (missingPhoto) throw new Error(`${missingPhoto.file} does not exist`);
    return photos;
  } catch (error) {
    throw new LaunchError(`Cannot use ${labelsPath}: ${String(error)}`);
  }
}

/** Returns the photo as the app sends it: upright, resized, without metadata, as base64 JPEG. */
async function encodePhoto(photoPath: string): Promise<string> {
  const jpeg = await sharp(photoPath)
    .autoOrient()
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return jpeg.toString("base64");
}

async function evaluatePhoto(
  settings: AiSettings,
  directory: string,
  { file, location, first, second }: LabelledPhoto,
): Promise<PhotoResult> {
  const image = await encodePhoto(path.join(directory, file));
  const input = { image, location, today: toLocalDate(new Date()), currency: "USD" };
  const startTime = performance.now();
  const items = await recognizeItems(settings, input, AbortSignal.timeout(SCAN_TIMEOUT_MS)).catch(
    (error: unknown) => {
      console.error(`${file}: ${String(error)}`);
      return null;
    },
  );
  const latencyMs = Math.round(performance.now() - startTime);
  const acceptable = second.filter(({ sameAs }) => !first.some(({ name }) => name === sameAs));
  return { file, ...scoreScan(items ?? [], first, acceptable), latencyMs, hasFailed: !items };
}

function printSummary(results: PhotoResult[]): void {
  const sumField = (field: keyof ScanScore) => results.reduce((sum, row) => sum + row[field], 0);
  const formatRatio = (count: number, total: number) =>
    total === 0 ? "n/a" : `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;
  const latencies = results.map((row) => row.latencyMs);

  console.table(results);
  console.log(`Precision  ${formatRatio(sumField("correctCount"), sumField("seenCount"))}
Recall     ${formatRatio(sumField("recalledCount"), sumField("labelCount"))}
Failed     ${formatRatio(results.filter((row) => row.hasFailed).length, results.length)}
Latency    median ${getMedian(latencies)} ms, maximum ${Math.max(...latencies)} ms`);
}

runLauncher(async () => {
  const [directory] = process.argv.slice(2);
  if (!directory) throw new LaunchError("Usage: npm run eval:scan -- DIRECTORY");
  loadLocalSettings();
  const host = getConfiguredAiHost();
  if (!host) throw new LaunchError(`There is no AI service to evaluate: ${AI_SETUP_HINT}.`);
  const settings = readAiSettings();

  const photos = await readLabelledPhotos(directory);
  console.log(`Sending ${photos.length} photos to ${settings.AI_MODEL} at ${host}...`);
  const results = [];
  for (const photo of photos) results.push(await evaluatePhoto(settings, directory, photo));
  printSummary(results);
  if (results.every((result) => result.hasFailed)) throw new LaunchError("Every scan failed.");
});
