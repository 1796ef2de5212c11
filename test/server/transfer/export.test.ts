import { hash } from "node:crypto";

import { getCollection } from "@bielora/backend/db/references";
import { EXPORT_PAGE_SIZE } from "@bielora/backend/domains/transfer/exportPage";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { EXPORT_ENTITIES } from "@bielora/core/transfer/export/exportRequest";
import { range } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import { beforeAll, describe, expect, test } from "vitest";

import { insertCustomer } from "../../../dev/seed/records/customers";
import { buildOrderLine, insertOrder } from "../../../dev/seed/records/orders";
import { insertParts } from "../../../dev/seed/records/parts";
import { insertVehicles } from "../../../dev/seed/records/vehicles";
import { createTestCompany } from "../../support/backend";
import { exportCsv } from "../../support/transfer";

const yard = await createTestCompany({ country: "DE" });
const MARCH = { fromDate: "2026-03-01", toDate: "2026-03-31" };

async function exportLines(entity, dateRange = {}, company = yard) {
  const { csv } = await exportCsv(company.admin.call, entity, dateRange);
  return csv.trim().split("\r\n").slice(1);
}

async function exportFirstColumn(entity, dateRange = {}) {
  return (await exportLines(entity, dateRange)).map((line) => line.split(";")[0]);
}

test.each(EXPORT_ENTITIES)("the %s file starts with a header row", async (entity) => {
  const { csv } = await exportCsv(yard.admin.call, entity, MARCH);
  expect(csv).toMatch(/^\uFEFF\w+(;[\w.]+)+\r\n/);
});

test("the company file holds only the caller's company", async () => {
  await createTestCompany();
  expect(await exportFirstColumn("company")).toEqual([yard.company.name]);
});

test("archived parts are exported and deleted ones are not", async () => {
  await insertParts(yard, [
    { sku: "A1", status: "archived" },
    { sku: "A2", status: "deleted" },
  ]);
  expect(await exportFirstColumn("parts")).toEqual(["A1"]);
});

test("an order line is a row with decimal amounts", async () => {
  const line = buildOrderLine(null, {
    title: "=SUM(A1)",
    qty: 2,
    unitPriceCents: 4250,
    vatRateBps: 1900,
  });
  const order = await insertOrder(yard, { lines: [line] });
  expect(await exportLines("orderLines")).toEqual([
    `${order.id};;'=SUM(A1);2;42,50;19,00;standard`,
  ]);
});

test("neither an API key nor its hash is exported", async () => {
  const fields = { label: "Website", scope: "stock", allowsChanges: false };
  const { key } = await yard.admin.call("channels", "createApiKey", fields);
  const [line] = await exportLines("apiKeys");
  expect(line).toMatch(/^Website;stock;/);
  expect(line).not.toContain(key.slice(-16));
  expect(line).not.toContain(hash("sha256", key));
});

test("a range of calendar dates includes both ends", async () => {
  const entryDates = ["2026-02-28", "2026-03-01", "2026-03-31", "2026-04-01"];
  await insertVehicles(
    yard,
    entryDates.map((entryDate) => ({ entryDate, plate: entryDate })),
  );
  expect(await exportFirstColumn("vehicles", MARCH)).toEqual(["2026-03-01", "2026-03-31"]);
});

test("a range of times follows the company's time zone", async () => {
  await insertCustomer(yard, { name: "First of March", createdAt: new Date("2026-02-28T23:30Z") });
  await insertCustomer(yard, { name: "First of April", createdAt: new Date("2026-03-31T22:30Z") });
  expect(await exportFirstColumn("customers", MARCH)).toEqual(["First of March"]);
});

describe("more than one page of records with the same time", () => {
  const moveCount = EXPORT_PAGE_SIZE + 1;

  let largeYard;

  beforeAll(async () => {
    largeYard = await createTestCompany();
    const at = new Timestamp(Date.parse("2026-03-15") / 1000, 123_456_000);
    const batch = largeYard.firestore.batch();
    for (const index of range(moveCount)) {
      batch.set(getCollection(largeYard, STOCK_MOVES).doc(`move-${index}`), { at });
    }
    await batch.commit();
  });

  test.each([{}, MARCH])("gives each row once with the range %o", async (dateRange) => {
    const lines = await exportLines("stockMoves", dateRange, largeYard);
    expect([lines.length, new Set(lines).size]).toEqual([moveCount, moveCount]);
  });
});
