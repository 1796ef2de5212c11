import { Bitset } from "./bitset";
import { compactText } from "./normalizeText";
import { PostingList } from "./postingList";

/** A row within a block fits in one byte. */
const ROWS_PER_BLOCK = 256;

/** Up to this many candidates, testing each is faster than scanning every block. */
const MAX_TESTED_CANDIDATES = 5000;

/** Most words of a query match this, and few references do. */
const LETTER_RUN = /[a-z]{4}/;

interface Block {
  text: string;
  /** The row within the block of each character of `text`. */
  rowByOffset: Uint8Array;
}

export interface ReferenceMatches {
  rows: Bitset;
  /** A subset of `rows` that includes each one in which the match ends a reference. */
  exactCandidates: Bitset;
}

/** Returns the needle that matches references that start with `prefix`. */
export function getPrefixNeedle(prefix: string): string {
  return `\n${prefix}`;
}

/** Substring search over normalized references, by native `indexOf` on blocks of joined rows. */
export class ReferenceIndex {
  /** Each row's normalized references, every one between line breaks. */
  private readonly rowTexts: string[] = [];
  /** Built on demand, and dropped when one of its rows changes. */
  private readonly blocks: (Block | undefined)[] = [];
  /** The rows that have, or once had, a reference that matches `LETTER_RUN`. */
  private readonly letterRunRows = new PostingList();

  setRow(row: number, references: string[]): void {
    const text = compactText(`\n${references.join("\n")}\n`);
    if (text === this.rowTexts[row]) return;
    if (LETTER_RUN.test(text)) this.letterRunRows.addRow(row);
    this.rowTexts[row] = text;
    this.blocks[Math.floor(row / ROWS_PER_BLOCK)] = undefined;
  }

  /** Returns the `candidates` with a reference equal to `reference`. It tests each candidate. */
  findExactMatches(reference: string, candidates: Bitset): Bitset {
    return this.filterRows(`\n${reference}\n`, candidates);
  }

  /** Finds the `searchedRows` with a reference that contains `needle`. */
  findPartialMatches(needle: string, searchedRows: Bitset): ReferenceMatches {
    const candidates = LETTER_RUN.test(needle)
      ? this.letterRunRows.getBitset(this.rowTexts.length).getIntersection(searchedRows)
      : searchedRows;
    if (candidates.getSize(MAX_TESTED_CANDIDATES) <= MAX_TESTED_CANDIDATES) {
      const rows = this.filterRows(needle, candidates);
      return { rows, exactCandidates: rows };
    }
    const { rows, exactCandidates } = this.scanBlocks(needle);
    return {
      rows: rows.getIntersection(candidates),
      exactCandidates: exactCandidates.getIntersection(candidates),
    };
  }

  private filterRows(needle: string, candidates: Bitset): Bitset {
    const { rowTexts } = this;
    return candidates.filter((row) => rowTexts[row]!.includes(needle));
  }

  private scanBlocks(needle: string): ReferenceMatches {
    const rowCount = this.rowTexts.length;
    const rows: number[] = [];
    const suffixRows: number[] = [];
    for (let firstRow = 0; firstRow < rowCount; firstRow += ROWS_PER_BLOCK) {
      const blockIndex = firstRow / ROWS_PER_BLOCK;
      const { text, rowByOffset } = (this.blocks[blockIndex] ??= this.buildBlock(firstRow));
      let offset = text.indexOf(needle);
      while (offset !== -1) {
        const row = firstRow + rowByOffset[offset]!;
        rows.push(row);
        if (text[offset + needle.length] === "\n") suffixRows.push(row);
        offset = text.indexOf(needle, offset + 1);
      }
    }
    return {
      rows: new Bitset(rowCount).addAll(rows),
      exactCandidates: new Bitset(rowCount).addAll(suffixRows),
    };
  }

  private buildBlock(firstRow: number): Block {
    const rowTexts = this.rowTexts.slice(firstRow, firstRow + ROWS_PER_BLOCK);
    const text = rowTexts.join("");
    const rowByOffset = new Uint8Array(text.length);
    let offset = 0;
    rowTexts.forEach(({ length }, row) => {
      rowByOffset.fill(row, offset, offset + length);
      offset += length;
    });
    return { text, rowByOffset };
  }
}
