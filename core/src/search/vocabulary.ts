import { getIndexedWords } from "./normalizeText";
import { appendList, PostingList } from "./postingList";

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

/** Numbers and shorter words are one edit away from too many others. */
const CORRECTABLE_WORD = /^[a-z]{4,30}$/;

/** From this length a token also matches inside a word: "spiegel" finds "aussenspiegel". */
const MIN_INFIX_LENGTH = 4;

/** Returns the strings one insertion, deletion, substitution or transposition away from `word`. */
function generateEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const rest = tail.slice(1);
    edits.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of ALPHABET) edits.push(head + letter + tail, head + letter + rest);
  }
  return edits;
}

/** Maps words to the posting lists of the rows that contain them. */
export class Vocabulary {
  /** The first list is the word's own; the others belong to groups whose text contains it. */
  private readonly listsByWord = new Map<string, [PostingList, ...PostingList[]]>();
  private readonly listsBySegment = new Map<string, PostingList[]>();
  /** For each prefix shorter than `MIN_INFIX_LENGTH`, the lists of the words that have it. */
  private readonly listsByPrefix = new Map<string, PostingList[]>();
  /** Every word between spaces, so that the engine's native `indexOf` does the scanning. */
  private joinedWords = " ";

  /** Returns the lists of the words in `segment`, a run of text without spaces. */
  getSegmentLists(segment: string): PostingList[] {
    const existingLists = this.listsBySegment.get(segment);
    if (existingLists) return existingLists;
    const lists = getIndexedWords(segment).map((word) => this.registerWord(word)[0]);
    this.listsBySegment.set(segment, lists);
    return lists;
  }

  /** Makes each word of `text` match the rows of `list`. */
  registerText(text: string, list: PostingList): void {
    const words = getIndexedWords(text);
    for (const word of words) this.registerWord(word).push(list);
    // In one run, so that `appendList` drops a prefix that two of the words share.
    for (const word of words) this.registerPrefixes(word, list);
  }

  findExactMatches(token: string): PostingList[] {
    return this.listsByWord.get(token) ?? [];
  }

  /** Includes the exact matches. */
  findPartialMatches(token: string): PostingList[] {
    if (token.length < MIN_INFIX_LENGTH) return this.listsByPrefix.get(token) ?? [];
    const { joinedWords } = this;
    const lists = new Set<PostingList>();
    let offset = joinedWords.indexOf(token);
    while (offset !== -1) {
      const start = joinedWords.lastIndexOf(" ", offset) + 1;
      const end = joinedWords.indexOf(" ", start);
      for (const list of this.findExactMatches(joinedWords.slice(start, end))) lists.add(list);
      offset = joinedWords.indexOf(token, end);
    }
    return [...lists];
  }

  findTypoMatches(token: string): PostingList[] {
    if (!CORRECTABLE_WORD.test(token)) return [];
    const words = generateEdits(token).filter(
      (edit) => this.listsByWord.has(edit) && edit !== token,
    );
    return [...new Set(words)].flatMap((word) => this.findExactMatches(word));
  }

  private registerWord(word: string): [PostingList, ...PostingList[]] {
    let lists = this.listsByWord.get(word);
    if (!lists) {
      lists = [new PostingList()];
      this.listsByWord.set(word, lists);
      this.registerPrefixes(word, lists[0]);
      this.joinedWords += `${word} `;
    }
    return lists;
  }

  private registerPrefixes(word: string, list: PostingList): void {
    for (let length = 1; length < MIN_INFIX_LENGTH; length++) {
      appendList(this.listsByPrefix, word.slice(0, length), list);
    }
  }
}
