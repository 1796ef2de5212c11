import { openStore, readOffer } from "@bielora/backend/domains/storefront/store";
import { beforeEach, expect, test } from "vitest";

import { createSyncFixture } from "./support/syncFixture";
import { enableStorefront } from "../../../dev/seed/storefront";

let fixture: Awaited<ReturnType<typeof createSyncFixture>>;
beforeEach(async () => void (fixture = await createSyncFixture()));

function updateVatSettings(changes) {
  return fixture.yard.admin.call("company", "updateVatSettings", changes);
}

async function reconnectChannel(channel, pricesIncludeVat: boolean) {
  channel.connector.getPricing.mockResolvedValue({ currency: "EUR", pricesIncludeVat });
  await channel.saveConnection();
}

test("a shop that starts to list VAT-inclusive prices gets the VAT as markup", async () => {
  const channel = await fixture.addChannel();
  await reconnectChannel(channel, true);
  expect(await channel.readChannel()).toMatchObject({ markupBps: 2300 });
});

test("switching to VAT-inclusive prices stops adding VAT to the listings", async () => {
  const channel = await fixture.addChannel();
  await reconnectChannel(channel, true);
  await fixture.runSweep();
  const part = await fixture.addPart({ priceCents: 10_000 });
  await updateVatSettings({ pricesIncludeVat: true });
  await fixture.runSweep();
  expect(channel.listings.get(part.sku)).toMatchObject({ priceCents: 10_000 });
});

test("switching to net prices adds the VAT in the store", async () => {
  await updateVatSettings({ pricesIncludeVat: true });
  await enableStorefront(fixture.yard, { markupBps: 0 });
  const { id } = await fixture.addPart({ priceCents: 10_000 });
  await updateVatSettings({ pricesIncludeVat: false });
  const store = await openStore(fixture.yard, fixture.yard.companyId);
  expect((await readOffer(store, id)).part).toMatchObject({ priceCents: 12_300 });
});

test("a repeated switch rebases a markup once", async () => {
  const channel = await fixture.addChannel({ markupBps: 2300 });
  await updateVatSettings({ pricesIncludeVat: true });
  await updateVatSettings({ pricesIncludeVat: true });
  expect(await channel.readChannel()).toMatchObject({ markupBps: 0 });
});
