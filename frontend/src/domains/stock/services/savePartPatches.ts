import { MAX_PATCHES_PER_REQUEST, type PartPatch } from "@bielora/core/stock/bulkChange";
import { chunk } from "es-toolkit";

import { callOperation } from "../../../services/callOperation";
import { submitCommands } from "../../../store/offline";

/** The queue sends one transaction per part, which is too slow past this count. */
const MAX_QUEUED_PATCH_COUNT = 100;

interface SaveOptions {
  onProgress(savedCount: number): void;
  /** Stops before the next page. */
  signal: AbortSignal;
}

/** Queues a small change, which works offline, or sends a large one in pages. Returns the saved count. */
export async function savePartPatches(
  patches: PartPatch[],
  { onProgress, signal }: SaveOptions,
): Promise<number> {
  if (patches.length <= MAX_QUEUED_PATCH_COUNT) {
    await submitCommands(patches.map((input) => ({ type: "patchPart", input })));
    return patches.length;
  }
  let savedCount = 0;
  for (const page of chunk(patches, MAX_PATCHES_PER_REQUEST)) {
    if (signal.aborted) break;
    await callOperation("stock", "patchParts", { patches: page });
    savedCount += page.length;
    onProgress(savedCount);
  }
  return savedCount;
}
