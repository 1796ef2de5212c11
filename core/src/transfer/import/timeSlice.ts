import { delay } from "es-toolkit";

const SLICE_DURATION_MS = 40;
const ITEMS_PER_CLOCK_CHECK = 100;

/** Returns a function that lets the event loop draw the screen once the current slice is used up. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await delay(0);
    sliceStartMs = Date.now();
  };
}

/** Visits every item without blocking the event loop. */
export async function forEachInSlices<T>(
  items: readonly T[],
  visitItem: (item: T, index: number) => void,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (let start = 0; start < items.length; start += ITEMS_PER_CLOCK_CHECK) {
    await yieldIfDue();
    items
      .slice(start, start + ITEMS_PER_CLOCK_CHECK)
      .forEach((item, offset) => visitItem(item, start + offset));
  }
}
