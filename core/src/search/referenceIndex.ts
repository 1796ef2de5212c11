import { Bitset } from "./bitset";
import { compactText } from "./normalizeText";

/** A row within a block fits in one byte. */
const ROWS_PER_BLOCK = 256;

/** Up to this many candidates, testing each is faster than scanning every block. */
const MAX_TESTED_CANDIDATES = 3000;

interface Block {
  text: string;
  /** The row within the block of each character of `text`. */
  rowByOffset: Uint8Array;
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

  setRow(row: number, references: string[]): void {
    this.rowTexts[row] = compactText(`\n${references.join("\n")}\n`);
    this.blocks[Math.floor(row / ROWS_PER_BLOCK)] = undefined;
  }

  /** Returns the `candidates` with a reference equal to `reference`. */
  findExactMatches(reference: string, candidates: Bitset): Bitset {
    // `indexOf` stops at each occurrence of a needle's first character, and "\n" is the commonest.
    const suffixMatches = this.findPartialMatches(`${reference}\n`, candidates);
    return suffixMatches.filter((row) => this.rowTexts[row]!.includes(`\n${reference}\n`));
  }

  /** Returns the `candidates` with a reference that contains `needle`. */
  findPartialMatches(needle: string, candidates: Bitset): Bitset {
    const { rowTexts } = this;
    if (candidates.getSize(MAX_TESTED_CANDIDATES) <= MAX_TESTED_CANDIDATES) {
      return candidates.filter((row) => rowTexts[row]!.includes(needle));
    }
    const matches = new Bitset(rowTexts.length);
    for (let blockIndex = 0; blockIndex * ROWS_PER_BLOCK < rowTexts.length; blockIndex++) {
      matches.addAll(this.scanBlock(blockIndex, needle));
    }
    return matches.getIntersection(candidates);
  }

  private scanBlock(blockIndex: number, needle: string): number[] {
    const firstRow = blockIndex * ROWS_PER_BLOCK;
    const { text, rowByOffset } = (this.blocks[blockIndex] ??= this.buildBlock(firstRow));
    const rows: number[] = [];
    let offset = text.indexOf(needle);
    while (offset !== -1) {
      rows.push(firstRow + rowByOffset[offset]!);
      offset = text.indexOf(needle, offset + 1);
    }
    return rows;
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
