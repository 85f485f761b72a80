import type { Services } from "@/services/services";

import { BrowserDatePicker } from "./BrowserDatePicker";

/** Replacements for the phone APIs that a browser lacks. */
export const browserServices = {
  DatePicker: BrowserDatePicker,

  // A browser keeps photos and exports in memory, so it has no files to purge.
  fileCache: { purgePhotos: async () => {}, purgeExports: async () => {} },

  sharing: {
    shareImage: async (fileName, uri) => downloadFile(fileName, uri),
    shareCsv: async (fileName, content) =>
      downloadFile(fileName, URL.createObjectURL(new Blob([content], { type: "text/csv" }))),
  },

  openSystemSettings: async () => window.alert("On a phone, this opens the system settings."),
} satisfies Partial<Services>;

/** Follows events only: `navigator.onLine` is false on a machine that has just a loopback interface. */
export function createBrowserConnectivity(): Services["connectivity"] {
  let isOffline = false;
  window.addEventListener("offline", () => (isOffline = true));
  window.addEventListener("online", () => (isOffline = false));

  return {
    isOffline: async () => isOffline,
    subscribeToReconnect(listener) {
      window.addEventListener("online", listener);
      return () => window.removeEventListener("online", listener);
    },
  };
}

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = url;
  link.click();
}
