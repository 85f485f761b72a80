import { createDetailedPhoto } from "@/dev/samples/photos";

import { expect, getButton } from "./support";

export const ANALYZE_PHOTO_URL = /\/analyzePhoto$/;

/** Returns a list that receives the data of each `analyzePhoto` request that `page` sends. */
export function collectScanRequests(page) {
  const requests = [];
  page.on("request", (request) => {
    if (ANALYZE_PHOTO_URL.test(request.url())) requests.push(request.postDataJSON().data);
  });
  return requests;
}

export async function pressScanButton(page) {
  await getButton(page, /^Scan, /).click();
}

/** In a browser, the camera is a file chooser. */
export async function submitPhoto(page, buffer, mimeType = "image/jpeg") {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Take photo").click();
  await (await chooser).setFiles({ name: "photo", mimeType, buffer });
}

/** Goes from Home to the list of the stand-in AI's 12 fridge items. */
export async function scanFridge(page) {
  await pressScanButton(page);
  await submitPhoto(page, await createDetailedPhoto());
  await expect(page.getByRole("heading", { name: "12 items found" })).toBeVisible();
}
