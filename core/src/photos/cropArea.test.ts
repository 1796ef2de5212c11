import { expect, test } from "vitest";

import {
  fitSize,
  FULL_AREA,
  getCenteredArea,
  getCropRectangle,
  moveCropArea,
  moveCropCorner,
} from "./cropArea";

test("a corner stops at the image's edge and before the opposite corner", () => {
  expect(moveCropCorner(FULL_AREA, ["left", "top"], 5, -5)).toEqual({ ...FULL_AREA, left: 0.8 });
});

test("a moved area keeps its size inside the image", () => {
  const area = { left: 0, top: 0, right: 0.5, bottom: 0.5 };
  expect(moveCropArea(area, 2, 0.25)).toEqual({ left: 0.5, top: 0.25, right: 1, bottom: 0.75 });
});

test("a square crop of a landscape image is centered", () => {
  const image = { width: 1600, height: 1200 };
  expect(getCropRectangle(getCenteredArea(image, 1), image)).toEqual({
    originX: 200,
    originY: 0,
    width: 1200,
    height: 1200,
  });
});

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 960, height: 1280 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])("%j fits 1280 pixels as %j", (image, expected) => {
  expect(fitSize(image, { width: 1280, height: 1280 })).toEqual(expected);
});
