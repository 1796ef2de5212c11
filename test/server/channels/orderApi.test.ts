import { randomUUID } from "node:crypto";

import { getCollection, readRequired } from "@bielora/backend/db/references";
import { PARTS } from "@bielora/core/stock/part";
import { expect, test } from "vitest";

import { createApiClient, saveWebsiteTerms } from "./support/apiClient";
import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany } from "../../support/backend";

const yard = await createTestCompany();
await saveWebsiteTerms(yard, { markupBps: 1000 });
const partner = await createApiClient(yard, { scope: "ecommerce" });

const getPartReference = (part) => getCollection(yard, PARTS).doc(part.id);
const readReserved = async (part) => (await readRequired(getPartReference(part))).reserved;

function buildRequest({ sku }, line = {}) {
  return {
    externalId: randomUUID(),
    customer: { name: "Harbour Garage", email: "parts@harbour.example" },
    lines: [{ sku, qty: 1, ...line }],
  };
}

async function placeOrder(part, line?) {
  return (await partner.post("/v1/orders", buildRequest(part, line))).body;
}

test("an order is confirmed and reserves its parts", async () => {
  const part = await insertPart(yard);
  expect(await placeOrder(part)).toMatchObject({ state: "confirmed" });
  expect(await readReserved(part)).toBe(1);
});

test("the server sets the price", async () => {
  const order = await placeOrder(await insertPart(yard, { priceCents: 10_000 }), {
    unitPrice: "0.01",
  });
  expect(order).toMatchObject({ lines: [{ unitPrice: "110.00" }], vat: "25.30", total: "135.30" });
});

test("a repeat returns the same order, even after the part has left the offer", async () => {
  const part = await insertPart(yard, { quantity: 5 });
  const request = buildRequest(part);
  const first = await partner.post("/v1/orders", request);
  await getPartReference(part).update({ isUnlisted: true });
  expect(await partner.post("/v1/orders", request)).toEqual(first);
  expect(await readReserved(part)).toBe(1);
});

test.each([0, 1])("an order for 2 at quantity %i stays a flagged draft", async (quantity) => {
  const order = await placeOrder(await insertPart(yard, { quantity }), { qty: 2 });
  expect(order).toMatchObject({ state: "draft", flag: "insufficient-stock" });
});

test("a part that is not on offer cannot be ordered", async () => {
  const request = buildRequest(await insertPart(yard, { isUnlisted: true }));
  expect(await partner.post("/v1/orders", request)).toMatchObject({
    status: 400,
    body: { error: { code: "unknown-sku", field: "lines.0.sku" } },
  });
});

test("a total beyond the limit gets 400", async () => {
  const part = await insertPart(yard, { priceCents: 900_000_000 });
  expect((await partner.post("/v1/orders", buildRequest(part, { qty: 10 }))).status).toBe(400);
});

test("cancelling releases the stock", async () => {
  const part = await insertPart(yard);
  const { body } = await partner.post(`/v1/orders/${(await placeOrder(part)).id}/cancel`);
  expect(body.state).toBe("cancelled");
  expect(await readReserved(part)).toBe(0);
});

test("cancelling a shipped order gets 409", async () => {
  const { id } = await placeOrder(await insertPart(yard));
  await yard.sales.call("orders", "shipOrder", { orderId: id, carrier: "", trackingNumber: "" });
  expect((await partner.post(`/v1/orders/${id}/cancel`)).status).toBe(409);
});

test("another partner can neither read nor cancel an order", async () => {
  const { id } = await placeOrder(await insertPart(yard));
  const otherPartner = await createApiClient(yard, { scope: "ecommerce" });
  expect((await otherPartner.get(`/v1/orders/${id}`)).status).toBe(404);
  expect((await otherPartner.post(`/v1/orders/${id}/cancel`)).status).toBe(404);
  expect((await partner.get(`/v1/orders/${id}`)).body.state).toBe("confirmed");
});
