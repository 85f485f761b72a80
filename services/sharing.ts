import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { EXPORT_DIRECTORY_NAME } from "./fileCache";

/** The system share sheet. */
export interface Sharing {
  /** Shares the temporary PNG at `uri` under `fileName`. */
  shareImage(fileName: string, uri: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareImage(fileName, uri) {
    const capturedFile = new File(uri);
    const file = writeExportFile(fileName, await capturedFile.bytes());
    capturedFile.delete();
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },

  async shareCsv(fileName, content) {
    const file = writeExportFile(fileName, content);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};

function writeExportFile(fileName: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
