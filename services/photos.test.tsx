import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { devicePhotos, getPhotoFailure } from "./photos";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const ASSET = { uri: "file:///photo.jpg", width: 0, height: 0 };

/** Makes every URI decode to `decodedSize`. Returns the list to which rendered images are added. */
function mockDecoder(decodedSize) {
  const images = [];
  ImageManipulator.manipulate.mockImplementation((source) => {
    const { width, height } = typeof source === "string" ? decodedSize : source;
    let scale = 1;
    return {
      release: jest.fn(),
      resize: (size) => (scale = size.width ? size.width / width : size.height / height),
      async renderAsync() {
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        const saveAsync = async () => ({ ...size, base64: "/9j/" });
        images.push({ ...size, saveAsync, release: jest.fn() });
        return images.at(-1);
      },
    };
  });
  return images;
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ["exact", 3000, 4000],
  ["transposed", 4000, 3000],
  ["zero", 0, 0],
])("limits the longest side when the picker's size is %s", async (_accuracy, width, height) => {
  mockDecoder({ width: 3000, height: 4000 });

  const photo = await devicePhotos.encodePhoto({ ...ASSET, width, height });

  expect(photo).toMatchObject({ width: 768, height: 1024 });
});

test("releases every bitmap", async () => {
  const images = mockDecoder({ width: 3000, height: 4000 });

  await devicePhotos.encodePhoto(ASSET);

  expect(images.map((image) => image.release.mock.calls.length)).toEqual([1, 1]);
});

test("returns a thumbnail as bytes", async () => {
  mockDecoder({ width: 1024, height: 768 });

  expect([...(await devicePhotos.createThumbnail(ASSET))]).toEqual([0xff, 0xd8, 0xff]);
});

test("reports a denied camera permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotos.pickPhoto("camera").catch(getPhotoFailure)).toBe("camera-denied");
});

test("reports the storage permission that Android 9's camera needs as a denied permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" }),
  );

  expect(await devicePhotos.pickPhoto("camera").catch(getPhotoFailure)).toBe("camera-denied");
});

test("opens the gallery without the camera permission", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await devicePhotos.pickPhoto("gallery")).toBe(ASSET);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ canceled: false, assets: [ASSET] }, ASSET],
  [{ canceled: true, assets: null }, null],
  [{ code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" }, null],
  [null, null],
])("reads the pending picker result %j", async (result, expectedPhoto) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await devicePhotos.getPendingPhoto()).toBe(expectedPhoto);
});
