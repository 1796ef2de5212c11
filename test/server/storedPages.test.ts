import { randomBytes } from "node:crypto";

import { getCollection, getCompanyReference } from "@bielora/backend/db/references";
import { MIN_STORED_PAGE_SIZE, visitChanges } from "@bielora/backend/domains/offline/readChanges";
import { rebuildStoredPages } from "@bielora/backend/domains/offline/rebuildStoredPages";
import { STORED_PAGES } from "@bielora/backend/domains/offline/storedPages";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import { PARTS } from "@bielora/core/stock/part";
import { addDays } from "date-fns/addDays";
import { range } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { beforeEach, expect, test } from "vitest";

import type { SeededCompany } from "../../dev/seed/accounts";
import { createTestCompany } from "../support/backend";

const SETTLED_TIME = new Date("2026-01-01");

let yard: SeededCompany;
beforeEach(async () => {
  yard = await createTestCompany();
});

async function insertRecords({
  collection = PARTS,
  recordCount = MIN_STORED_PAGE_SIZE,
  buildFields = () => ({}),
} = {}) {
  const batch = yard.firestore.batch();
  for (const index of range(recordCount)) {
    const fields = { title: "Alternator", updatedAt: SETTLED_TIME, ...buildFields() };
    batch.set(getCollection(yard, collection).doc(`P${index}`), fields);
  }
  await batch.commit();
}

async function downloadRecords(collection = PARTS) {
  const records = [];
  await visitChanges(yard, collection, 0, (record) => records.push(record));
  return records;
}

async function downloadTitlesOfFirstPart(): Promise<string[]> {
  return (await downloadRecords()).filter(({ id }) => id === "P0").map(({ title }) => title);
}

function renameFirstPart(updatedAt: Date | FieldValue = FieldValue.serverTimestamp()) {
  return getCollection(yard, PARTS).doc("P0").update({ title: "Gearbox", updatedAt });
}

async function countStoredPages(): Promise<number> {
  return (await getCollection(yard, STORED_PAGES).count().get()).data().count;
}

function rebuildAfterDays(dayCount: number): Promise<void> {
  return rebuildStoredPages({ ...yard, getNow: () => addDays(new Date(), dayCount) });
}

test("a second download rereads no unchanged part", async () => {
  await insertRecords();
  await downloadRecords();
  // Without a new timestamp, only a read of the part's own document shows this title.
  await renameFirstPart(SETTLED_TIME);

  expect(await downloadTitlesOfFirstPart()).toEqual(["Alternator"]);
});

test("a stored page gives the same records as the documents", async () => {
  await insertRecords({ buildFields: () => ({ iamRefs: ["A"], createdAt: SETTLED_TIME }) });
  await downloadRecords();

  const { docs } = await getCollection(yard, PARTS).get();
  expect(await downloadRecords()).toEqual(docs.map((document) => document.data()));
});

test("a part that changed after its page was stored ends at its current version", async () => {
  await insertRecords();
  await downloadRecords();
  await renameFirstPart();

  expect(await downloadTitlesOfFirstPart()).toEqual(["Alternator", "Gearbox"]);
});

test("records within the cursor overlap are not stored", async () => {
  await insertRecords({ buildFields: () => ({ updatedAt: addDays(new Date(), 1) }) });
  await downloadRecords();

  expect(await countStoredPages()).toBe(0);
});

test("customers are not stored", async () => {
  await insertRecords({ collection: CUSTOMERS });
  await downloadRecords(CUSTOMERS);

  expect(await countStoredPages()).toBe(0);
});

test("records that exceed one document are stored in several pages", async () => {
  const recordCount = 2 * MIN_STORED_PAGE_SIZE;
  const buildFields = () => ({ notes: randomBytes(3000).toString("base64") });
  await insertRecords({ recordCount, buildFields });
  await downloadRecords();

  expect(await countStoredPages()).toBe(2);
  expect(await downloadRecords()).toHaveLength(recordCount);
});

test("the rebuild drops outdated versions after a week", async () => {
  await insertRecords({ recordCount: MIN_STORED_PAGE_SIZE + 1 });
  await downloadRecords();
  await renameFirstPart();
  await rebuildAfterDays(8);

  expect(await countStoredPages()).toBe(1);
  expect(await downloadTitlesOfFirstPart()).toEqual(["Gearbox"]);
});

test("the rebuild keeps pages that are under a week old", async () => {
  await insertRecords();
  await downloadRecords();
  await renameFirstPart();
  await rebuildAfterDays(6);

  expect(await downloadTitlesOfFirstPart()).toEqual(["Alternator", "Gearbox"]);
});

test("the rebuild deletes the pages of a closed company", async () => {
  await insertRecords();
  await downloadRecords();
  await getCompanyReference(yard).update({ closedAt: new Date() });
  await rebuildAfterDays(8);

  expect(await countStoredPages()).toBe(0);
});
