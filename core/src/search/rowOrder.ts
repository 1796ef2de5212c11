import type { Bitset } from "./bitset";

/** Up to this many rows, sorting them is faster than scanning the order of all rows. */
const MAX_SORTED_ROWS = 1000;

/** Orders the rows of a search index by descending key, then by ascending row. */
export class RowOrder {
  private readonly keys: number[] = [];
  /** In reverse order, so that a row with a new highest key is appended without sorting. */
  private readonly reversedRows: number[] = [];
  private isSorted = true;

  private readonly compareRows = (first: number, second: number): number =>
    this.keys[second]! - this.keys[first]! || first - second;

  setKey(row: number, key: number): void {
    const previousKey = this.keys[row];
    if (key === previousKey) return;
    const topRow = this.reversedRows.at(-1);
    const isHighestKey = topRow === undefined || key > this.keys[topRow]!;
    this.isSorted &&= previousKey === undefined && isHighestKey;
    this.keys[row] = key;
    if (previousKey === undefined) this.reversedRows.push(row);
  }

  /** Returns the first `limit` of `rows`, in order. */
  takeRows(rows: Bitset, limit: number): number[] {
    if (limit <= 0) return [];
    if (rows.getSize(MAX_SORTED_ROWS) <= MAX_SORTED_ROWS) {
      return rows.toArray().sort(this.compareRows).slice(0, limit);
    }
    const { reversedRows } = this;
    if (!this.isSorted) reversedRows.sort((first, second) => this.compareRows(second, first));
    this.isSorted = true;
    const takenRows: number[] = [];
    for (let index = reversedRows.length - 1; index >= 0 && takenRows.length < limit; index--) {
      if (rows.has(reversedRows[index]!)) takenRows.push(reversedRows[index]!);
    }
    return takenRows;
  }
}
