import { z } from "zod";

import type { RecordTable } from "./serialization";
import type { Contract } from "../common/operation";
import { documentIdSchema } from "../common/validation";

/** The end of year 9999, the latest time that Firestore stores. */
const MAX_EPOCH_SECONDS = 253_402_300_799;

/** The `updatedAt` and id of a page's last record. */
const pageTokenSchema = z.object({
  seconds: z.int().min(0).max(MAX_EPOCH_SECONDS),
  nanoseconds: z.int().min(0).max(999_999_999),
  id: documentIdSchema,
});

const changesRequestSchema = z.object({
  collectionName: documentIdSchema,
  sinceMs: z
    .int()
    .min(0)
    .max(MAX_EPOCH_SECONDS * 1000),
  pageToken: pageTokenSchema.nullable(),
});
export type ChangesRequest = z.infer<typeof changesRequestSchema>;

/** Records updated after `sinceMs`, oldest first. A later page can hold a newer version of one. */
export interface ChangesPage {
  records: RecordTable;
  /** The server time at which the page was read. */
  readTimeMs: number;
  /** The number of distinct records in all pages. Only the first page has it. */
  totalCount: number | null;
  nextPageToken: ChangesRequest["pageToken"];
}

export const offlineContract = {
  listChanges: {
    access: "company.read",
    input: changesRequestSchema,
    output: z.custom<ChangesPage>(),
  },
} satisfies Contract;
