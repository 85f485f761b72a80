import { advanceTime, renderApp } from "./renderApp";
import { buildSeenItem } from "./scanBuilders";

export const PICKED_PHOTO = { uri: "file:///cache/ImagePicker/1.heic", width: 4000, height: 3000 };
export const THUMBNAIL_BYTES = Uint8Array.of(1, 2, 3);
export const SCAN_RESPONSE = { items: [buildSeenItem("Spinach")], scansLeft: 0 };

const ENCODED_PHOTO = { uri: "data:image/jpeg;base64,/9j/", base64: "/9j/", width: 4, height: 3 };

/** Renders the Scan screen with a working camera and a backend that finds spinach. */
export function renderScan({ url = "/scan", kitchen, photos, analyzePhoto, ...services } = {}) {
  return renderApp({
    url,
    kitchen,
    services: {
      photos: {
        pickPhoto: jest.fn().mockResolvedValue(PICKED_PHOTO),
        getPendingPhoto: jest.fn().mockResolvedValue(null),
        encodePhoto: jest.fn().mockResolvedValue(ENCODED_PHOTO),
        createThumbnail: jest.fn().mockResolvedValue(THUMBNAIL_BYTES),
        ...photos,
      },
      backend: { analyzePhoto: analyzePhoto ?? jest.fn().mockResolvedValue(SCAN_RESPONSE) },
      ...services,
    },
  });
}

/** Returns a mock function whose calls stay pending until `resolveCall(value)`. */
export function createPendingCall() {
  let resolvePromise;
  const promise = new Promise((resolve) => (resolvePromise = resolve));
  async function resolveCall(value) {
    resolvePromise(value);
    await advanceTime(0);
  }
  return [jest.fn(() => promise), resolveCall];
}
