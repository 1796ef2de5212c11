import { compact, isFunction, noop } from "es-toolkit";

import { SAMPLE_ID, SAMPLE_RECORD_BY_COLLECTION } from "./sampleRecords";

/** A collection, query or document that holds at most one record. */
interface Reference {
  record?: object;
  withConverter(): Reference;
}

function createReference(record?: object): Reference {
  return { record, withConverter: () => createReference(record) };
}

function readSnapshot({ record }: Reference) {
  const docs = compact([record]).map((data) => ({ data: () => data }));
  return {
    metadata: { fromCache: false },
    data: () => record,
    docs,
    size: docs.length,
    docChanges: () => docs.map((doc) => ({ type: "added", doc })),
  };
}

/** The read functions of `firebase/firestore` that screens call. Filters are ignored. */
export const fakeFirestore = {
  collection: (_firestore: unknown, path: string) =>
    createReference(SAMPLE_RECORD_BY_COLLECTION[path.split("/").at(-1)!]),
  doc: (collection: Reference, id: string) => (id === SAMPLE_ID ? collection : createReference()),
  query: (reference: Reference) => reference,
  where: noop,
  orderBy: noop,
  limit: noop,
  sum: noop,
  onSnapshot(reference: Reference, ...optionsAndCallbacks: unknown[]) {
    const onNext = optionsAndCallbacks.find(isFunction)!;
    const timeout = setTimeout(() => onNext(readSnapshot(reference)));
    return () => clearTimeout(timeout);
  },
  getDocFromServer: async (reference: Reference) => readSnapshot(reference),
  getDocsFromServer: async (reference: Reference) => readSnapshot(reference),
  getCountFromServer: async () => ({ data: () => ({ count: 0 }) }),
  getAggregateFromServer: async () => ({ data: () => ({}) }),
};
