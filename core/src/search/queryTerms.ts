import { sortBy, sumBy } from "es-toolkit";

import { countPostings, type PostingList } from "./postingList";
import { getPrefixNeedle } from "./referenceIndex";
import type { Vocabulary } from "./vocabulary";

/** Shorter substrings occur inside most references. */
const MIN_NEEDLE_LENGTH = 3;

/** In postings. A term with more leaves so many rows that a later needle still scans every block. */
const REFERENCE_SCAN_COST = 10_000;

/** One token of a query. A row matches it through any of `lists` or `needles`. */
export interface QueryTerm {
  token: string;
  lists: PostingList[];
  /** Substrings to find in references. */
  needles: string[];
}

export function isNeedle(text: string): boolean {
  return text.length >= MIN_NEEDLE_LENGTH;
}

/** A short token must start a reference or join a neighbor, as "aa" does in "1K0 615 301 AA". */
function getNeedles(tokens: string[], index: number): string[] {
  const token = tokens[index]!;
  if (isNeedle(token)) return [token];
  if (tokens.length === 1) return [];
  const previous = tokens[index - 1] ?? "";
  const next = tokens[index + 1] ?? "";
  const pairs = [previous + token, token + next].filter(isNeedle);
  const joined = pairs.length > 0 ? pairs : [tokens.join("")].filter(isNeedle);
  return /\d/.test(token) ? [...joined, getPrefixNeedle(token)] : joined;
}

function estimateCost({ lists, needles }: QueryTerm): number {
  const slowNeedles = needles.filter((needle) => /[^a-z]/.test(needle));
  // Subtracting the length prefers the longer of two needles, which has fewer matches.
  const scanCost = sumBy(slowNeedles, (needle) => REFERENCE_SCAN_COST - needle.length);
  return countPostings(lists) + scanCost;
}

/**
 * Returns the cheapest term first, so that the others are tested on few rows. With `typos` set to
 * `unknownWords`, only a token that is in no indexed word is treated as a typo.
 */
export function buildQueryTerms(
  vocabulary: Vocabulary,
  tokens: string[],
  typos: "unknownWords" | "allWords",
): QueryTerm[] {
  const terms = tokens.map((token, index) => {
    const lists = vocabulary.findPartialMatches(token);
    const isTypo = typos === "allWords" || lists.every(({ rows }) => rows.length === 0);
    return {
      token,
      lists: isTypo ? lists.concat(vocabulary.findTypoMatches(token)) : lists,
      needles: getNeedles(tokens, index),
    };
  });
  const costByTerm = new Map(terms.map((term) => [term, estimateCost(term)]));
  return sortBy(terms, [(term) => costByTerm.get(term)]);
}
