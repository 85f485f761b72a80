import sharp from "sharp";

const TILE_COUNT = 16;
const CHANNEL_COUNT = 3;

/** Returns a JPEG of coloured tiles, for which the stand-in AI reports its sample items. */
export function createDetailedPhoto(width = 1024, height = 768): Promise<Buffer> {
  const length = TILE_COUNT * TILE_COUNT * CHANNEL_COUNT;
  const pixels = Uint8Array.from({ length }, (_, index) => (index * index * 31) % 251);
  return sharp(pixels, { raw: { width: TILE_COUNT, height: TILE_COUNT, channels: CHANNEL_COUNT } })
    .resize(width, height, { kernel: "nearest", fit: "fill" })
    .jpeg()
    .toBuffer();
}

/** Returns a JPEG of one colour, in which the stand-in AI finds no food. */
export function createWallPhoto(width = 1024, height = 768): Promise<Buffer> {
  return sharp({ create: { width, height, channels: CHANNEL_COUNT, background: "#d9d4c7" } })
    .jpeg()
    .toBuffer();
}
