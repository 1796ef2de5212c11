import { getPhotoUrl, PHOTO_SIZES } from "@bielora/core/photos/photo";
import type { Page } from "@playwright/test";

import { insertPart } from "../../dev/seed/records/parts";
import { insertPhoto } from "../../dev/seed/records/photos";
import { createTestCompany } from "../support/backend";
import { expect, test } from "./support/fixtures";
import { chooseFromGallery } from "./support/photos";
import { readParts } from "./support/stock";
import { getButton, getDialog, getField, getText, signIn } from "./support/ui";

/** Renders random noise, the hardest content to compress, and adds an EXIF segment. */
async function createCameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2400, height: 1800 });
    const pixels = new ImageData(canvas.width, canvas.height);
    pixels.data.forEach((_, index) => (pixels.data[index] = Math.random() * 256));
    canvas.getContext("2d")!.putImageData(pixels, 0, 0);
    return canvas.toDataURL("image/jpeg");
  });
  const jpeg = Buffer.from(dataUrl.split(",")[1]!, "base64");
  const exifSegment = Buffer.from("\xff\xe1\x00\x13Exif\0\0GPSLatitude", "latin1");
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
  return { name: "camera.jpg", mimeType: "image/jpeg", buffer };
}

function readImageSize(page: Page, url: string): Promise<number[]> {
  return page.evaluate(async (imageUrl) => {
    const { width, height } = await createImageBitmap(await (await fetch(imageUrl)).blob());
    return [width, height];
  }, url);
}

test("a new photo is resized, stripped of EXIF data and served by URL", async ({ page }) => {
  const yard = await createTestCompany();
  await signIn(page, yard.operator, "/stock/new");
  await getField(page, "Title").fill("Alternator");

  await test.step("a file that is no image is refused", async () => {
    await chooseFromGallery(page, {
      name: "a.jpg",
      mimeType: "image/jpeg",
      buffer: Buffer.from("a"),
    });
    await expect(getText(page, /could not be read as a photo/)).toBeVisible();
  });
  await chooseFromGallery(page, await createCameraPhoto(page));
  await expect(getButton(page, "Edit photo 1, Cover")).toBeVisible();
  await getButton(page, "Save").click();
  await expect.poll(() => readParts(yard)).toHaveLength(1);

  const photoId = (await readParts(yard))[0]!.photos[0]!;
  const url = getPhotoUrl(yard.functionsUrl, yard.companyId, photoId);
  const response = await fetch(url);
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get("content-type")).toBe("image/jpeg");
  expect(response.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
  expect(bytes.length).toBeLessThanOrEqual(PHOTO_SIZES.full.maxBytes);
  expect(bytes.includes("GPSLatitude")).toBe(false);
  expect(await readImageSize(page, url)).toEqual([1280, 960]);
});

test("an image's transparent background becomes white", async ({ page }) => {
  await signIn(page, (await createTestCompany()).operator);
  await getButton(page, "Add a part").click();
  const dataUrl = await page.evaluate(() => document.createElement("canvas").toDataURL());
  const buffer = Buffer.from(dataUrl.split(",")[1]!, "base64");

  await chooseFromGallery(page, { name: "logo.png", mimeType: "image/png", buffer });

  const thumbnail = getButton(page, "Edit photo 1, Cover").locator("img");
  const firstPixel = await thumbnail.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = document.createElement("canvas").getContext("2d")!;
    context.drawImage(image, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
  expect(firstPixel).toEqual([255, 255, 255, 255]);
});

test("a photo is served only under its own company and id", async () => {
  const yard = await createTestCompany();
  const photoId = await insertPhoto(yard);
  const getStatus = async (companyId: string, id: string, method = "GET") =>
    (await fetch(getPhotoUrl(yard.functionsUrl, companyId, id), { method })).status;

  expect(await getStatus(yard.companyId, photoId)).toBe(200);
  expect(await getStatus("other", photoId)).toBe(404);
  expect(await getStatus(yard.companyId, "__a%2Fb__")).toBe(404);
  expect(await getStatus(yard.companyId, photoId, "DELETE")).toBe(405);
});

test("saved photos are removed, reordered, cropped and viewed large", async ({ page }) => {
  const yard = await createTestCompany();
  const photos = [
    await insertPhoto(yard),
    await insertPhoto(yard),
    await insertPhoto(yard, "door"),
  ];
  const part = await insertPart(yard, { photos });
  await signIn(page, yard.operator, `/stock/${part.id}`);
  await getButton(page, "Edit").click();

  await getButton(page, "Edit photo 1, Cover").click();
  await getButton(page, "Remove").click();
  await getButton(page, "Edit photo 2").click();
  await getButton(page, "Use as cover").click();
  await getButton(page, "Crop").click();
  // The frame stops at a fifth of the width.
  await page.getByTestId("crop-right-bottom").dragTo(page.getByTestId("crop-left-bottom"));
  await getButton(getDialog(page), "Done").click();
  await expect(page.getByRole("heading", { name: "Crop" })).toBeHidden();
  await getButton(page, "Done").click();
  await getButton(page, "Save").click();

  await expect
    .poll(() => readParts(yard))
    .toMatchObject([{ photos: [expect.any(String), photos[1]] }]);
  const coverId = (await readParts(yard))[0]!.photos[0]!;
  const [width, height] = await readImageSize(
    page,
    getPhotoUrl(yard.functionsUrl, yard.companyId, coverId),
  );
  expect(width).toBe(128);
  expect(height).toBeCloseTo(480, -1);

  await getButton(page, "View photo 1").click();
  await getButton(page, "Next photo").click();
  const secondPhoto = page.getByRole("img", { name: "Photo 2 of 2" });
  await expect(secondPhoto).toBeVisible();
  await expect(secondPhoto).toBeInViewport({ ratio: 0.9 });
});
