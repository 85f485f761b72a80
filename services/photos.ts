import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

import { MAX_PHOTO_SIDE_PX } from "@/domain/limits";

const THUMBNAIL_SIDE_PX = 320;
const JPEG_QUALITY = 0.7;
const HEIC_MIME_TYPE = /^image\/hei[cf]/;

export type PhotoSource = "camera" | "gallery";

export type PhotoFailure =
  | "camera-denied"
  | "camera-missing"
  | "photo-unavailable"
  | "unsupported-heic"
  | "not-an-image"
  | "write-failed";

export class PhotoError extends Error {
  constructor(readonly reason: PhotoFailure) {
    super(`Photo operation failed: reason=${reason}`);
    this.name = "PhotoError";
  }
}

interface Size {
  width: number;
  height: number;
}

/** A file of any format in the photo cache. Its reported size can be zero or transposed. */
export type PickedPhoto = Pick<ImagePickerAsset, "uri" | "width" | "height" | "mimeType">;

/** An upright JPEG without EXIF. `uri` is a data URI, so it outlives a purge of the photo cache. */
export interface EncodedPhoto extends Size {
  uri: string;
  base64: string;
}

/** Each method leaves files in the photo cache, which `FileCache.purgePhotos` removes. */
export interface Photos {
  /** Resolves with null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
  /** Resolves, once, with the photo that was being picked when Android destroyed the activity. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  /** Limits the longest side to `MAX_PHOTO_SIDE_PX`. Never enlarges. */
  encodePhoto(photo: PickedPhoto): Promise<EncodedPhoto>;
  /** Resolves with the bytes of a small JPEG. */
  createThumbnail(photo: EncodedPhoto): Promise<Uint8Array>;
}

/** Error codes of expo-image-picker and expo-image-manipulator. */
const FAILURES_BY_CODE = new Map<unknown, PhotoFailure>([
  ["ERR_USER_REJECTED_PERMISSIONS", "camera-denied"],
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "camera-missing"],
  ["ERR_FAILED_TO_PICK_MEDIA", "photo-unavailable"],
  ["ERR_FAILED_TO_READ_FILE", "photo-unavailable"],
  ["ERR_FAILED_TO_READ_IMAGE", "photo-unavailable"],
  ["ERR_FAILED_TO_CREATE_FILE", "write-failed"],
  ["ERR_FAILED_TO_WRITE_FILE", "write-failed"],
  ["ERR_FAILED_TO_WRITE_IMAGE", "write-failed"],
  ["ERR_IMAGE_WRITE_FAILED", "write-failed"],
]);

/** Classifies a rejection of any `Photos` method. */
export function getPhotoFailure(error: unknown): PhotoFailure {
  if (error instanceof PhotoError) return error.reason;
  const code = error instanceof Error && "code" in error ? error.code : undefined;
  return FAILURES_BY_CODE.get(code) ?? "not-an-image";
}

export const devicePhotos: Photos = {
  async pickPhoto(source) {
    // The system gallery picker needs no permission.
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
      throw new PhotoError("camera-denied");
    }
    const result = await (source === "camera" ? launchCameraAsync() : launchImageLibraryAsync());
    return result.assets?.[0] ?? null;
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? (result.assets?.[0] ?? null) : null;
  },

  async encodePhoto(photo) {
    try {
      return await encodeJpeg(photo, MAX_PHOTO_SIDE_PX);
    } catch (error) {
      const failure = getPhotoFailure(error);
      const isHeic = HEIC_MIME_TYPE.test(photo.mimeType ?? "");
      throw new PhotoError(isHeic && failure === "not-an-image" ? "unsupported-heic" : failure);
    }
  },

  async createThumbnail(photo) {
    const { base64 } = await encodeJpeg(photo, THUMBNAIL_SIDE_PX);
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};

/** Decoding applies the EXIF orientation, and saving writes the pixels without any metadata. */
async function encodeJpeg(photo: PickedPhoto, maxSidePx: number): Promise<EncodedPhoto> {
  let image = await renderImage(photo.uri, photo, maxSidePx);
  try {
    // The reported size was wrong. The rendered image's size is exact.
    if (getLongestSide(image) > maxSidePx) {
      const oversizedImage = image;
      image = await renderImage(oversizedImage, oversizedImage, maxSidePx);
      oversizedImage.release();
    }
    const { base64, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new PhotoError("not-an-image");
    return { uri: `data:image/jpeg;base64,${base64}`, base64, width, height };
  } finally {
    image.release();
  }
}

async function renderImage(
  source: string | ImageRef,
  size: Size,
  maxSidePx: number,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (getLongestSide(size) > maxSidePx) {
      context.resize(size.width >= size.height ? { width: maxSidePx } : { height: maxSidePx });
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function getLongestSide({ width, height }: Size): number {
  return Math.max(width, height);
}
