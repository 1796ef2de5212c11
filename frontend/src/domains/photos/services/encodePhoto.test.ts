import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";

import { encodePhoto } from "./encodePhoto";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));

test.each([
  { platform: "android", isLogo: true, format: "webp" },
  { platform: "android", isLogo: false, format: "jpeg" },
  { platform: "ios", isLogo: true, format: "jpeg" },
])("encodes $format on $platform when isLogo is $isLogo", async ({ platform, isLogo, format }) => {
  jest.replaceProperty(Platform, "OS", platform);
  const saveAsync = jest.fn().mockResolvedValue({ base64: "AAAA" });
  ImageManipulator.manipulate.mockReturnValue({
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
    renderAsync: async () => ({ width: 200, height: 100, saveAsync, release: jest.fn() }),
  });

  await encodePhoto({ uri: "file:///image.png" }, {}, isLogo);

  expect(saveAsync.mock.calls).toMatchObject([[{ format }], [{ format }]]);
});
