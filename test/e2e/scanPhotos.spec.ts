import sharp from "sharp";

import { collectScanRequests, submitPhoto } from "./scanSupport";
import { expect, openApp, test } from "./support";

const EXIF_ROTATE_90_CLOCKWISE = 6;

/** Returns an image whose top half is white and whose bottom half is black. */
function createTwoToneImage(width, height) {
  const create = { width, height: height / 2, channels: 3, background: "white" };
  return sharp({ create }).extend({ bottom: height / 2, background: "black" });
}

/** Scans `image` and returns the image that the server receives. */
async function getUploadedImage(page, image, mimeType) {
  const requests = collectScanRequests(page);
  await submitPhoto(page, await image.toBuffer(), mimeType);
  await expect.poll(() => requests).toHaveLength(1);
  return sharp(Buffer.from(requests[0].image, "base64"));
}

test.beforeEach(({ page }) => openApp(page, { url: "/scan" }));

test("a large sideways photo arrives upright at 1024 px, without EXIF", async ({ page }) => {
  const photo = createTwoToneImage(2000, 1500)
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg();

  const image = await getUploadedImage(page, photo);

  const { width, height, exif } = await image.metadata();
  expect({ width, height, exif }).toEqual({ width: 768, height: 1024, exif: undefined });
  const pixels = await image.threshold().greyscale().raw().toBuffer();
  expect({ topLeft: pixels[0], topRight: pixels[width - 1] }).toEqual({
    topLeft: 0,
    topRight: 255,
  });
});

test("a small PNG arrives as a JPEG of the same size", async ({ page }) => {
  const image = await getUploadedImage(page, createTwoToneImage(400, 300).png(), "image/png");

  expect(await image.metadata()).toMatchObject({ format: "jpeg", width: 400, height: 300 });
});

for (const [mimeType, message] of [
  ["image/heic", "This device can't open that HEIC photo"],
  ["image/jpeg", "That file isn't a picture we can open"],
  ["text/plain", "That file isn't a picture we can open"],
]) {
  test(`an undecodable ${mimeType} file gets a message that names the cause`, async ({ page }) => {
    await submitPhoto(page, Buffer.from("not image data"), mimeType);

    await expect(page.getByText(message)).toBeVisible();
  });
}
