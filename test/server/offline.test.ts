import { randomUUID } from "node:crypto";

import { getCollection } from "@bielora/backend/db/references";
import { CHANGES_PAGE_SIZE } from "@bielora/backend/domains/offline/readChanges";
import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { decodeRecords } from "@bielora/core/offline/serialization";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { runCommandTransaction } from "@bielora/frontend/src/services/offline/commandTransaction";
import { settleCommand } from "@bielora/frontend/src/services/offline/settleCommand";
import { range } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import { expect, test } from "vitest";

import { insertPart } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";
import { readPart } from "../support/records";
import { connectAs } from "../support/rules";

const ALL_PARTS = { collectionName: PARTS.name, sinceMs: 0, pageToken: null };

const yard = await createTestCompany();
const scope = { companyId: yard.companyId, userId: yard.operator.userId };

function buildDecrement(partId: string): QueuedCommand {
  return {
    id: randomUUID(),
    type: "adjustQuantity",
    input: { partId, delta: -1, reason: "adjust" },
    submittedAt: new Date(),
    sequence: 1,
    status: "pending",
    writes: [],
  };
}

test("a command sent again after its commit changes nothing and is no conflict", async () => {
  const part = await insertPart(yard, { quantity: 5 });
  const command = buildDecrement(part.id);
  await runCommandTransaction(connectAs(yard.operator), scope, command);

  const result = await runCommandTransaction(connectAs(yard.operator), scope, command);

  const { quantity, updatedAt } = await readPart(yard, part);
  const moves = getCollection(yard, STOCK_MOVES)
    .where("partId", "==", part.id)
    .where("delta", "==", -1);
  expect(result).toMatchObject({ status: "committed", minUpdatedAtMs: updatedAt.getTime() });
  expect(quantity).toBe(4);
  expect((await moves.get()).docs.map((move) => move.id)).toEqual([command.id]);
});

test("a command denied for an outdated role commits after the token refresh", async () => {
  const part = await insertPart(yard, { quantity: 5 });
  const command = buildDecrement(part.id);
  let firestore = connectAs({ token: { ...yard.operator.token, role: "sales" } });

  await settleCommand(
    () => runCommandTransaction(firestore, scope, command),
    async () => {
      firestore = connectAs(yard.operator);
    },
  );

  expect((await readPart(yard, part)).quantity).toBe(4);
});

test("listChanges returns the caller's company's whole records after the cursor", async () => {
  const company = await createTestCompany();
  const earlier = await readPart(company, await insertPart(company));
  await insertPart(yard);
  const later = await readPart(company, await insertPart(company));

  const sinceMs = earlier.updatedAt.getTime() + 1;
  const page = await company.sales.call("offline", "listChanges", { ...ALL_PARTS, sinceMs });

  expect(decodeRecords(page.records)).toEqual([later]);
});

test("listChanges pages through records that share one timestamp", async () => {
  const company = await createTestCompany();
  const ids = range(CHANGES_PAGE_SIZE + 1).map((index) => `P${index}`);
  const updatedAt = new Timestamp(Date.parse("2026-03-15") / 1000, 123_456_000);
  const batch = company.firestore.batch();
  for (const id of ids)
    batch.set(getCollection(company, PARTS).doc(id), { updatedAt }, { merge: true });
  await batch.commit();

  const first = await company.admin.call("offline", "listChanges", ALL_PARTS);
  const pageToken = first.nextPageToken;
  const second = await company.admin.call("offline", "listChanges", { ...ALL_PARTS, pageToken });

  const parts = [first, second].flatMap((page) => decodeRecords<Part>(page.records));
  expect(parts.map((part) => part.id)).toEqual(ids.toSorted());
  expect([first.totalCount, second.nextPageToken]).toEqual([ids.length, null]);
});

test.each([
  ["operator", "customers"],
  ["admin", "apiKeys"],
] as const)("listChanges refuses an %s the collection %s", async (role, collectionName) => {
  const request = yard[role].call("offline", "listChanges", { ...ALL_PARTS, collectionName });

  await expect(request).rejects.toMatchObject({ code: "permission-denied" });
});

test("listChanges gives sales the customers", async () => {
  const request = yard.sales.call("offline", "listChanges", {
    ...ALL_PARTS,
    collectionName: "customers",
  });

  await expect(request).resolves.toMatchObject({ totalCount: 0 });
});
