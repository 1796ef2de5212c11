import { deburr, range, uniq } from "es-toolkit";

import type { NumberedInvoice } from "./invoice";

const MAX_TERM_LENGTH = 24;
const MAX_NAME_WORD_COUNT = 4;

export function toSearchTerm(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "")
    .slice(0, MAX_TERM_LENGTH);
}

function listPrefixes(text: string): string[] {
  const term = toSearchTerm(text);
  return range(term.length).map((index) => term.slice(0, index + 1));
}

/**
 * Lists the `toSearchTerm` values that find a document with one `array-contains` query: the start
 * of its number, its sequence, and the buyer's name from any of its first words onwards.
 */
export function listSearchTerms({ legalNumber, sequence, buyer }: NumberedInvoice): string[] {
  const words = buyer?.name.split(/\s+/) ?? [];
  const nameSuffixes = words
    .slice(0, MAX_NAME_WORD_COUNT)
    .map((_word, index) => words.slice(index).join(""));
  return uniq([
    ...[legalNumber, ...nameSuffixes].flatMap(listPrefixes),
    ...(legalNumber.match(/\d+$/) ?? []),
    ...(sequence === null ? [] : [String(sequence)]),
  ]);
}
