import { expect, test } from "vitest";

import { getReferenceKeys } from "./references";

test("keys ignore case and punctuation", () => {
  expect(
    getReferenceKeys({ oeRef: "1k0 615-301 aa", iamRefs: ["1K0615301AA", "09.9772.11", "-"] }),
  ).toEqual(["1K0615301AA", "09977211"]);
});
