import { expect, test } from "vitest";

import { getPhotoMimeType } from "./getPhotoMimeType";

test("a WebP header is recognized", () => {
  expect(getPhotoMimeType(Buffer.from("RIFF\0\0\0\0WEBPVP8X"))).toBe("image/webp");
});

test("any other content is declared as JPEG", () => {
  expect(getPhotoMimeType(Buffer.from("<svg></svg>"))).toBe("image/jpeg");
});
