import { Bitset } from "./bitset";

/** From this length, merging a cached bitset is faster than setting each row's bit. */
const MIN_CACHED_LENGTH = 2000;

/** The rows of a search index that contain one word or tag. */
export class PostingList {
  private readonly rows: number[] = [];
  private cachedBitset: Bitset | null = null;

  getRows(): readonly number[] {
    return this.rows;
  }

  addRow(row: number): void {
    this.rows.push(row);
    this.cachedBitset?.add(row);
  }

  removeRow(row: number): void {
    this.rows.splice(this.rows.indexOf(row), 1);
    this.cachedBitset?.delete(row);
  }

  /** `target` must have a capacity of `rowCount`, the number of rows in the index. */
  mergeInto(target: Bitset, rowCount: number): void {
    if (this.rows.length < MIN_CACHED_LENGTH) {
      target.addAll(this.rows);
      return;
    }
    if (!this.cachedBitset) {
      this.cachedBitset = new Bitset(rowCount);
      this.cachedBitset.addAll(this.rows);
    }
    target.unionWith(this.cachedBitset);
  }
}
