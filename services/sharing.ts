import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { EXPORT_DIRECTORY_NAME } from "./fileCache";

/** The system share sheet. */
export interface Sharing {
  /** `dataUri` holds a base64 PNG. */
  shareImage(fileName: string, dataUri: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareImage(fileName, dataUri) {
    const file = createExportFile(fileName);
    file.write(dataUri.slice(dataUri.indexOf(",") + 1), { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
  },

  async shareCsv(fileName, content) {
    const file = createExportFile(fileName);
    // Encoded here, so that no native string conversion can drop the byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};

/** The file outlives the share sheet, because the receiving app may read it later. */
function createExportFile(fileName: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}
