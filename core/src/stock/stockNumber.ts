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
  nextCounter: number;
}

/** Maps 0, 1, 2… to "AA", "AB", "AC"…, and to three letters after "ZZ". */
export function formatPrefix(index: number): string {
  const radix = PREFIX_ALPHABET.length;
  const digits = index.toString(radix).padStart(MIN_PREFIX_LENGTH, "0");
  return [...digits].map((digit) => PREFIX_ALPHABET[parseInt(digit, radix)]).join("");
}

/** Takes the next `count` numbers, skipping those for which `isUsed` is true (after an import). */
export function takeStockNumbers(
  sequence: StockNumberSequence,
  count: number,
  isUsed: (sku: string) => boolean,
): { skus: string[]; sequence: StockNumberSequence } {
  const { prefix } = sequence;
  let { nextCounter } = sequence;
  const skus: string[] = [];
  while (skus.length < count) {
    const sku = `${prefix}-${String(nextCounter).padStart(MIN_COUNTER_DIGITS, "0")}`;
    if (!isUsed(sku)) skus.push(sku);
    nextCounter += 1;
  }
  return { skus, sequence: { prefix, nextCounter } };
}
