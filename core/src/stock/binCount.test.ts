import { expect, test } from "vitest";

import {
  addScannedUnit,
  buildCountCommands,
  buildCountLines,
  setCountedQuantity,
} from "./binCount";
import type { Part } from "./part";

const BIN = "A-1";
const MOVE_COMMAND = { type: "patchPart", input: { partId: "P", changes: { location: BIN } } };

function buildPart(overrides: Partial<Part> = {}) {
  return { id: "P", location: BIN, quantity: 2, reserved: 0, ...overrides } as Part;
}

function buildSetCommand(quantity: number) {
  return {
    type: "setQuantity",
    input: { partId: "P", quantity, expectedQuantity: 2, reason: "adjust" },
  };
}

function countPart(part: Part, countedQuantity: number) {
  return buildCountCommands(
    BIN,
    buildCountLines(BIN, [part], setCountedQuantity({}, part, countedQuantity)),
  );
}

test("a matching count posts nothing", () => {
  expect(countPart(buildPart(), 2)).toEqual([]);
});

test("a part that was not scanned is set to 0", () => {
  expect(buildCountCommands(BIN, buildCountLines(BIN, [buildPart()], {}))).toEqual([
    buildSetCommand(0),
  ]);
});

test("a part found complete in the wrong bin is moved", () => {
  expect(countPart(buildPart({ location: "B-2" }), 2)).toEqual([MOVE_COMMAND]);
});

test("a surplus found in the wrong bin is moved and posted", () => {
  expect(countPart(buildPart({ location: "B-2" }), 3)).toEqual([MOVE_COMMAND, buildSetCommand(3)]);
});

test("one stray unit does not write off the stock of another bin", () => {
  expect(countPart(buildPart({ location: "B-2" }), 1)).toEqual([]);
});

test("a count below the reserved quantity posts nothing", () => {
  expect(countPart(buildPart({ reserved: 2 }), 1)).toEqual([]);
});

test("a difference is not posted if the part was sold after it was counted", () => {
  const count = setCountedQuantity({}, buildPart(), 3);
  const lines = buildCountLines(BIN, [buildPart({ quantity: 1 })], count);
  expect(buildCountCommands(BIN, lines)).toEqual([]);
});

test("a label scanned twice does not create stock", () => {
  const part = buildPart({ quantity: 1 });
  expect(addScannedUnit(addScannedUnit({}, part), part).P?.countedQuantity).toBe(1);
});

test("a scanned part that is recorded as sold out counts as one", () => {
  expect(addScannedUnit({}, buildPart({ quantity: 0 })).P?.countedQuantity).toBe(1);
});
