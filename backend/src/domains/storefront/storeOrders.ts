import { hash } from "node:crypto";

import { STORE_CHANNEL_ID } from "@bielora/core/channels/channel";
import type { PublicPart } from "@bielora/core/channels/publicPart";
import type { IncomingOrder } from "@bielora/core/orders/incomingOrder";
import { type Order, ORDERS } from "@bielora/core/orders/order";
import { getPartId } from "@bielora/core/stock/part";
import { listShippingCountries } from "@bielora/core/storefront/storefront";
import {
  getMailboxKey,
  getRequestReference,
  LINK_LIFETIME_MINUTES,
  ORDER_REQUESTS,
  type OrderForm,
  type OrderRequest,
  RESERVATION_DAYS,
} from "@bielora/core/storefront/storeOrder";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { isEqual, pick } from "es-toolkit";
import { warn as logWarning } from "firebase-functions/logger";

import { buildLinkMail, buildReceiptMail, buildSellerMail } from "./orderMails";
import { readOffer, type Store } from "./store";
import { StoreError } from "./storeError";
import { computeKeyedHash } from "../../auth/crypto";
import { consumeRateLimit, type RateLimit } from "../../auth/rateLimit";
import { getCollection } from "../../db/references";
import { getIncomingOrderId, receiveOrder } from "../orders/incomingOrders";

const ORDER_SOURCE = { channel: STORE_CHANNEL_ID, reservationDays: RESERVATION_DAYS };

/** How long a confirmed order's link keeps showing its state and payment details. */
const RECEIPT_LIFETIME_DAYS = 30;

/** Each limit counts within one store. */
export const BUYER_LIMITS = {
  links: {
    mailbox: { name: "store-link-mailbox", maxCount: 10, windowMs: millisecondsInHour },
    ipAddress: { name: "store-link-ip", maxCount: 20, windowMs: millisecondsInHour },
    allBuyers: { name: "store-link-total", maxCount: 500, windowMs: millisecondsInHour },
  },
  orders: {
    mailbox: { name: "store-order-mailbox", maxCount: 5, windowMs: millisecondsInDay },
    ipAddress: { name: "store-order-ip", maxCount: 10, windowMs: millisecondsInDay },
    allBuyers: { name: "store-order-total", maxCount: 300, windowMs: millisecondsInDay },
  },
};

async function consumeBuyerLimits(
  store: Store,
  limits: Record<"mailbox" | "ipAddress" | "allBuyers", RateLimit>,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(store, limits.ipAddress, `${store.companyId}/${ipAddress}`);
  await consumeRateLimit(store, limits.mailbox, `${store.companyId}/${getMailboxKey(email)}`);
  await consumeRateLimit(store, limits.allBuyers, store.companyId);
}

/** Returns the current prices for `form`. Throws if the store cannot serve it. */
function quotePrices(
  { storefront, company }: Store,
  part: PublicPart,
  form: OrderForm,
): Pick<OrderRequest, "unitPriceCents" | "shippingCents"> {
  if (form.quantity > part.availableQuantity) throw new StoreError(409, "quantityUnavailable");
  if (form.delivery === "collection") return { unitPriceCents: part.priceCents, shippingCents: 0 };
  if (!listShippingCountries(storefront, company).includes(form.country)) {
    throw new StoreError(409, "offerChanged");
  }
  return { unitPriceCents: part.priceCents, shippingCents: storefront.shippingCents };
}

interface Submission {
  form: OrderForm;
  /** Random per rendered form, so that submitting one form twice sends one link. */
  formId: string;
  ipAddress: string;
}

/** Stores an order request and mails its confirmation link. It reserves nothing. */
export async function requestOrder(
  store: Store,
  part: PublicPart,
  { form, formId, ipAddress }: Submission,
): Promise<void> {
  const details = { form, ...pick(part, ["sku", "title"]), ...quotePrices(store, part, form) };
  await consumeBuyerLimits(store, BUYER_LIMITS.links, form.email, ipAddress);

  const tokenInput = JSON.stringify([store.companyId, formId, details]);
  const token = computeKeyedHash(store.secretKey, "store-order", tokenInput);
  const reference = getCollection(store, ORDER_REQUESTS).doc(hash("sha256", token));
  const expiresAt = addMinutes(store.getNow(), LINK_LIFETIME_MINUTES);
  const request = { ...details, id: reference.id, companyId: store.companyId, expiresAt };
  const isRepeat = await store.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored && stored.expiresAt > store.getNow()) return true;
    transaction.set(reference, request);
    return false;
  });
  if (isRepeat) return;
  try {
    await store.mailSender.sendMail(buildLinkMail(store, request, token));
  } catch (error) {
    await reference.delete();
    throw error;
  }
}

export interface LinkedOrder {
  request: OrderRequest;
  /** Null until the buyer confirms. */
  order: Order | null;
}

export async function readLinkedOrder(store: Store, token: string): Promise<LinkedOrder> {
  const requests = getCollection(store, ORDER_REQUESTS);
  const request = (await requests.doc(hash("sha256", token)).get()).data();
  if (!request || request.expiresAt <= store.getNow()) throw new StoreError(404, "linkExpired");
  const orderId = getIncomingOrderId(ORDER_SOURCE, getRequestReference(request));
  return { request, order: (await getCollection(store, ORDERS).doc(orderId).get()).data() ?? null };
}

function toIncomingOrder(request: OrderRequest, currency: string): IncomingOrder {
  const { form } = request;
  const destination =
    form.delivery === "shipping"
      ? { country: form.country, address: pick(form, ["street", "postcode", "city"]) }
      : {};
  return {
    externalId: getRequestReference(request),
    currency,
    pricesIncludeVat: true,
    customer: { ...pick(form, ["name", "email", "phone"]), ...destination },
    externalBuyerId: null,
    lines: [{ ...pick(request, ["sku", "title", "unitPriceCents"]), qty: form.quantity }],
    shippingCents: request.shippingCents,
    discountCents: 0,
  };
}

/** Places the order behind a mailed link, if its offer still stands. Idempotent. */
export async function confirmOrder(store: Store, token: string, ipAddress: string): Promise<void> {
  const { request, order: existingOrder } = await readLinkedOrder(store, token);
  if (existingOrder) return;
  const { part } = await readOffer(store, getPartId(request.sku));
  const quotedPrices = pick(request, ["unitPriceCents", "shippingCents"]);
  if (!isEqual(quotePrices(store, part, request.form), quotedPrices)) {
    throw new StoreError(409, "offerChanged");
  }
  await consumeBuyerLimits(store, BUYER_LIMITS.orders, request.form.email, ipAddress);

  const incoming = toIncomingOrder(request, store.company.currency);
  const { order, isNew } = await receiveOrder(store, ORDER_SOURCE, incoming);
  if (!isNew) return;
  await getCollection(store, ORDER_REQUESTS)
    .doc(request.id)
    .update({ expiresAt: addDays(store.getNow(), RECEIPT_LIFETIME_DAYS) });
  // The order stands if a mail fails: the page shows the same details, and the app lists the order.
  const mails = [buildReceiptMail(store, request, order), buildSellerMail(store, request, order)];
  await Promise.all(
    mails.map((mail) =>
      store.mailSender
        .sendMail(mail)
        .catch(() => logWarning(`Could not send a mail for order ${order.id}`)),
    ),
  );
}
