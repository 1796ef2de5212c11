import { type CompanyRecord, defineCollection } from "../common/collection";

/** Omits I, O and Q, which read as digits on a label. */
const PREFIX_ALPHABET = "ABCDEFGHJKLMNPRSTUVWXYZ";
const MIN_PREFIX_LENGTH = 2;
const MIN_COUNTER_DIGITS = 4;

/** The server's count of the prefixes that it has allocated to a company's devices. */
interface PrefixCounter extends CompanyRecord {
  nextIndex: number;
}

export const PREFIX_COUNTERS = defineCollection<PrefixCounter>("stockPrefixCounters");

/** A device's own range of stock numbers. No other device has the same `prefix`. */
export interface StockNumberSequence {
  prefix: string;
  /** The last counter that was used; 0 for a new prefix. */
  counter: number;
}

/** Maps 0, 1, 2… to "AA", "AB", "AC"…, and to three letters after "ZZ". */
export function formatPrefix(index: number): string {
  const radix = PREFIX_ALPHABET.length;
  const digits = index.toString(radix).padStart(MIN_PREFIX_LENGTH, "0");
  return [...digits].map((digit) => PREFIX_ALPHABET[parseInt(digit, radix)]).join("");
}

export function formatStockNumber({ prefix, counter }: StockNumberSequence): string {
  return `${prefix}-${String(counter).padStart(MIN_COUNTER_DIGITS, "0")}`;
}

/** Advances to the next free number. An import can have used numbers of this prefix. */
export function advanceSequence(
  sequence: StockNumberSequence,
  isUsed: (sku: string) => boolean,
): StockNumberSequence {
  const nextSequence = { ...sequence, counter: sequence.counter + 1 };
  while (isUsed(formatStockNumber(nextSequence))) nextSequence.counter += 1;
  return nextSequence;
}
