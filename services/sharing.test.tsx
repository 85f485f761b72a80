import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceFileCache } from "./fileCache";
import { deviceSharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test("a CSV is shared as a UTF-8 file that keeps its byte order mark", async () => {
  await deviceSharing.shareCsv("week.csv", "\uFEFFä");

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa4]);
});

test("an image is shared as a file of its decoded bytes", async () => {
  await deviceSharing.shareImage("week.png", "data:image/png;base64,iVBORw==");

  expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test("a second export replaces the first", async () => {
  await deviceSharing.shareCsv("week.csv", "first export");
  await deviceSharing.shareCsv("week.csv", "second");

  expect(await getSharedFile().text()).toBe("second");
});

test("purging the exports deletes a shared file", async () => {
  await deviceSharing.shareCsv("week.csv", "Milk");

  await deviceFileCache.purgeExports();

  expect(getSharedFile().exists).toBe(false);
});
