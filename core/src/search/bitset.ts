/** Population count of a 32-bit integer. */
function countBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** A set of non-negative integers, stored as one bit each in blocks of 32. */
export class Bitset {
  private blocks: Int32Array;
  /** The indexes of the non-zero blocks, unordered. Operations visit only these. */
  private usedIndexes: number[] = [];

  constructor(capacity: number) {
    this.blocks = new Int32Array(Math.ceil(capacity / 32));
  }

  has(value: number): boolean {
    return ((this.blocks[value >> 5] ?? 0) & (1 << value)) !== 0;
  }

  /** Every value must be below the capacity. */
  addAll(values: readonly number[]): this {
    const { blocks, usedIndexes } = this;
    for (let position = values.length - 1; position >= 0; position--) {
      const value = values[position]!;
      const bits = blocks[value >> 5]!;
      if (bits === 0) usedIndexes.push(value >> 5);
      blocks[value >> 5] = bits | (1 << value);
    }
    return this;
  }

  /** `other` must not have a larger capacity. */
  addSet(other: Bitset): this {
    const { blocks, usedIndexes } = this;
    for (const index of other.usedIndexes) {
      const bits = blocks[index]!;
      if (bits === 0) usedIndexes.push(index);
      blocks[index] = bits | other.blocks[index]!;
    }
    return this;
  }

  getIntersection(other: Bitset): Bitset {
    return this.maskWith(other, 0);
  }

  getDifference(other: Bitset): Bitset {
    return other.isEmpty() ? this : this.maskWith(other, ~0);
  }

  isEmpty(): boolean {
    return this.usedIndexes.length === 0;
  }

  /** Counting stops once it passes `limit`. */
  getSize(limit = Infinity): number {
    const { blocks, usedIndexes } = this;
    let size = 0;
    for (let position = 0; position < usedIndexes.length && size <= limit; position++) {
      size += countBits(blocks[usedIndexes[position]!]!);
    }
    return size;
  }

  /** Returns the values in no particular order. */
  toArray(): number[] {
    const values: number[] = [];
    for (const index of this.usedIndexes) {
      for (let bits = this.blocks[index]!; bits !== 0; bits &= bits - 1) {
        values.push(index * 32 + 31 - Math.clz32(bits & -bits));
      }
    }
    return values;
  }

  filter(predicate: (value: number) => boolean): Bitset {
    return new Bitset(this.blocks.length * 32).addAll(this.toArray().filter(predicate));
  }

  /** `inversion` is XORed into each block of `other` before it masks this set. */
  private maskWith(other: Bitset, inversion: number): Bitset {
    const result = new Bitset(this.blocks.length * 32);
    const [source, mask, target] = [this.blocks, other.blocks, result.blocks];
    result.usedIndexes = this.usedIndexes.filter((index) => {
      const bits = source[index]! & ((mask[index] ?? 0) ^ inversion);
      target[index] = bits;
      return bits !== 0;
    });
    return result;
  }
}
