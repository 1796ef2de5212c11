import { mapValues } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { COMPOSED_QUERIES } from "./support/composedQueries";
import { findQueries } from "./support/findQueries";
import { hasCompositeIndex, hasIndex } from "./support/hasIndex";
import { SOURCE_FILES } from "./support/sourceFiles";
import indexFile from "../../firestore.indexes.json";

const LITERAL_FILTER = /"([\w.]+)",\s*"([<>=!]=?|in|not-in|array-contains[\w-]*)"/g;
const EXPIRING_RECORD_TYPE = /interface (\w+)[^{]*\{\n(?: .*\n)*?  expiresAt\??: Date/g;

const scannedFiles = SOURCE_FILES.map(findQueries);
const filesWithFragments = scannedFiles.filter(({ fragments }) => fragments.length > 0);
const allQueries = scannedFiles.flatMap(({ filePath, queries }) =>
  [...queries, ...(COMPOSED_QUERIES[filePath]?.queries ?? [])].map((query) => ({
    filePath,
    ...query,
  })),
);

function scanSource(text: string) {
  return findQueries({ filePath: "example.ts", text });
}

test("every query has an index", () => {
  expect(allQueries.filter((query) => !hasIndex(indexFile, query))).toEqual([]);
});

test("every query fragment is counted in COMPOSED_QUERIES", () => {
  const fragmentCounts = Object.fromEntries(
    filesWithFragments.map(({ filePath, fragments }) => [filePath, fragments.length]),
  );
  expect(fragmentCounts).toEqual(mapValues(COMPOSED_QUERIES, (entry) => entry.fragmentCount));
});

test.each(filesWithFragments)(
  "COMPOSED_QUERIES has the literal filters of $filePath",
  ({ filePath, fragments }) => {
    const listedFilters = (COMPOSED_QUERIES[filePath]?.queries ?? [])
      .flatMap((query) => query.where ?? [])
      .map((filter) => filter.slice(0, 2));
    const literalFilters = [...fragments.join().matchAll(LITERAL_FILTER)].map((match) =>
      match.slice(1),
    );
    expect(listedFilters).toEqual(expect.arrayContaining(literalFilters));
  },
);

test("every composite index serves a query", () => {
  const unusedIndexes = indexFile.indexes.filter(
    (index) =>
      !allQueries.some((query) =>
        hasCompositeIndex({ indexes: [index], fieldOverrides: [] }, query),
      ),
  );
  expect(unusedIndexes).toEqual([]);
});

test("exactly the records with an expiresAt field have a TTL policy", () => {
  const source = SOURCE_FILES.map(({ text }) => text).join("\n");
  const expiringFields = [...source.matchAll(EXPIRING_RECORD_TYPE)].map(([, typeName]) => {
    const [, collectionName] = source.match(`Collection<${typeName}>\\([^"]*"(\\w+)"`);
    return `${collectionName}.expiresAt`;
  });
  const ttlFields = indexFile.fieldOverrides
    .filter((override) => override.ttl)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(ttlFields.toSorted()).toEqual(expiringFields.toSorted());
});

describe("a new query", () => {
  test.each([
    [
      "a missing composite index",
      'getCollection(scope, ORDERS).where("channel", "==", id).orderBy("createdAt")',
    ],
    [
      "the opposite direction",
      'usePagedQuery({ collection: ORDERS, where: [["state", "==", state]], orderBy: ["createdAt", "asc"] })',
    ],
    [
      "a missing collection-group index",
      'firestore.collectionGroup(ORDERS.name).where("state", "==", state)',
    ],
    ["an exempt field", 'getCollection(scope, PARTS).where("notes", "==", notes)'],
    ["a field of an exempt map", 'getCollection(scope, INVOICES).where("buyer.name", "==", name)'],
  ])("fails with %s", (_description, source) => {
    expect(scanSource(source).queries.map((query) => hasIndex(indexFile, query))).toEqual([false]);
  });

  test.each([
    'orders.where("state", "==", state)',
    'getCollection(scope, ORDERS).where(field, "==", value)',
    "getCollection(scope, ORDERS).aggregate(sums)",
    "usePagedQuery({ collection: ORDERS, where })",
    'import { where } from "firebase/firestore"',
  ])("is reported as a fragment if it is not literal: %s", (source) => {
    expect(scanSource(source).fragments).toHaveLength(1);
  });
});
