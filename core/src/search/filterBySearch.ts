import { type SearchDocument, SearchIndex } from "./searchIndex";

const indexCache = new WeakMap<object, { getDocument: unknown; index: SearchIndex<unknown> }>();

/**
 * Returns the `items` that match `query`, best first and otherwise in their given order. The index
 * is reused for as long as `items` and `getDocument` keep their identity.
 */
export function filterBySearch<T>(
  items: readonly T[],
  query: string,
  getDocument: (item: T) => SearchDocument,
): T[] {
  if (query.trim() === "") return [...items];
  let cached = indexCache.get(items);
  if (cached?.getDocument !== getDocument) {
    const index = new SearchIndex<T>();
    items.forEach((item, position) => index.setItem(String(position), item, getDocument(item)));
    cached = { getDocument, index };
    indexCache.set(items, cached);
  }
  return cached.index.search(query).getItems() as T[];
}
