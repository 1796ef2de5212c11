import { DomainError } from "@bielora/core/common/errors";
import { DEFAULT_IMPORT_SETTINGS } from "@bielora/core/transfer/import/importBatch";
import { noop, range } from "es-toolkit";

import { runImport } from "./runImport";
import { callOperation } from "../../../services/callOperation";

const mockSnapshots = new Map();

jest.mock("../../../services/callOperation", () => ({ callOperation: jest.fn() }));
jest.mock("../../../services/storage/snapshotCache", () => ({
  readSnapshot: async (key) => mockSnapshots.get(key),
  writeSnapshot: async (key, value) => mockSnapshots.set(key, value),
}));

const JOB = {
  companyId: "company",
  source: { entity: "customers", file: { name: "customers.csv" }, fileKey: "0A1B2C3D" },
  options: { columnMap: { name: 0 } },
  settings: DEFAULT_IMPORT_SETTINGS,
  rows: range(1200).map((index) => ({ rowNumber: index + 2, values: { name: "Garage" } })),
};

async function acceptBatch(_callable, _operation, { rows }) {
  return { counts: { created: rows.length, updated: 0, unchanged: 0 }, errors: [] };
}

function startImport(job = JOB) {
  return runImport(job, new AbortController().signal, noop);
}

async function interruptAfterFirstBatch() {
  callOperation
    .mockImplementationOnce(acceptBatch)
    .mockRejectedValueOnce(new DomainError("connection-required"));
  await expect(startImport()).rejects.toThrow("connection-required");
  callOperation.mockClear();
}

function listFirstRowNumbers() {
  return callOperation.mock.calls.map(([, , batch]) => batch.rows[0].rowNumber);
}

beforeEach(() => {
  mockSnapshots.clear();
  callOperation.mockReset().mockImplementation(acceptBatch);
});

test("resumes at the batch that failed, and counts the earlier ones", async () => {
  await interruptAfterFirstBatch();
  const result = await startImport();
  expect(listFirstRowNumbers()).toEqual([402, 802]);
  expect(result.counts.created).toBe(1200);
});

test("starts over when the column map has changed", async () => {
  await interruptAfterFirstBatch();
  await startImport({ ...JOB, options: { columnMap: { name: 1 } } });
  expect(listFirstRowNumbers()).toEqual([2, 402, 802]);
});

test("adds up the results of concurrent batches", async () => {
  const result = await startImport({ ...JOB, source: { ...JOB.source, entity: "parts" } });
  expect(result.counts.created).toBe(1200);
});

test("sends no further batch after an abort", async () => {
  const controller = new AbortController();
  await runImport(JOB, controller.signal, (sentCount) => sentCount > 0 && controller.abort());
  expect(listFirstRowNumbers()).toEqual([2]);
});
