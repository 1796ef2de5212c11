import { expect, test } from "vitest";

import { decodeRecords, encodeRecords } from "./serialization";

function copyThroughJson(records: object[]): unknown[] {
  return decodeRecords(JSON.parse(JSON.stringify(encodeRecords(records))));
}

test("records keep their nullable and nested dates", () => {
  const records = [
    { id: "a", closedAt: null, hulk: null, photos: [] },
    { id: "b", closedAt: new Date(5), hulk: { loads: [{ at: new Date(7) }] }, photos: ["x"] },
  ];
  expect(copyThroughJson(records)).toEqual(records);
});

test("a field that a record lacks becomes null", () => {
  expect(copyThroughJson([{ id: "a" }, { id: "b", brand: "Bosch" }])).toEqual([
    { id: "a", brand: null },
    { id: "b", brand: "Bosch" },
  ]);
});
