import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

/**
 * Maps each document of a large query as it arrives. `query.get()` retains every snapshot until the
 * last one, and a snapshot takes about twice the memory of its record.
 */
export async function mapDocuments<T, Result>(
  query: Query<T>,
  mapDocument: (document: QueryDocumentSnapshot<T>) => Result,
): Promise<Result[]> {
  const documents: AsyncIterable<unknown> = query.stream();
  const results: Result[] = [];
  for await (const document of documents) {
    results.push(mapDocument(document as QueryDocumentSnapshot<T>));
  }
  return results;
}
