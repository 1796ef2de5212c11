import type { ChannelConnection, OrderPage } from "@bielora/core/channels/connector";
import { z } from "zod";

import { parseJson } from "./schemas";

/** Each scan overlaps the previous one, to allow for clock skew and late indexing at the provider. */
const SCAN_OVERLAP_MS = 15 * 60 * 1000;

const cursorSchema = z.object({
  modifiedSinceMs: z.number(),
  pageIndex: z.int(),
  /** Set while a scan spans several pages. */
  scanStartedAtMs: z.number().optional(),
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
    scanStartedAtMs = Date.now(),
  } = cursorSchema.catch(initialCursor).parse(parseJson(cursor ?? ""));

  const page = await fetchPage(new Date(modifiedSinceMs), pageIndex);
  const nextCursor: Cursor = page.hasMore
    ? { modifiedSinceMs, pageIndex: pageIndex + 1, scanStartedAtMs }
    : { modifiedSinceMs: scanStartedAtMs - SCAN_OVERLAP_MS, pageIndex: 0 };
  return { ...page, cursor: JSON.stringify(nextCursor) };
}
