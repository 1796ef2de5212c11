import { DomainError } from "@bielora/core/common/errors";
import { type CropArea, fitSize, FULL_AREA, getCropRectangle } from "@bielora/core/photos/cropArea";
import { PHOTO_SIZES, type PhotoSize } from "@bielora/core/photos/photo";
import { Image } from "expo-image";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";
import { Bytes } from "firebase/firestore";
import { Platform } from "react-native";

/** Tried in order until the file fits its size limit. */
const QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.05];

/** Camera originals are scaled to this width first, which still leaves detail for a crop. */
const MAX_SOURCE_WIDTH = 2048;

export interface PhotoSource {
  uri: string;
  width?: number;
}

export interface PhotoEdit {
  cropArea?: CropArea;
  rotationDegrees?: number;
}

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch {
    throw new DomainError("photo-unreadable");
  } finally {
    context.release();
  }
}

/** The manipulator reads only local files, so an uploaded photo is downloaded first. */
async function openSource(uri: string): Promise<ImageManipulatorContext> {
  if (!uri.startsWith("http")) return ImageManipulator.manipulate(uri);
  try {
    return ImageManipulator.manipulate(await Image.loadAsync(uri));
  } catch {
    throw new DomainError("connection-required");
  }
}

/**
 * Android encodes transparent pixels as black in a JPEG and offers no background color, so a logo
 * keeps its alpha channel there. Other photos go to marketplaces, which expect JPEG.
 */
function selectFormat(isLogo: boolean): SaveFormat {
  return isLogo && Platform.OS === "android" ? SaveFormat.WEBP : SaveFormat.JPEG;
}

async function encodeImage(
  source: ImageRef,
  area: CropArea,
  size: PhotoSize,
  format: SaveFormat,
): Promise<Uint8Array> {
  const { maxEdge, maxBytes } = PHOTO_SIZES[size];
  const rectangle = getCropRectangle(area, source);
  const outputSize = fitSize(rectangle, { width: maxEdge, height: maxEdge });
  const context = ImageManipulator.manipulate(source).crop(rectangle).resize(outputSize);
  // A browser encodes transparent pixels, as in a logo, as black. Only the web has `extent`.
  if (Platform.OS === "web") context.extent({ ...outputSize, backgroundColor: "white" });
  const image = await renderImage(context);
  try {
    for (const compress of QUALITIES) {
      const result = await image.saveAsync({ format, compress, base64: true });
      const bytes = Bytes.fromBase64String(result.base64 ?? "").toUint8Array();
      if (bytes.length <= maxBytes) return bytes;
    }
    throw new DomainError("photo-unreadable");
  } finally {
    image.release();
  }
}

/** Encodes both sizes from pixels alone, which drops EXIF data such as the location. */
export async function encodePhoto(
  { uri, width = 0 }: PhotoSource,
  { cropArea = FULL_AREA, rotationDegrees }: PhotoEdit = {},
  isLogo = false,
): Promise<Record<PhotoSize, Uint8Array>> {
  const format = selectFormat(isLogo);
  const context = await openSource(uri);
  if (width > MAX_SOURCE_WIDTH) context.resize({ width: MAX_SOURCE_WIDTH });
  if (rotationDegrees) context.rotate(rotationDegrees);
  const image = await renderImage(context);
  try {
    return {
      full: await encodeImage(image, cropArea, "full", format),
      thumbnail: await encodeImage(image, cropArea, "thumbnail", format),
    };
  } finally {
    image.release();
  }
}
