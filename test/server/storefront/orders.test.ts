import { randomUUID } from "node:crypto";

import { flagExpiredOrders } from "@bielora/backend/domains/storefront/flagExpiredOrders";
import { BUYER_LIMITS } from "@bielora/backend/domains/storefront/storeOrders";
import { DomainError } from "@bielora/core/common/errors";
import { ORDERS } from "@bielora/core/orders/order";
import { PARTS } from "@bielora/core/stock/part";
import { SYSTEM_ACTOR_ID } from "@bielora/core/stock/stockMove";
import { LINK_LIFETIME_MINUTES } from "@bielora/core/storefront/storeOrder";
import { addDays } from "date-fns/addDays";
import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";

import { startStore } from "./support";
import { insertOrder } from "../../../dev/seed/records/orders";
import { insertPart } from "../../../dev/seed/records/parts";
import { creditInvoice, readInvoice } from "../../support/invoices";
import { listRecords } from "../../support/records";

const SHIPPING = {
  delivery: "shipping",
  street: "2 Harbour Street",
  postcode: "H91 X000",
  city: "Galway",
  country: "IE",
};

async function startStoreWithPart(quantity = 1) {
  const store = await startStore({ markupBps: 2300, shippingCents: 990 });
  await insertPart(store.yard, { sku: "A1", priceCents: 10_000, quantity });
  const sendMail = vi.spyOn(store.yard.mailSender, "sendMail").mockResolvedValue();
  const listMails = () => sendMail.mock.calls.map(([mail]) => mail);

  function submitForm(fields = {}) {
    return store.requestPage("/en/parts/A1/order", {
      formId: randomUUID(),
      name: "Harbour Garage",
      email: "buyer@harbour.example",
      quantity: "1",
      delivery: "collection",
      ...fields,
    });
  }

  /** Submits the order form and returns the path of the mailed link. */
  async function requestLink(fields = {}) {
    await submitForm(fields);
    return /\/en\/orders\/\w+/.exec(listMails().at(-1).text)[0];
  }

  const confirmLink = (path: string) => store.requestPage(path, {});
  return { ...store, sendMail, listMails, submitForm, requestLink, confirmLink };
}

test("requesting and opening the link orders nothing", async () => {
  const { yard, requestLink, requestPage } = await startStoreWithPart();
  expect((await requestPage(await requestLink())).status).toBe(200);
  expect(await listRecords(yard, ORDERS)).toEqual([]);
});

test("confirming places an order at the shown prices", async () => {
  const { yard, requestLink, confirmLink } = await startStoreWithPart();
  await confirmLink(await requestLink(SHIPPING));
  expect(await listRecords(yard, ORDERS)).toMatchObject([
    {
      state: "confirmed",
      channel: "store",
      pricesIncludeVat: true,
      shippingCents: 990,
      lines: [{ partId: "A1", qty: 1, unitPriceCents: 12_300 }],
      recipient: { name: "Harbour Garage", address: { city: "Galway" } },
    },
  ]);
});

test("the receipt tells the buyer how to pay", async () => {
  const { requestLink, confirmLink, listMails } = await startStoreWithPart();
  await confirmLink(await requestLink(SHIPPING));
  const receipt = listMails().findLast((mail) => mail.to === "buyer@harbour.example");
  expect(receipt.text).toMatch(/Transfer €132\.90 .* IBAN IE29 AIBK 9311 5212 3456 78/);
});

test("the yard is told of a new order", async () => {
  const { yard, requestLink, confirmLink, listMails } = await startStoreWithPart();
  await confirmLink(await requestLink());
  expect(listMails().at(-1)).toMatchObject({
    to: yard.company.email,
    replyTo: "buyer@harbour.example",
  });
});

test("submitting one form twice sends one link", async () => {
  const { submitForm, listMails } = await startStoreWithPart();
  await submitForm({ formId: "form" });
  await submitForm({ formId: "form" });
  expect(listMails()).toHaveLength(1);
});

test("confirming twice reserves once", async () => {
  const { yard, requestLink, confirmLink } = await startStoreWithPart(2);
  const link = await requestLink();
  await confirmLink(link);
  await confirmLink(link);
  expect(await listRecords(yard, PARTS)).toMatchObject([{ reserved: 1 }]);
});

test("an expired link orders nothing", async () => {
  const { yard, requestLink, confirmLink, advanceClock } = await startStoreWithPart();
  const link = await requestLink();
  advanceClock(LINK_LIFETIME_MINUTES * 60_000);
  expect((await confirmLink(link)).html).toContain("This link has expired");
  expect(await listRecords(yard, ORDERS)).toEqual([]);
});

test("the second buyer of the last unit is told that it is gone", async () => {
  const { yard, requestLink, confirmLink } = await startStoreWithPart();
  const secondLink = await requestLink({ email: "second@quay.example" });
  await confirmLink(await requestLink());
  expect((await confirmLink(secondLink)).html).toContain("This part is no longer available");
  expect(await listRecords(yard, ORDERS)).toHaveLength(1);
});

test("a price change before the confirmation orders nothing", async () => {
  const { yard, requestLink, confirmLink } = await startStoreWithPart();
  const link = await requestLink();
  await insertPart(yard, { sku: "A1", priceCents: 20_000 });
  expect((await confirmLink(link)).status).toBe(409);
  expect(await listRecords(yard, ORDERS)).toEqual([]);
});

test("the aliases of a mailbox share its daily order limit", async () => {
  const { maxCount } = BUYER_LIMITS.orders.mailbox;
  const { requestLink, confirmLink } = await startStoreWithPart(maxCount + 1);
  const statuses = [];
  for (const index of range(maxCount + 1)) {
    const link = await requestLink({ email: `buyer+${index}@harbour.example` });
    statuses.push((await confirmLink(link)).status);
  }
  expect(statuses).toEqual([...Array(maxCount).fill(200), 429]);
});

test("one IP address can request only a limited number of links", async () => {
  const { maxCount } = BUYER_LIMITS.links.ipAddress;
  const { submitForm, listMails } = await startStoreWithPart();
  for (const index of range(maxCount + 1))
    await submitForm({ email: `buyer${index}@harbour.example` });
  expect(listMails()).toHaveLength(maxCount);
});

test("delivery to a country that the store does not serve is refused", async () => {
  const { submitForm } = await startStoreWithPart();
  expect((await submitForm({ ...SHIPPING, country: "FR" })).status).toBe(409);
});

test("an invalid form comes back with its values and the field's error", async () => {
  const { submitForm } = await startStoreWithPart();
  const { html } = await submitForm({ ...SHIPPING, street: "" });
  expect(html).toContain('value="Harbour Garage"');
  expect(html).toContain('id="street-error"');
});

test("a form can be sent again after the mail failed", async () => {
  const { submitForm, sendMail } = await startStoreWithPart();
  sendMail.mockRejectedValueOnce(new DomainError("mail-unavailable"));
  expect((await submitForm({ formId: "form" })).status).toBe(503);
  await submitForm({ formId: "form" });
  expect(sendMail).toHaveBeenCalledTimes(2);
});

describe("the reservation deadline", () => {
  async function placeOrder() {
    const store = await startStoreWithPart();
    await store.confirmLink(await store.requestLink());
    const [order] = await listRecords(store.yard, ORDERS);
    return { ...store, orderId: order.id };
  }

  async function sweepAfterDays({ yard, advanceClock }, dayCount: number) {
    const now = yard.getNow();
    advanceClock(addDays(now, dayCount).getTime() - now.getTime());
    await flagExpiredOrders(yard);
  }

  test("is in the buyer's receipt", async () => {
    const { listMails } = await placeOrder();
    const receipt = listMails().findLast((mail) => mail.to === "buyer@harbour.example");
    expect(receipt.text).toMatch(/no payment by \d\d\/\d\d\/\d{4}/);
  });

  test("flags the order after 14 days", async () => {
    const store = await placeOrder();
    await sweepAfterDays(store, 13);
    expect(await listRecords(store.yard, ORDERS)).toMatchObject([{ flag: null }]);
    await sweepAfterDays(store, 1);
    expect(await listRecords(store.yard, ORDERS)).toMatchObject([{ flag: "reservation-expired" }]);
  });

  test("leaves the order confirmed and its part reserved", async () => {
    const store = await placeOrder();
    await sweepAfterDays(store, 14);
    expect(await listRecords(store.yard, ORDERS)).toMatchObject([{ state: "confirmed" }]);
    expect(await listRecords(store.yard, PARTS)).toMatchObject([{ reserved: 1 }]);
  });

  test("does not restore a dismissed flag", async () => {
    const store = await placeOrder();
    await sweepAfterDays(store, 14);
    await store.yard.sales.call("orders", "dismissOrderFlag", { orderId: store.orderId });
    await sweepAfterDays(store, 1);
    expect(await listRecords(store.yard, ORDERS)).toMatchObject([{ flag: null }]);
  });

  test("does not apply to an invoiced order", async () => {
    const store = await placeOrder();
    await store.yard.sales.call("invoices", "issueInvoice", { orderId: store.orderId });
    await sweepAfterDays(store, 14);
    expect(await listRecords(store.yard, ORDERS)).toMatchObject([{ flag: null }]);
  });

  test("applies again once the invoice is credited in full", async () => {
    const store = await placeOrder();
    const { yard, orderId } = store;
    const { invoiceId } = await yard.sales.call("invoices", "issueInvoice", { orderId });
    await creditInvoice(yard, await readInvoice(yard, invoiceId));
    await sweepAfterDays(store, 14);
    expect(await listRecords(yard, ORDERS)).toMatchObject([{ flag: "reservation-expired" }]);
  });

  test("does not apply to an order that was stored without one", async () => {
    const store = await startStore();
    await insertOrder(store.yard, {
      channel: "store",
      state: "confirmed",
      createdBy: SYSTEM_ACTOR_ID,
    });
    await sweepAfterDays(store, 14);
    expect(await listRecords(store.yard, ORDERS)).toMatchObject([{ flag: null }]);
  });
});
