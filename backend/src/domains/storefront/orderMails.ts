import type { MailMessage } from "@bielora/core/access/messaging";
import type { Address } from "@bielora/core/common/validation";
import { getCompanyLanguage } from "@bielora/core/company/company";
import type { Order } from "@bielora/core/orders/order";
import {
  getRequestReference,
  getRequestTotalCents,
  getReservationDeadline,
  LINK_LIFETIME_MINUTES,
  type OrderRequest,
} from "@bielora/core/storefront/storeOrder";
import { createStoreTranslator } from "@bielora/core/storefront/storeTexts";
import { compact } from "es-toolkit";

import type { Store } from "./store";

export function formatAddress(name: string, { street, postcode, city }: Address): string {
  return compact([name, street, `${postcode} ${city}`.trim()]).join(", ");
}

/** Returns the paragraphs that tell the buyer the order's state and how to pay. */
export function describeOrder(store: Store, request: OrderRequest, order: Order): string[] {
  const { t, company, storefront } = store;
  const params = {
    reference: getRequestReference(request),
    total: store.formatMoney(getRequestTotalCents(request)),
    holder: company.name,
    iban: storefront.iban.replace(/.{4}(?=.)/g, "$& "),
    address: formatAddress(company.name, company.address),
  };
  const stateText = t(`${order.state}Text`, params);
  if (order.state !== "confirmed") return [stateText];
  const isShipped = request.form.delivery === "shipping";
  const deadline = getReservationDeadline(order);
  return compact([
    stateText,
    t(isShipped ? "transferInstructions" : "collectionInstructions", params),
    deadline && t("deadlineText", { deadline: store.formatDateTime(deadline) }),
  ]);
}

function describeLine(request: OrderRequest): string {
  return `${request.form.quantity} × ${request.title} (${request.sku})`;
}

function buildBuyerMail(
  { channel, company, storefront }: Store,
  request: OrderRequest,
  subject: string,
  paragraphs: string[],
): MailMessage {
  const signature = formatAddress(company.name, company.address);
  return {
    to: request.form.email,
    replyTo: storefront.email,
    subject: `${channel.name}: ${subject}`,
    text: compact([describeLine(request), ...paragraphs, signature]).join("\n\n"),
  };
}

/** Holds nothing that the visitor typed, because the address is not yet known to be theirs. */
export function buildLinkMail(store: Store, request: OrderRequest, token: string): MailMessage {
  return buildBuyerMail(store, request, store.t("confirmTitle"), [
    store.t("linkMailText", { minutes: LINK_LIFETIME_MINUTES }),
    `${store.homeUrl}/orders/${token}`,
  ]);
}

/** Includes the terms, so that the buyer has them on a durable medium. */
export function buildReceiptMail(store: Store, request: OrderRequest, order: Order): MailMessage {
  const subject = store.t("receiptSubject", { reference: getRequestReference(request) });
  const paragraphs = [...describeOrder(store, request, order), store.storefront.terms];
  return buildBuyerMail(store, request, subject, paragraphs);
}

export function buildSellerMail(store: Store, request: OrderRequest, order: Order): MailMessage {
  const t = createStoreTranslator(getCompanyLanguage(store.company));
  const { name, email, delivery } = request.form;
  return {
    to: store.storefront.email,
    replyTo: email,
    subject: t("sellerSubject", { reference: getRequestReference(request) }),
    text: [describeLine(request), name, t(delivery), `${store.appUrl}/orders/${order.id}`].join(
      "\n",
    ),
  };
}
