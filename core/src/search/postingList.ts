import { Bitset } from "./bitset";

/** From this length, merging a cached bitset is faster than setting each row's bit. */
const MIN_CACHED_LENGTH = 5000;

/** The rows of a search index that contain one word or belong to one group. */
export class PostingList {
  readonly rows: number[] = [];
  private cachedBitset: Bitset | null = null;

  addRow(row: number): void {
    this.rows.push(row);
    this.cachedBitset = null;
  }

  removeRow(row: number): void {
    this.rows.splice(this.rows.indexOf(row), 1);
    this.cachedBitset = null;
  }

  /** The result is shared and must not be changed. `rowCount` is the size of the index. */
  getBitset(rowCount: number): Bitset {
    const bitset = this.cachedBitset ?? new Bitset(rowCount).addAll(this.rows);
    if (this.rows.length >= MIN_CACHED_LENGTH) this.cachedBitset = bitset;
    return bitset;
  }
}

/** Adds `list` under `key`, unless it is the list that was last added there. */
export function appendList(
  listsByKey: Map<string, PostingList[]>,
  key: string,
  list: PostingList,
): void {
  const lists = listsByKey.get(key);
  if (!lists) listsByKey.set(key, [list]);
  else if (lists.at(-1) !== list) lists.push(list);
}

/** The result can be shared and must not be changed. */
export function mergePostingLists(lists: PostingList[], rowCount: number): Bitset {
  if (lists.length === 1) return lists[0]!.getBitset(rowCount);
  const merged = new Bitset(rowCount);
  for (const list of lists) {
    if (list.rows.length < MIN_CACHED_LENGTH) merged.addAll(list.rows);
    else merged.addSet(list.getBitset(rowCount));
  }
  return merged;
}

export function countPostings(lists: PostingList[]): number {
  return lists.reduce((count, list) => count + list.rows.length, 0);
}
