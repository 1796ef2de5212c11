import { z } from "zod";

import type { RowError } from "./importRow";

/**
 * The rows of one request and one transaction. Firestore limits a transaction to 10 MiB including
 * index entries; a part with 50 references takes about 22 KB.
 */
export const IMPORT_BATCH_SIZE = 400;

export const importSettingsSchema = z.object({
  /** Parts only. False leaves the quantity of every existing part as it is. */
  updatesQuantities: z.boolean(),
  /** Vehicles only: the state of a donor car whose row has none. */
  donorState: z.enum(["closed", "dismantling"]),
});
export type ImportSettings = z.infer<typeof importSettingsSchema>;

export const DEFAULT_IMPORT_SETTINGS: ImportSettings = {
  updatesQuantities: false,
  donorState: "closed",
};

export type RowOutcome = "created" | "updated" | "unchanged";

export interface ImportResult {
  counts: Record<RowOutcome, number>;
  errors: RowError[];
}

export function createEmptyResult(): ImportResult {
  return { counts: { created: 0, updated: 0, unchanged: 0 }, errors: [] };
}

export function mergeResults(first: ImportResult, second: ImportResult): ImportResult {
  return {
    counts: {
      created: first.counts.created + second.counts.created,
      updated: first.counts.updated + second.counts.updated,
      unchanged: first.counts.unchanged + second.counts.unchanged,
    },
    errors: first.errors.concat(second.errors),
  };
}
