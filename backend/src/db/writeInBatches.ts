import type { DocumentReference, Query, WriteBatch } from "firebase-admin/firestore";

const BATCH_SIZE = 500;

/** Calls `write` once for each document that `query` matches, and commits the writes in batches. */
export async function writeInBatches<T>(
  query: Query<T>,
  write: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const firstPageQuery = query.select().limit(BATCH_SIZE);
  let page = await firstPageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    for (const snapshot of page.docs) write(batch, snapshot.ref);
    await batch.commit();
    page = await firstPageQuery.startAfter(page.docs.at(-1)).get();
  }
}
