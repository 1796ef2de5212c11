import { expect, test } from "vitest";

import { isDecodableBody } from "./callableBody";

function buildNestedLists(depth: number): unknown {
  return JSON.parse("[".repeat(depth) + "]".repeat(depth));
}

test("a body may have up to 20 levels", () => {
  expect(isDecodableBody(buildNestedLists(20))).toBe(true);
  expect(isDecodableBody(buildNestedLists(21))).toBe(false);
});

test("a body may have up to 100,000 values", () => {
  expect(isDecodableBody(Array(100_000).fill({}))).toBe(true);
  expect(isDecodableBody(Array(100_001).fill({}))).toBe(false);
});
