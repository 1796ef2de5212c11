import { getCollection, readRequired } from "@bielora/backend/db/references";
import { authenticateApiKey } from "@bielora/backend/domains/channels/api/authenticateApiKey";
import { listStock } from "@bielora/backend/domains/channels/api/listStock";
import { LOAD_TIMEOUT_MS } from "@bielora/backend/domains/channels/api/readCachedPartPage";
import { getPartId, PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import { createApiClient, saveWebsiteTerms } from "./support/apiClient";
import { insertPart, insertParts } from "../../../dev/seed/records/parts";
import { insertVehicle } from "../../../dev/seed/records/vehicles";
import { createTestCompany } from "../../support/backend";

let yard, reader, writer;
beforeEach(async () => {
  yard = await createTestCompany();
  reader = await createApiClient(yard);
  writer = await createApiClient(yard, { allowsChanges: true });
});

async function listAllItems(client, query = "") {
  const items = [];
  let cursor = "";
  do {
    const { body } = await client.get(`/v1/stock?${query}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

const listSkus = async (client, query?) =>
  (await listAllItems(client, query)).map(({ sku }) => sku);
const readPart = (sku) => readRequired(getCollection(yard, PARTS).doc(getPartId(sku)));
const writeItems = async (...items) => (await writer.post("/v1/stock", { items })).body.results;

describe("reading", () => {
  test("pages are full and return each part on offer once", async () => {
    const entries = range(10, 30).map((index) => ({
      sku: `P-${index}`,
      priceCents: index % 3 === 0 ? 500 : 0,
    }));
    await insertParts(yard, entries);
    expect((await reader.get("/v1/stock?limit=4")).body.items).toHaveLength(4);
    expect(await listSkus(reader, "limit=4")).toEqual([
      "P-12",
      "P-15",
      "P-18",
      "P-21",
      "P-24",
      "P-27",
    ]);
  });

  test("a page that ends on the last part has no cursor", async () => {
    await insertParts(yard, [{}, {}]);
    expect((await reader.get("/v1/stock?limit=2")).body.nextCursor).toBeNull();
  });

  test("no key sees cost, notes, bin, plate or VIN", async () => {
    const { id: vehicleId, plate, vin, make } = await insertVehicle(yard);
    const privateFields = { costCents: 777_777, notes: "Private note", location: "BIN-42" };
    await insertPart(yard, { ...privateFields, vehicleId });
    const payload = JSON.stringify([await listAllItems(reader), await listAllItems(writer)]);
    expect(payload).toContain(make);
    for (const value of [...Object.values(privateFields), "7777.77", plate, vin, yard.actorId]) {
      expect(payload).not.toContain(value);
    }
  });

  test("reads follow the website channel's conditions and markup", async () => {
    await insertParts(yard, [{ sku: "USED", priceCents: 1000 }, { condition: "new" }]);
    await saveWebsiteTerms(yard, { conditions: ["used"], markupBps: 1500 });
    expect(await listAllItems(reader)).toMatchObject([{ sku: "USED", price: "11.50" }]);
  });

  test("a key that allows changes reads every part, without markup", async () => {
    await insertPart(yard, { isUnlisted: true, priceCents: 1000, quantity: 3, reserved: 1 });
    await saveWebsiteTerms(yard, { markupBps: 1500 });
    expect(await listAllItems(writer)).toMatchObject([
      { price: "10.00", quantity: 3, available: 2, listed: false },
    ]);
  });

  test("a part that is not on offer gets 404", async () => {
    const { sku } = await insertPart(yard, { isUnlisted: true });
    expect((await reader.get(`/v1/stock/${sku}`)).status).toBe(404);
  });

  test("a stock number may contain a slash and ignores case", async () => {
    await insertPart(yard, { sku: "24/ä 7" });
    const { body } = await reader.get(`/v1/stock/${encodeURIComponent("24/Ä 7")}`);
    expect(body.sku).toBe("24/ä 7");
  });

  test("a reference matches OE and IAM references in any spelling", async () => {
    await insertParts(yard, [
      { sku: "A", oeRef: "1K0 615 301 AA" },
      { sku: "B", iamRefs: ["1k0-615-301-aa"] },
      { sku: "C", oeRef: "1K0 615 301" },
    ]);
    expect(await listSkus(reader, "reference=1k0615301aa")).toEqual(["A", "B"]);
  });

  test("changedSince reports a part that left the offer as removed", async () => {
    await insertParts(yard, [{ sku: "KEPT" }, { sku: "GONE" }]);
    await writeItems({ sku: "GONE", quantity: 0 });
    const changedSince = (await readPart("GONE")).updatedAt.getTime() - 1;
    expect(
      await listAllItems(reader, `changedSince=${new Date(changedSince).toISOString()}`),
    ).toEqual([{ sku: "GONE", removed: true, available: 0, updatedAt: expect.any(String) }]);
  });

  test("changedSince pages through parts that share one timestamp", async () => {
    await insertParts(yard, [{ sku: "A" }, { sku: "B" }, { sku: "C" }]);
    expect(await listSkus(reader, "limit=1&changedSince=0000-01-01T00:00:00Z")).toEqual([
      "A",
      "B",
      "C",
    ]);
  });

  /** Inserts a part, and returns a `changedSince` query that its own write does not match. */
  async function insertSyncedPart(): Promise<string> {
    const { sku } = await insertPart(yard, { priceCents: 1000 });
    const changedSince = new Date((await readPart(sku)).updatedAt.getTime() + 1);
    return `changedSince=${changedSince.toISOString()}`;
  }

  test.each([
    [{ markupBps: 1000 }, { price: "11.00" }],
    [{ conditions: ["new"] }, { removed: true }],
  ])("changedSince returns every part after the terms change to %o", async (terms, expected) => {
    await saveWebsiteTerms(yard, {});
    const query = await insertSyncedPart();
    expect(await listAllItems(reader, query)).toEqual([]);
    await saveWebsiteTerms(yard, terms);
    expect(await listAllItems(reader, query)).toMatchObject([expected]);
  });

  test("changedSince returns every part to every key after the VAT basis changes", async () => {
    const query = await insertSyncedPart();
    await yard.admin.call("company", "updateVatSettings", { pricesIncludeVat: true });
    expect(await listAllItems(reader, query)).toMatchObject([{ priceIncludesVat: true }]);
    expect(await listAllItems(writer, query)).toMatchObject([{ priceIncludesVat: true }]);
  });
});

describe("reading from the cache", () => {
  test("large pages give the same items as small pages", async () => {
    const { id: vehicleId } = await insertVehicle(yard);
    const variants = [
      { vehicleId, notes: "Private note", photos: ["first", "second"] },
      { reserved: 1 },
      { isUnlisted: true },
      { status: "archived" },
      { status: "deleted" },
      { sku: "24/ä 7" },
    ];
    await insertParts(yard, [...variants, ...range(500).map(() => ({}))]);
    await saveWebsiteTerms(yard, { markupBps: 1500 });
    for (const client of [reader, writer]) {
      const expectedItems = await listAllItems(client, "limit=499");
      expect(await listAllItems(client, "limit=500")).toEqual(expectedItems);
    }
  });

  test("a first page shows the writes before it", async () => {
    await insertParts(yard, [{ sku: "B" }, { sku: "C" }]);
    await listSkus(reader, "limit=1000");
    await writeItems({ sku: "A", title: "Starter", price: "5", quantity: 1 });
    await writeItems({ sku: "C", quantity: 0 });
    expect(await listSkus(reader, "limit=1000")).toEqual(["A", "B"]);
  });

  test("a page is queried if the cache does not load in time", async () => {
    await insertPart(yard, { sku: "A" });
    let nowMs = Date.now();
    const getNow = () => new Date((nowMs += LOAD_TIMEOUT_MS + 1));
    const context = await authenticateApiKey({ ...yard, getNow }, reader.key);
    expect((await listStock(context, { limit: 1000 })).items).toMatchObject([{ sku: "A" }]);
  });

  test("a key reads only its own company's parts", async () => {
    await insertPart(yard);
    await listSkus(reader, "limit=1000");
    const otherReader = await createApiClient(await createTestCompany());
    expect(await listSkus(otherReader, "limit=1000")).toEqual([]);
  });
});

describe("writing", () => {
  test("quantities go through the ledger", async () => {
    await writeItems({ sku: "N-1", title: "Starter", quantity: 5 });
    await writeItems({ sku: "N-1", quantity: 2 });
    const moves = await getCollection(yard, STOCK_MOVES).orderBy("at").get();
    expect(moves.docs.map((move) => move.data().delta)).toEqual([5, -3]);
  });

  test("an update changes only the given fields and increments the version", async () => {
    await insertPart(yard, { sku: "A", notes: "Kept", quantity: 4 });
    await writeItems({ sku: "a", price: "12.3", oeRef: "1K0 1" });
    expect(await readPart("A")).toMatchObject({
      sku: "A",
      priceCents: 1230,
      referenceKeys: ["1K01"],
      notes: "Kept",
      quantity: 4,
      version: 2,
    });
  });

  test("a repeated batch changes nothing", async () => {
    const item = { sku: "N-1", title: "Starter", price: "40.00", quantity: 5, iamRefs: ["S-1"] };
    await writeItems(item);
    expect(await writeItems(item)).toEqual([{ sku: "N-1", status: "unchanged" }]);
  });

  test("a failed item does not affect the others", async () => {
    await insertParts(yard, [{ sku: "RESERVED", quantity: 2, reserved: 2 }, { sku: "MOVED" }]);
    const results = await writeItems(
      { sku: "RESERVED", quantity: 1 },
      { sku: "MOVED", quantity: 9, expectedQuantity: 4 },
      { sku: "UNKNOWN", quantity: 1 },
      { sku: "NEW", title: "Starter" },
    );
    expect(results.map(({ status, error }) => error?.code ?? status)).toEqual([
      "insufficient-stock",
      "quantity-conflict",
      "not-found",
      "created",
    ]);
  });

  test.each([
    [{ sku: "B", price: 12.5 }, "items.1.price"],
    [{ sku: "B", price: "1,250" }, "items.1.price"],
    [{ sku: "B", quantity: -1 }, "items.1.quantity"],
    [{ sku: "B", reserved: 0 }, "items.1.reserved"],
    [{ sku: "a" }, "items.1.sku"],
  ])("the item %o rejects the batch with 400 naming %s", async (item, field) => {
    const response = await writer.post("/v1/stock", {
      items: [{ sku: "A", title: "Starter" }, item],
    });
    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
    expect(await listSkus(writer)).toEqual([]);
  });
});
