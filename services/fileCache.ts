import { Directory, Paths } from "expo-file-system";

/** Where expo-image-picker and expo-image-manipulator leave their copies of each photo. */
const PHOTO_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

export const EXPORT_DIRECTORY_NAME = "Exports";

/** Temporary files that hold user data. */
export interface FileCache {
  purgePhotos(): Promise<void>;
  purgeExports(): Promise<void>;
}

export const deviceFileCache: FileCache = {
  purgePhotos: async () => PHOTO_DIRECTORY_NAMES.forEach(deleteCacheDirectory),
  purgeExports: async () => deleteCacheDirectory(EXPORT_DIRECTORY_NAME),
};

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
