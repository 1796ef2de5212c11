import type { ChannelConnection, OrderPage } from "@bielora/core/channels/connector";
import { startOfHour } from "date-fns/startOfHour";
import { z } from "zod";

import { listEventKeys, omitReportedEvents } from "./orderEvents";
import { parseJson } from "./schemas";

/** Each scan overlaps the previous one, to allow for clock skew and late indexing at the provider. */
const SCAN_OVERLAP_MS = 15 * 60 * 1000;

const cursorSchema = z.object({
  modifiedSinceMs: z.number(),
  pageIndex: z.int(),
  /** The event keys of the previous scan. */
  reportedKeys: z.array(z.string()).optional(),
  /** This and `scannedKeys` are set while a scan spans several pages. */
  scanStartedAtMs: z.number().optional(),
  scannedKeys: z.array(z.string()).optional(),
});
type Cursor = z.infer<typeof cursorSchema>;

/**
 * Pages through a provider's "modified since" order filter. `fetchPage` must sort by creation, so
 * that an order modified during a scan can cause a repeat but never a gap.
 */
export async function pullModifiedOrders(
  connection: ChannelConnection,
  cursor: string | null,
  fetchPage: (modifiedSince: Date, pageIndex: number) => Promise<Omit<OrderPage, "cursor">>,
): Promise<OrderPage> {
  const initialCursor: Cursor = { modifiedSinceMs: connection.connectedAt.getTime(), pageIndex: 0 };
  const {
    modifiedSinceMs,
    pageIndex,
    reportedKeys = [],
    scanStartedAtMs = Date.now(),
    scannedKeys: previousPageKeys = [],
  } = cursorSchema.catch(initialCursor).parse(parseJson(cursor ?? ""));

  const page = await fetchPage(new Date(modifiedSinceMs), pageIndex);
  const scannedKeys = [...previousPageKeys, ...listEventKeys(page)];
  // Rounded, so that the cursor of an idle channel changes only once an hour.
  const nextModifiedSinceMs = startOfHour(scanStartedAtMs - SCAN_OVERLAP_MS).getTime();
  const nextCursor: Cursor = page.hasMore
    ? { modifiedSinceMs, pageIndex: pageIndex + 1, reportedKeys, scanStartedAtMs, scannedKeys }
    : { modifiedSinceMs: nextModifiedSinceMs, pageIndex: 0, reportedKeys: scannedKeys };
  return { ...page, ...omitReportedEvents(page, reportedKeys), cursor: JSON.stringify(nextCursor) };
}
