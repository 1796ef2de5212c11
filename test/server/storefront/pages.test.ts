import { getCollection, getCompanyReference } from "@bielora/backend/db/references";
import { writeInBatches } from "@bielora/backend/db/writeInBatches";
import { MIN_STORED_PAGE_SIZE } from "@bielora/backend/domains/offline/readChanges";
import { REFRESH_INTERVAL_MS } from "@bielora/backend/domains/storefront/searchCache";
import { PARTS } from "@bielora/core/stock/part";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { startStore } from "./support";
import { insertPart, insertParts } from "../../../dev/seed/records/parts";
import { insertVehicle } from "../../../dev/seed/records/vehicles";
import { enableStorefront } from "../../../dev/seed/storefront";
import { createTestCompany } from "../../support/backend";

describe("address", () => {
  test("a store that is switched off is not found", async () => {
    const { requestPage } = await startStore({ enabled: false });
    expect((await requestPage("/en")).status).toBe(404);
  });

  test("a closed company's store is not found", async () => {
    const { yard, requestPage } = await startStore();
    await getCompanyReference(yard).update({ closedAt: new Date() });
    expect((await requestPage("/en")).status).toBe(404);
  });

  test("another company cannot take a store's address", async () => {
    const { url } = await startStore();
    const saving = enableStorefront(await createTestCompany(), { slug: url.split("/").at(-1) });
    await expect(saving).rejects.toMatchObject({ code: "store-address-taken" });
  });

  test("a new address replaces the old one", async () => {
    const { yard, requestPage } = await startStore();
    const newUrl = await enableStorefront(yard, { slug: `new-${yard.companyId}`.toLowerCase() });
    expect([(await requestPage("/en")).status, (await fetch(newUrl)).status]).toEqual([404, 200]);
  });

  test.each([
    ["nl-NL, fr-BE;q=0.8", "fr"],
    ["nl-NL", "en"],
  ])("a browser that asks for %s gets %s", async (acceptedLanguages, language) => {
    const { url } = await startStore();
    const response = await fetch(url, { headers: { "Accept-Language": acceptedLanguages } });
    expect(response.url).toBe(`${url}/${language}`);
  });
});

describe("lists", () => {
  test("only parts that can be ordered are listed", async () => {
    const { yard, listPartIds } = await startStore({ conditions: ["used"] });
    await insertParts(yard, [
      { sku: "OFFERED" },
      { isUnlisted: true },
      { priceCents: 0 },
      { reserved: 1 },
      { condition: "new" },
      { status: "archived" },
      { title: "Airbag" },
    ]);
    expect(await listPartIds()).toEqual(["OFFERED"]);
  });

  test("a search finds a part by a loosely typed reference", async () => {
    const { yard, listPartIds } = await startStore();
    await insertParts(yard, [{ sku: "A1", oeRef: "1K0 615 301 AA" }, { sku: "A2" }]);
    expect(await listPartIds("q=1k0615301")).toEqual(["A1"]);
  });

  test("a plate, VIN, bin or note finds nothing", async () => {
    const { yard, listPartIds } = await startStore();
    const { id, plate, vin } = await insertVehicle(yard, { state: "dismantling" });
    await insertPart(yard, { sku: "A1", vehicleId: id, location: "RACK-77", notes: "Haggled" });
    const results = await Promise.all(
      [plate, vin, "RACK-77", "Haggled"].map((text) => listPartIds(`q=${text}`)),
    );
    expect(results.flat()).toEqual([]);
  });

  test("browsing filters by make and model", async () => {
    const { yard, listPartIds } = await startStore();
    const c3 = await insertVehicle(yard, { make: "Citroën", model: "C3" });
    const c4 = await insertVehicle(yard, { make: "Citroën", model: "C4" });
    await insertParts(yard, [{ sku: "A1", vehicleId: c3.id }, { vehicleId: c4.id }]);
    expect(await listPartIds("make=citroen&model=C3")).toEqual(["A1"]);
  });

  test("the last page by price holds the dearest part", async () => {
    const { yard, listPartIds } = await startStore();
    await insertParts(
      yard,
      range(25).map((index) => ({ sku: `P${index}`, priceCents: 100 + ((index + 10) % 25) })),
    );
    expect(await listPartIds("sort=price&page=2")).toEqual(["P14"]);
  });

  test("a sold part leaves the list at the next refresh", async () => {
    const { yard, listPartIds, advanceClock } = await startStore();
    await insertPart(yard, { sku: "A1" });
    expect(await listPartIds()).toEqual(["A1"]);
    await insertPart(yard, { sku: "A1", quantity: 0 });
    advanceClock(REFRESH_INTERVAL_MS);
    expect(await listPartIds()).toEqual([]);
  });

  test("a new index loads from the stored pages and rereads no unchanged part", async () => {
    const { yard, listPartIds } = await startStore();
    const fillers = range(MIN_STORED_PAGE_SIZE).map(() => ({ title: "Mirror" }));
    await insertParts(yard, [{ sku: "A1", title: "Alternator" }, ...fillers]);
    await writeInBatches(getCollection(yard, PARTS), (batch, part) =>
      batch.update(part, { updatedAt: new Date("2020-01-01") }),
    );
    await listPartIds();
    await getCollection(yard, PARTS).doc("A1").update({ title: "Gearbox" });
    // The index is cached by its conditions, so new conditions load it as a cold start does.
    await enableStorefront(yard, { conditions: ["used"] });
    expect(await listPartIds("q=alternator")).toEqual(["A1"]);
  });

  test("the sitemap lists each part in six languages", async () => {
    const { yard, url, requestPage } = await startStore();
    await insertPart(yard, { sku: "A1" });
    expect((await requestPage("/sitemap.xml")).html).toContain(`<loc>${url}/sitemap-1.xml</loc>`);
    expect((await requestPage("/sitemap-1.xml")).html.match(/\/parts\/A1</g)).toHaveLength(6);
  });
});

describe("part page", () => {
  test("the structured data holds the price with its markup", async () => {
    const { yard, requestPage } = await startStore({ markupBps: 2300 });
    await insertPart(yard, { sku: "A1", title: "</script>Door", priceCents: 10_000 });
    const [, json] = /ld\+json">(.*?)<\/script>/.exec((await requestPage("/de/parts/A1")).html);
    expect(JSON.parse(json)).toMatchObject({
      name: "</script>Door",
      offers: { price: "123.00", priceCurrency: "EUR" },
    });
  });

  test("no private field is in the page", async () => {
    const { yard, requestPage } = await startStore();
    const { id, plate, vin } = await insertVehicle(yard, { make: "Renault" });
    await insertPart(yard, {
      sku: "A1",
      vehicleId: id,
      location: "RACK-77",
      notes: "Haggled",
      costCents: 7777,
    });
    const { html } = await requestPage("/en/parts/A1");
    expect(html).toContain("Renault");
    expect(
      [id, plate, vin, "RACK-77", "Haggled", "77.77"].filter((text) => html.includes(text)),
    ).toEqual([]);
  });

  test("a held-back part has no page", async () => {
    const { yard, requestPage } = await startStore();
    await insertPart(yard, { sku: "A1", isUnlisted: true });
    expect((await requestPage("/en/parts/A1")).status).toBe(404);
  });
});

test("a malformed path is not found", async () => {
  const { requestPage } = await startStore();
  const paths = [
    "/xx",
    "/en/other",
    "/en/parts/a%2Fb",
    "/en/parts/%E0%A4",
    "/en/orders/x",
    "/en/legal/iban",
    "/sitemap-x.xml",
  ];
  const responses = await Promise.all(paths.map((path) => requestPage(path)));
  expect(responses.map((response) => response.status)).toEqual(paths.map(() => 404));
});

test("malformed list parameters are ignored", async () => {
  const { yard, listPartIds } = await startStore();
  await insertPart(yard, { sku: "A1" });
  expect(await listPartIds("q=a&q=b&page=-1&group=x&sort=x")).toEqual(["A1"]);
});

test("a used part's page shows the licence number of a Portuguese dismantler", async () => {
  const { yard, requestPage } = await startStore();
  await getCompanyReference(yard).update({ country: "PT", wasteLicence: "TUA-0042" });
  const { id } = await insertPart(yard, { condition: "used" });
  expect((await requestPage(`/en/parts/${id}`)).html).toContain("TUA-0042");
});
