import { expect, test } from "vitest";

import { buildPartLabel } from "./label";
import { LABEL_FORMATS } from "./labelFormats";
import { MAX_LABELS_PER_JOB, renderLabels } from "./renderLabels";

const LABEL = buildPartLabel({ sku: "AA-0001", title: "Türgriff" }, { vin: "VF15RB20A51234567" });

function renderJob(overrides: Partial<Parameters<typeof renderLabels>[0]> = {}) {
  return renderLabels({
    labels: [LABEL, LABEL],
    format: LABEL_FORMATS.sheet21,
    skippedCount: 0,
    yardDetails: "Autoverwertung Nord",
    language: "de",
    title: "Etiketten",
    ...overrides,
  });
}

function countPages(markup: string) {
  return markup.match(/class="page"/g)?.length;
}

test("a part's label has its code, stock number, name, donor VIN and the yard", async () => {
  expect(await renderJob()).toMatch(
    /<svg.*AA-0001.*Türgriff.*VF15RB20A51234567.*Autoverwertung Nord/s,
  );
});

test("user text is escaped", async () => {
  expect(await renderJob({ labels: [{ ...LABEL, description: "<img>" }] })).toContain(
    "&lt;img&gt;",
  );
});

test("a roll has one page per label", async () => {
  expect(countPages(await renderJob({ format: LABEL_FORMATS.roll62x29, skippedCount: 5 }))).toBe(2);
});

test("skipped positions push labels onto the next sheet", async () => {
  expect(countPages(await renderJob({ skippedCount: 19 }))).toBe(1);
  expect(countPages(await renderJob({ skippedCount: 20 }))).toBe(2);
});

test("an oversized job is rejected", async () => {
  await expect(renderJob({ labels: Array(MAX_LABELS_PER_JOB + 1).fill(LABEL) })).rejects.toThrow(
    "too-many-labels",
  );
});
