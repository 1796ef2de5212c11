import { ProviderError } from "@bielora/core/channels/providerError";
import { expect, test } from "vitest";

import { createFakeCatalogueProviders } from "../../dev/fakes/catalogue";
import { connectSampleCatalogue } from "../../dev/seed/records/catalogue";
import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart, insertParts } from "../../dev/seed/records/parts";
import { createTestCompany } from "../support/backend";

const yard = await createTestCompany();
await connectSampleCatalogue(yard);

function lookUpReference({ operator }, reference: string) {
  return operator.call("catalogue", "lookUpParts", {
    kind: "reference",
    language: "en",
    reference,
  });
}

const getPriceHistory = (reference) =>
  yard.sales.call("catalogue", "getPriceHistory", { reference });

test("a reference finds its article", async () => {
  expect(await lookUpReference(yard, "1k0615301aa")).toMatchObject([
    { oeRef: "1K0 615 301 AA", iamRefs: ["BD-3120", "DF 4295"], suggestedPriceCents: 4250 },
  ]);
});

test("a vehicle and a part name find their article", async () => {
  const vehicle = { vin: "", make: "Renault", model: "Clio", year: 2014 };
  const query = { kind: "vehicle", language: "en", vehicle, text: "Alternator" };
  expect(await yard.operator.call("catalogue", "lookUpParts", query)).toMatchObject([
    { title: "Alternator Renault Clio" },
  ]);
});

test("an unknown reference finds nothing", async () => {
  expect(await lookUpReference(yard, "UNKNOWN")).toEqual([]);
});

test("a company whose catalogue was removed is told that it has none", async () => {
  const otherYard = await createTestCompany();
  await connectSampleCatalogue(otherYard);
  await otherYard.admin.call("catalogue", "disconnectProvider", null);
  await expect(lookUpReference(otherYard, "1K0")).rejects.toMatchObject({
    code: "catalogue-not-connected",
  });
});

test("an unavailable provider is reported instead of an empty result", async () => {
  const lookup = () => Promise.reject(new ProviderError("provider-unavailable"));
  const catalogueProviders = [{ ...createFakeCatalogueProviders()[0], lookup }];
  const otherYard = await createTestCompany({ dependencies: { catalogueProviders } });
  await connectSampleCatalogue(otherYard);
  await expect(lookUpReference(otherYard, "1K0")).rejects.toMatchObject({
    code: "provider-unavailable",
  });
});

test("asked prices cover every priced part with the reference", async () => {
  await insertParts(yard, [
    { oeRef: "ASK 1", priceCents: 3000 },
    { oeRef: "ask-1", priceCents: 9000 },
    { iamRefs: ["ASK1"], priceCents: 4000 },
    { oeRef: "ASK 1", priceCents: 0 },
    { oeRef: "ASK 2", priceCents: 100 },
  ]);
  expect(await getPriceHistory("Ask 1")).toEqual({
    asked: { count: 3, minCents: 3000, medianCents: 4000, maxCents: 9000 },
    sold: null,
  });
});

test("a sold price excludes the discount and the VAT of a gross order", async () => {
  const part = await insertPart(yard, { oeRef: "SOLD 1" });
  await insertOrder(yard, {
    state: "shipped",
    lines: [buildOrderLine(part, { unitPriceCents: 13_300 })],
    discountCents: 1000,
    pricesIncludeVat: true,
  });
  expect((await getPriceHistory("SOLD 1")).sold).toMatchObject({ count: 1, medianCents: 10_000 });
});
