/** A set of small non-negative integers, stored as one bit each. */
export class Bitset {
  private blocks: Int32Array;

  constructor(capacity = 0) {
    this.blocks = new Int32Array(Math.ceil(capacity / 32));
  }

  clone(): Bitset {
    const copy = new Bitset();
    copy.blocks = this.blocks.slice();
    return copy;
  }

  has(value: number): boolean {
    return ((this.blocks[value >> 5] ?? 0) & (1 << value)) !== 0;
  }

  add(value: number): void {
    this.ensureBlockCount((value >> 5) + 1);
    this.blocks[value >> 5]! |= 1 << value;
  }

  /** Every value must be below the capacity. */
  addAll(values: readonly number[]): void {
    const { blocks } = this;
    for (let index = 0; index < values.length; index++) {
      const value = values[index]!;
      blocks[value >> 5]! |= 1 << value;
    }
  }

  delete(value: number): void {
    if (this.has(value)) this.blocks[value >> 5]! &= ~(1 << value);
  }

  unionWith({ blocks: otherBlocks }: Bitset): this {
    this.ensureBlockCount(otherBlocks.length);
    const { blocks } = this;
    for (let index = otherBlocks.length - 1; index >= 0; index--) {
      blocks[index]! |= otherBlocks[index]!;
    }
    return this;
  }

  intersectWith({ blocks: otherBlocks }: Bitset): this {
    const { blocks } = this;
    for (let index = blocks.length - 1; index >= 0; index--) {
      blocks[index]! &= otherBlocks[index] ?? 0;
    }
    return this;
  }

  subtract({ blocks: otherBlocks }: Bitset): this {
    const { blocks } = this;
    for (let index = blocks.length - 1; index >= 0; index--) {
      blocks[index]! &= ~(otherBlocks[index] ?? 0);
    }
    return this;
  }

  getSize(): number {
    const { blocks } = this;
    let size = 0;
    for (let index = blocks.length - 1; index >= 0; index--) {
      if (blocks[index] !== 0) size += countBits(blocks[index]!);
    }
    return size;
  }

  /** Returns the values in ascending order. */
  toArray(): number[] {
    const { blocks } = this;
    const values: number[] = [];
    for (let index = 0; index < blocks.length; index++) {
      for (let bits = blocks[index]!; bits !== 0; bits &= bits - 1) {
        const lowestBit = 31 - Math.clz32(bits & -bits);
        values.push(index * 32 + lowestBit);
      }
    }
    return values;
  }

  private ensureBlockCount(blockCount: number): void {
    if (blockCount <= this.blocks.length) return;
    const blocks = new Int32Array(blockCount);
    blocks.set(this.blocks);
    this.blocks = blocks;
  }
}

/** Population count of a 32-bit integer. */
function countBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
