import AsyncStorage from "@react-native-async-storage/async-storage";
import { openSettings } from "expo-linking";

import { SystemDatePicker } from "@/components/item/SystemDatePicker";
import { deviceFileCache } from "@/services/fileCache";
import { devicePhotos } from "@/services/photos";
import type { Services } from "@/services/services";
import { deviceSharing } from "@/services/sharing";

/** The services that the phone itself provides. Both entry points start from these. */
export const phoneServices = {
  storage: AsyncStorage,
  photos: devicePhotos,
  fileCache: deviceFileCache,
  sharing: deviceSharing,
  openSystemSettings: openSettings,
  DatePicker: SystemDatePicker,
} satisfies Partial<Services>;
