import { randomInt } from "node:crypto";

import { readRequired } from "@bielora/backend/db/references";

import type { MarketplaceStore, SellerAccount } from "./store";

export const WEBHOOK_SIGNATURE_HEADER = "x-demo-signature";

/** Delivery is best effort, as at a real marketplace; polling finds the order otherwise. */
async function sendWebhook(account: SellerAccount): Promise<void> {
  const headers = { [WEBHOOK_SIGNATURE_HEADER]: account.id };
  await fetch(account.webhookUrl, { method: "POST", headers }).catch(() => null);
}

/** Buys one unit, and ends the listing if that was the last. */
export async function buyListing(
  store: MarketplaceStore,
  accountId: string,
  listingId: string,
): Promise<void> {
  const reference = store.getListings(accountId).doc(listingId);
  const listing = (await reference.get()).data();
  if (!listing) return;
  const availableQuantity = listing.availableQuantity - 1;
  await (availableQuantity > 0 ? reference.update({ availableQuantity }) : reference.delete());

  const account = await readRequired(store.accounts.doc(accountId));
  const id = String(randomInt(10_000_000, 100_000_000));
  await store
    .getOrders(accountId)
    .doc(id)
    .create({
      id,
      state: "paid",
      trackingNumber: "",
      updatedAtMs: Date.now(),
      details: {
        externalId: id,
        currency: account.currency,
        pricesIncludeVat: true,
        customer: {
          name: "Lakeside Motors",
          email: "parts@lakeside.example",
          address: { street: "7 Mill Lane", postcode: "N91 X000", city: "Mullingar" },
          country: "IE",
        },
        externalBuyerId: "lakeside",
        lines: [
          { sku: listing.sku, title: listing.title, qty: 1, unitPriceCents: listing.priceCents },
        ],
        shippingCents: 890,
        discountCents: 0,
      },
    });
  await sendWebhook(account);
}

export async function cancelPurchase(
  store: MarketplaceStore,
  accountId: string,
  orderId: string,
): Promise<void> {
  const order = store.getOrders(accountId).doc(orderId);
  await order.update({ state: "cancelled", updatedAtMs: Date.now() });
  await sendWebhook(await readRequired(store.accounts.doc(accountId)));
}
