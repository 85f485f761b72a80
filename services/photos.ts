import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

export type PhotoSource = "camera" | "gallery";

export interface Photos {
  /** Resolves with the photo's URI, or null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
}

export const devicePhotos: Photos = {
  async pickPhoto(source) {
    const result = await (source === "camera" ? launchCameraAsync() : launchImageLibraryAsync());
    return result.assets?.[0]?.uri ?? null;
  },
};
