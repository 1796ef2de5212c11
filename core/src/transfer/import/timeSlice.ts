import { delay } from "es-toolkit";

const ITEMS_PER_SLICE = 1000;

/** Visits every item, and lets the event loop draw the screen after each slice. */
export async function forEachInSlices<T>(
  items: readonly T[],
  visitItem: (item: T, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    if (start > 0) await delay(0);
    items
      .slice(start, start + ITEMS_PER_SLICE)
      .forEach((item, offset) => visitItem(item, start + offset));
  }
}
