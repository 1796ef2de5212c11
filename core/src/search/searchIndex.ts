import { partition, sortBy } from "es-toolkit";

import { Bitset } from "./bitset";
import { compactText, tokenizeText } from "./normalizeText";
import { PostingList } from "./postingList";
import { ReferenceIndex } from "./referenceIndex";
import { RowOrder } from "./rowOrder";
import { Vocabulary } from "./vocabulary";

const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_TOKENS = 16;

/** Shorter substrings occur inside most references. */
const MIN_NEEDLE_LENGTH = 3;

export interface SearchDocument {
  /** Matched by word, with one typo tolerated. */
  text: string;
  /** Like `text`, but cheaper for texts that many items repeat, such as a donor's description. */
  sharedTexts?: string[];
  /** Matched by substring, ignoring spaces and punctuation. An exact match ranks first. */
  references?: string[];
  /** Exact values that a search can be restricted to. */
  tags?: string[];
  /** Among equally ranked items, higher keys come first. Ties keep their insertion order. */
  sortKey?: number;
}

export interface SearchResult<T> {
  totalCount: number;
  /** Returns the best `limit` matches, or all of them. */
  getItems(limit?: number): T[];
}

/** A short token is searched together with a neighbor, as "aa" is in "1K0 615 301 AA". */
function getReferenceNeedles(tokens: string[], index: number): string[] {
  const token = tokens[index]!;
  if (token.length >= MIN_NEEDLE_LENGTH) return [token];
  const previous = tokens[index - 1] ?? "";
  const next = tokens[index + 1] ?? "";
  const pairs = [previous + token, token + next].filter(isNeedle);
  return pairs.length > 0 ? pairs : [tokens.join("")].filter(isNeedle);
}

function isNeedle(text: string): boolean {
  return text.length >= MIN_NEEDLE_LENGTH;
}

/** Indexed as a word, so that the first keystrokes of a reference already find it. */
function abbreviateReference(reference: string): string {
  return isNeedle(reference) ? `${reference.slice(0, MIN_NEEDLE_LENGTH - 1)}.` : reference;
}

/**
 * An incremental in-memory index. An item matches when each token of the query matches one of its
 * words or references. Exact references rank first, then whole-word matches, then the rest.
 */
export class SearchIndex<T> {
  private readonly rowById = new Map<string, number>();
  private readonly items: T[] = [];
  private readonly listsByRow: PostingList[][] = [];
  private readonly listByTag = new Map<string, PostingList>();
  private readonly activeRows = new Bitset();
  private readonly vocabulary = new Vocabulary();
  private readonly references = new ReferenceIndex();
  private readonly order = new RowOrder();

  setItem(id: string, item: T, document: SearchDocument): void {
    const row = this.rowById.get(id) ?? this.items.length;
    const references = (document.references ?? []).map(compactText).filter(Boolean);
    const words = tokenizeText(document.text).concat(references.map(abbreviateReference));
    const lists = words
      .map((word) => this.vocabulary.getWordList(word))
      .concat(
        (document.sharedTexts ?? []).map((text) => this.vocabulary.getSharedTextList(text)),
        (document.tags ?? []).map((tag) => this.getTagList(tag)),
      );
    this.setRowLists(row, lists);
    this.rowById.set(id, row);
    this.items[row] = item;
    this.activeRows.add(row);
    this.references.setRow(row, references);
    this.order.setKey(row, document.sortKey ?? 0);
  }

  deleteItem(id: string): void {
    const row = this.rowById.get(id);
    if (row === undefined) return;
    this.setRowLists(row, []);
    this.activeRows.delete(row);
  }

  /** Returns the tags that at least one item has. */
  getTags(): string[] {
    return [...this.listByTag].filter(([, list]) => list.getRows().length > 0).map(([tag]) => tag);
  }

  /** Returns the items that have `tag`, in no particular order. */
  getTaggedItems(tag: string): T[] {
    return (this.listByTag.get(tag)?.getRows() ?? []).map((row) => this.items[row]!);
  }

  /** Searches the items that have all `tags`. An empty `query` matches each of them. */
  search(query: string, tags: string[] = []): SearchResult<T> {
    const candidates = this.activeRows.clone();
    for (const tag of tags) {
      const list = this.listByTag.get(tag);
      candidates.intersectWith(this.mergeLists(list ? [list] : []));
    }
    const tokens = tokenizeText(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_TOKENS);
    const ranks = tokens.length > 0 ? this.rankMatches(tokens, candidates) : [candidates];
    return {
      totalCount: ranks.reduce((count, rank) => count + rank.getSize(), 0),
      getItems: (limit = Infinity) => {
        let rows: number[] = [];
        for (const rank of ranks)
          rows = rows.concat(this.order.takeRows(rank, limit - rows.length));
        return rows.map((row) => this.items[row]!);
      },
    };
  }

  /** Returns disjoint sets of matching rows, the best rank first. */
  private rankMatches(tokens: string[], candidates: Bitset): Bitset[] {
    const { vocabulary, references } = this;
    // Each set holds the rows in which every token so far matched at least that well.
    const referenceRows = candidates.clone();
    const exactRows = candidates.clone();
    const partialRows = candidates.clone();
    const typoRows = candidates.clone();

    const terms = tokens.map((token, index) => {
      const wordRows = this.mergeLists(vocabulary.findPartialMatches(token));
      const needles = getReferenceNeedles(tokens, index);
      return { token, needles, wordRows, rowCount: wordRows.getSize() };
    });
    // The rarest term goes first, so that later ones test few references.
    for (const { token, needles, wordRows, rowCount } of sortBy(terms, ["rowCount"])) {
      const needleRows = new Bitset();
      for (const needle of needles) {
        needleRows.unionWith(references.findPartialMatches(needle, typoRows));
      }
      const partial = wordRows.unionWith(needleRows);
      const corrected = this.mergeLists(vocabulary.findTypoMatches(token)).unionWith(partial);
      const exact = this.mergeLists(vocabulary.findExactMatches(token));
      referenceRows.intersectWith(needleRows);
      exactRows.intersectWith(exact.unionWith(references.findExactMatches(token, needleRows)));
      partialRows.intersectWith(rowCount > 0 ? partial : corrected);
      typoRows.intersectWith(corrected);
    }

    // A known word is treated as a typo only when nothing else matches.
    if (partialRows.getSize() === 0) return [typoRows];
    const exactReferenceRows = references.findExactMatches(tokens.join(""), referenceRows);
    return [
      exactReferenceRows,
      exactRows.subtract(exactReferenceRows),
      partialRows.subtract(exactReferenceRows).subtract(exactRows),
    ];
  }

  /** Touches only the lists that differ, because removal is linear in a list's length. */
  private setRowLists(row: number, lists: PostingList[]): void {
    const [kept, removed] = partition(this.listsByRow[row] ?? [], (list) => lists.includes(list));
    const added = lists.filter((list) => !kept.includes(list));
    for (const list of removed) list.removeRow(row);
    for (const list of added) list.addRow(row);
    this.listsByRow[row] = kept.concat(added);
  }

  private mergeLists(lists: PostingList[]): Bitset {
    const rows = new Bitset(this.items.length);
    for (const list of lists) list.mergeInto(rows, this.items.length);
    return rows;
  }

  private getTagList(tag: string): PostingList {
    let list = this.listByTag.get(tag);
    if (!list) {
      list = new PostingList();
      this.listByTag.set(tag, list);
    }
    return list;
  }
}
