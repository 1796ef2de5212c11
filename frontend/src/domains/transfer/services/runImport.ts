import type { ImportBatch } from "@bielora/core/transfer/contract";
import type { CheckOptions } from "@bielora/core/transfer/import/checkRows";
import {
  createEmptyResult,
  IMPORT_BATCH_SIZE,
  type ImportResult,
  type ImportSettings,
  mergeResults,
} from "@bielora/core/transfer/import/importBatch";
import type { ImportRow } from "@bielora/core/transfer/import/importRow";
import { chunk } from "es-toolkit";

import type { ImportSource } from "./importSource";
import { callOperation } from "../../../services/callOperation";
import { readSnapshot, writeSnapshot } from "../../../services/storage/snapshotCache";

interface ImportJob {
  companyId: string;
  source: Pick<ImportSource, "entity" | "file" | "fileKey">;
  options: CheckOptions;
  settings: ImportSettings;
  rows: ImportRow[];
}

export interface ImportCheckpoint {
  /** Equal for two jobs that send the same requests. */
  signature: string;
  fileName: string;
  sentCount: number;
  totalCount: number;
  result: ImportResult;
}

/** A customer's row can match one from an earlier batch by e-mail, so those batches go in order. */
const CONCURRENT_BATCH_COUNTS = { parts: 3, vehicles: 3, customers: 1 };

export async function readCheckpoint(companyId: string): Promise<ImportCheckpoint | null> {
  return (await readSnapshot<ImportCheckpoint | null>(`import/${companyId}`)) ?? null;
}

/** Best effort. A lost checkpoint costs only time, because every batch is idempotent. */
function writeCheckpoint(companyId: string, checkpoint: ImportCheckpoint | null): Promise<void> {
  return writeSnapshot(`import/${companyId}`, checkpoint);
}

async function findStartingPoint(job: ImportJob): Promise<ImportCheckpoint> {
  const signature = JSON.stringify([job.source.fileKey, job.options, job.settings]);
  const stored = await readCheckpoint(job.companyId);
  if (stored?.signature === signature) return stored;
  return {
    signature,
    fileName: job.source.file.name,
    sentCount: 0,
    totalCount: job.rows.length,
    result: createEmptyResult(),
  };
}

function sendBatch({ source, settings }: ImportJob, rows: ImportRow[]): Promise<ImportResult> {
  const batch = { ...settings, entity: source.entity, fileKey: source.fileKey, rows };
  return callOperation("transfer", "importRows", batch as ImportBatch);
}

/** Sends the rows in batches, from where an earlier run of the same job stopped. Null if aborted. */
export async function runImport(
  job: ImportJob,
  signal: AbortSignal,
  onProgress: (sentCount: number) => void,
): Promise<ImportResult | null> {
  const rowsPerCheckpoint = IMPORT_BATCH_SIZE * CONCURRENT_BATCH_COUNTS[job.source.entity];
  let checkpoint = await findStartingPoint(job);
  onProgress(checkpoint.sentCount);
  while (checkpoint.sentCount < job.rows.length) {
    if (signal.aborted) return null;
    const rows = job.rows.slice(checkpoint.sentCount, checkpoint.sentCount + rowsPerCheckpoint);
    const results = await Promise.all(
      chunk(rows, IMPORT_BATCH_SIZE).map((batchRows) => sendBatch(job, batchRows)),
    );
    checkpoint = {
      ...checkpoint,
      sentCount: checkpoint.sentCount + rows.length,
      result: results.reduce(mergeResults, checkpoint.result),
    };
    await writeCheckpoint(job.companyId, checkpoint);
    onProgress(checkpoint.sentCount);
  }
  await writeCheckpoint(job.companyId, null);
  return checkpoint.result;
}
