import { getPartId, PARTS } from "@bielora/core/stock/part";
import {
  advanceSequence,
  formatStockNumber,
  type StockNumberSequence,
} from "@bielora/core/stock/stockNumber";

import { callOperation } from "../../../services/callOperation";
import { readDeviceValue, updateDeviceValue } from "../../../services/storage/deviceStorage";
import { getLocalRecord } from "../../../store/offline";
import { requireActiveSession } from "../../../store/session";

function getStorageKey(): string {
  return `stockNumbers/v1/${requireActiveSession().company.id}`;
}

export function isStockNumberUsed(sku: string): boolean {
  return getLocalRecord(PARTS, getPartId(sku)) !== null;
}

/** Needs a connection only the first time, when the server allocates this device's prefix. */
export async function loadStockNumberSequence(): Promise<StockNumberSequence> {
  const storageKey = getStorageKey();
  const storedSequence = await readDeviceValue<StockNumberSequence>(storageKey);
  if (storedSequence) return storedSequence;
  const { prefix } = await callOperation("stock", "allocatePrefix", {});
  // Another tab may have stored its own prefix during the call.
  return updateDeviceValue<StockNumberSequence>(
    storageKey,
    (sequence) => sequence ?? { prefix, counter: 0 },
  );
}

/** A phone that was restored from another's backup shares its prefix, until a number collides. */
export async function replaceCollidingPrefix(duplicateSku: string): Promise<void> {
  const sequence = await loadStockNumberSequence();
  if (!duplicateSku.startsWith(`${sequence.prefix}-`)) return;
  const storageKey = getStorageKey();
  const { prefix } = await callOperation("stock", "allocatePrefix", {});
  await updateDeviceValue<StockNumberSequence>(storageKey, () => ({ prefix, counter: 0 }));
}

/** The counter is stored before the number is returned, so a crash can skip a number but not repeat it. */
export async function takeStockNumber(): Promise<string> {
  const loadedSequence = await loadStockNumberSequence();
  const nextSequence = await updateDeviceValue<StockNumberSequence>(
    getStorageKey(),
    (sequence = loadedSequence) => advanceSequence(sequence, isStockNumberUsed),
  );
  return formatStockNumber(nextSequence);
}
