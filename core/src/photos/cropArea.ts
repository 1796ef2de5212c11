import { clamp } from "es-toolkit";

/** The edges of a crop, as fractions of the image's width and height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export const CROP_CORNERS = [
  ["left", "top"],
  ["right", "top"],
  ["left", "bottom"],
  ["right", "bottom"],
] as const;
type CropCorner = (typeof CROP_CORNERS)[number];

export const FULL_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_FRACTION = 0.2;

/** Drags one corner by fractions of the image, without leaving it or crossing another corner. */
export function moveCropCorner(
  area: CropArea,
  [horizontalEdge, verticalEdge]: CropCorner,
  deltaX: number,
  deltaY: number,
): CropArea {
  const moved: CropArea = {
    left: clamp(area.left + deltaX, 0, area.right - MIN_FRACTION),
    right: clamp(area.right + deltaX, area.left + MIN_FRACTION, 1),
    top: clamp(area.top + deltaY, 0, area.bottom - MIN_FRACTION),
    bottom: clamp(area.bottom + deltaY, area.top + MIN_FRACTION, 1),
  };
  return { ...area, [horizontalEdge]: moved[horizontalEdge], [verticalEdge]: moved[verticalEdge] };
}

export function moveCropArea(area: CropArea, deltaX: number, deltaY: number): CropArea {
  const x = clamp(deltaX, -area.left, 1 - area.right);
  const y = clamp(deltaY, -area.top, 1 - area.bottom);
  return { left: area.left + x, top: area.top + y, right: area.right + x, bottom: area.bottom + y };
}

/** Returns the largest centered area of `image` whose width divided by its height is `aspectRatio`. */
export function getCenteredArea(image: ImageSize, aspectRatio: number): CropArea {
  const widthFraction = (aspectRatio * image.height) / image.width;
  const left = (1 - Math.min(1, widthFraction)) / 2;
  const top = (1 - Math.min(1, 1 / widthFraction)) / 2;
  return { left, top, right: 1 - left, bottom: 1 - top };
}

/** Converts `area` to whole pixels inside `image`. */
export function getCropRectangle(
  area: CropArea,
  image: ImageSize,
): ImageSize & { originX: number; originY: number } {
  const originX = Math.floor(area.left * image.width);
  const originY = Math.floor(area.top * image.height);
  return {
    originX,
    originY,
    width: Math.max(1, Math.floor(area.right * image.width) - originX),
    height: Math.max(1, Math.floor(area.bottom * image.height) - originY),
  };
}

/** Scales `image` down to fit `bounds`, keeping its aspect ratio. */
export function fitSize(image: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(1, bounds.width / image.width, bounds.height / image.height);
  return {
    width: Math.max(1, Math.round(image.width * scale)),
    height: Math.max(1, Math.round(image.height * scale)),
  };
}
