import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { uniq } from "es-toolkit";
import { expect, test } from "vitest";

import { EXPORT_TABLES } from "./exportTables";

const SECRET_COLLECTIONS = ["connections", "verifactuSenders"];
const DERIVED_COLLECTIONS = [
  "certificateCounters",
  "fiscalChains",
  "invoicePdfs",
  "orderRevenues",
  "registerTotals",
  "remoteStates",
  "salesMonths",
  "stockPrefixCounters",
  "storedPages",
  "vehicleKeys",
];
const TRANSIENT_COLLECTIONS = ["commandReceipts", "locks", "registerTasks", "storeOrderRequests"];

/** Parts and vehicles export the URLs of their photos. */
const INTERNAL_COLLECTIONS = [
  "photos",
  ...SECRET_COLLECTIONS,
  ...DERIVED_COLLECTIONS,
  ...TRANSIENT_COLLECTIONS,
];

function listDefinedCollections(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((source) => [...source.matchAll(/defineCollection<[^(]+>\(\s*"(\w+)"/g)])
    .map((match) => match[1]);
}

test("every collection is either exported or listed as internal", () => {
  const defined = ["core/src", "backend/src"].flatMap(listDefinedCollections);
  const exported = Object.values(EXPORT_TABLES).flatMap((table) => table.collection?.name ?? []);
  expect([...uniq(exported), ...INTERNAL_COLLECTIONS].sort()).toEqual(uniq(defined).sort());
});

test("no exported field is named like a secret", () => {
  const fields = Object.values(EXPORT_TABLES).flatMap((table) => table.fields);
  expect(fields.filter((field) => /hash|secret|token|password|credential/i.test(field))).toEqual(
    [],
  );
});
