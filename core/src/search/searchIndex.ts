import { difference, partition, sumBy } from "es-toolkit";

import { Bitset } from "./bitset";
import { tokenizeKeepingCodes, tokenizeText } from "./normalizeText";
import { appendList, countPostings, mergePostingLists, PostingList } from "./postingList";
import { buildQueryTerms, isNeedle, type QueryTerm } from "./queryTerms";
import { ReferenceIndex, type ReferenceMatches } from "./referenceIndex";
import { RowOrder } from "./rowOrder";
import { Vocabulary } from "./vocabulary";

const MAX_QUERY_LENGTH = 200;

/** Testing one row against a set of lists takes about as long as merging this many postings. */
const ROW_TEST_COST = 15;

/** The items that share a text and tags, such as the parts of one donor. */
export type ItemGroup = PostingList;

export interface SearchDocument {
  /** Matched by word, with one typo tolerated. */
  text: string;
  /** From `createGroup` of the same index. */
  groups?: ItemGroup[];
  /** Matched by substring, ignoring spaces and punctuation. An exact match ranks first. */
  references?: string[];
  /** Among equally ranked items, higher keys come first. Ties keep their insertion order. */
  sortKey?: number;
}

export interface SearchResult<T> {
  totalCount: number;
  /** Returns the best `limit` matches, or all of them. */
  getItems(limit?: number): T[];
}

/**
 * An incremental in-memory index. An item matches when each token of the query matches one of its
 * words or references. Exact references rank first, then whole-word matches, then the rest.
 */
export class SearchIndex<T> {
  private readonly rowById = new Map<string, number>();
  private readonly items: T[] = [];
  private readonly listsByRow: PostingList[][] = [];
  private readonly groupsByTag = new Map<string, ItemGroup[]>();
  /** The rows that are not deleted. */
  private readonly activeList = new PostingList();
  private readonly vocabulary = new Vocabulary();
  private readonly references = new ReferenceIndex();
  private readonly order = new RowOrder();

  /**
   * Indexes `text` and `tags` once for all of the group's items. `text` is matched like an item's
   * own, and `tags` are exact values that a search can be restricted to.
   */
  createGroup(text: string, tags: string[] = []): ItemGroup {
    const group = new PostingList();
    this.vocabulary.registerText(text, group);
    for (const tag of tags) appendList(this.groupsByTag, tag, group);
    return group;
  }

  setItem(id: string, item: T, document: SearchDocument): void {
    const row = this.rowById.get(id) ?? this.items.length;
    this.setRowLists(row, this.getDocumentLists(document));
    this.rowById.set(id, row);
    this.items[row] = item;
    this.references.setRow(row, document.references ?? []);
    this.order.setKey(row, document.sortKey ?? 0);
  }

  deleteItem(id: string): void {
    const row = this.rowById.get(id);
    if (row !== undefined) this.setRowLists(row, []);
  }

  /** Returns the tags that at least one item has. */
  getTags(): string[] {
    return [...this.groupsByTag.keys()].filter((tag) => countPostings(this.getGroups(tag)) > 0);
  }

  /** Returns the items that have `tag`, in no particular order. */
  getTaggedItems(tag: string): T[] {
    return this.getGroups(tag).flatMap(({ rows }) => rows.map((row) => this.items[row]!));
  }

  /** Searches the items that have all `tags`. An empty `query` matches each of them. */
  search(query: string, tags: string[] = []): SearchResult<T> {
    const tagGroups = tags.map((tag) => this.getGroups(tag));
    const candidates = (tags.length > 0 ? tagGroups : [[this.activeList]])
      .map((lists) => mergePostingLists(lists, this.items.length))
      .reduce((intersection, rows) => intersection.getIntersection(rows));
    const ranks = this.findRanks(query.slice(0, MAX_QUERY_LENGTH), candidates);
    return {
      totalCount: sumBy(ranks, (rank) => rank.getSize()),
      getItems: (limit = Infinity) => {
        let rows: number[] = [];
        for (const rank of ranks)
          rows = rows.concat(this.order.takeRows(rank, limit - rows.length));
        return rows.map((row) => this.items[row]!);
      },
    };
  }

  /** Returns disjoint sets of matching rows, the best rank first. */
  private findRanks(query: string, candidates: Bitset): Bitset[] {
    const tokens = tokenizeKeepingCodes(query);
    const compactQuery = tokens.join("");
    if (compactQuery === "") return [candidates];
    // Nearly every item has a word that starts with any one character, so that only ranks.
    if (compactQuery.length === 1) {
      const exactRows = this.filterByLists(
        candidates,
        this.vocabulary.findExactMatches(compactQuery),
      );
      return [exactRows, candidates.getDifference(exactRows)];
    }

    const terms = buildQueryTerms(this.vocabulary, tokens, "unknownWords");
    const matches = this.matchTerms(terms, candidates);
    // The first keystrokes of a reference are too short to search, which is not yet "no match".
    if (matches.rows.isEmpty() && !isNeedle(compactQuery)) return [candidates];
    const words = tokenizeText(query);
    if (matches.rows.isEmpty() && words.length > 1) {
      return [
        this.matchTerms(buildQueryTerms(this.vocabulary, words, "allWords"), candidates).rows,
      ];
    }

    const exactReferenceRows = this.references.findExactMatches(
      compactQuery,
      matches.exactCandidates,
    );
    const otherRows = matches.rows.getDifference(exactReferenceRows);
    let exactWordRows = otherRows;
    for (const { token } of terms) {
      const tokenMatches = [
        this.filterByLists(exactWordRows, this.vocabulary.findExactMatches(token)),
      ];
      // The rows with a reference equal to `compactQuery` are already in `exactReferenceRows`.
      if (token !== compactQuery) {
        const referenceRows = matches.exactCandidates.getIntersection(exactWordRows);
        tokenMatches.push(this.references.findExactMatches(token, referenceRows));
      }
      exactWordRows = this.uniteRows(tokenMatches);
    }
    return [exactReferenceRows, exactWordRows, otherRows.getDifference(exactWordRows)];
  }

  private matchTerms(terms: QueryTerm[], candidates: Bitset): ReferenceMatches {
    const exactCandidates: Bitset[] = [];
    let rows = candidates;
    for (const { lists, needles } of terms) {
      const matches = needles.map((needle) => this.references.findPartialMatches(needle, rows));
      exactCandidates.push(...matches.map((match) => match.exactCandidates));
      rows = this.uniteRows([
        this.filterByLists(rows, lists),
        ...matches.map((match) => match.rows),
      ]);
    }
    return { rows, exactCandidates: this.uniteRows(exactCandidates).getIntersection(rows) };
  }

  /** Returns the `candidates` that are in any of `lists`, by whichever method is cheaper. */
  private filterByLists(candidates: Bitset, lists: PostingList[]): Bitset {
    const maxTestedRows = countPostings(lists) / ROW_TEST_COST;
    if (candidates.getSize(maxTestedRows) > maxTestedRows) {
      return mergePostingLists(lists, this.items.length).getIntersection(candidates);
    }
    const listSet = new Set(lists);
    return candidates.filter((row) => this.listsByRow[row]!.some((list) => listSet.has(list)));
  }

  private uniteRows(sets: Bitset[]): Bitset {
    const nonEmptySets = sets.filter((rows) => !rows.isEmpty());
    if (nonEmptySets.length === 1) return nonEmptySets[0]!;
    return nonEmptySets.reduce((union, rows) => union.addSet(rows), new Bitset(this.items.length));
  }

  private getDocumentLists({ text, groups = [], references = [] }: SearchDocument): PostingList[] {
    const segments = text.split(" ");
    for (const reference of references) {
      if (!isNeedle(reference)) segments.push(reference);
    }
    const lists = [this.activeList];
    for (const segment of segments) {
      for (const list of this.vocabulary.getSegmentLists(segment)) lists.push(list);
    }
    return lists.concat(groups);
  }

  private setRowLists(row: number, lists: PostingList[]): void {
    const previousLists = this.listsByRow[row];
    if (!previousLists) {
      for (const list of lists) list.addRow(row);
      this.listsByRow[row] = lists;
      return;
    }
    // Only the lists that differ are touched, because removal is linear in a list's length.
    const [kept, removed] = partition(previousLists, (list) => lists.includes(list));
    const added = difference(lists, kept);
    for (const list of removed) list.removeRow(row);
    for (const list of added) list.addRow(row);
    this.listsByRow[row] = kept.concat(added);
  }

  private getGroups(tag: string): ItemGroup[] {
    return this.groupsByTag.get(tag) ?? [];
  }
}
