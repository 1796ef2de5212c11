import { expect, test } from "vitest";

import { getReferenceKeys, parseReferenceList } from "./references";

test("keys ignore case and punctuation", () => {
  expect(
    getReferenceKeys({ oeRef: "1k0 615-301 aa", iamRefs: ["1K0615301AA", "09.9772.11", "-"] }),
  ).toEqual(["1K0615301AA", "09977211"]);
});

test("a list keeps the spaces inside a reference", () => {
  expect(parseReferenceList("0 986 049 460, LRA02291;\n\n437454")).toEqual([
    "0 986 049 460",
    "LRA02291",
    "437454",
  ]);
});
