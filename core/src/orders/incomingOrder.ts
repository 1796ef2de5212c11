import { addDays } from "date-fns/addDays";
import { isEqual, pick, uniq } from "es-toolkit";

import { API_CHANNEL, buildDraftOrder, type Order, orderFieldsSchema } from "./order";
import { buildLine, type LineSeller } from "./orderLines";
import { getQuantitiesByPartId } from "./orderState";
import { STORE_CHANNEL_ID } from "../channels/channel";
import { EMPTY_ADDRESS, optionalEmailSchema, parseInput } from "../common/validation";
import type { Company } from "../company/company";
import {
  type CustomerFields,
  customerFieldsSchema,
  type IdentifiedCustomer,
} from "../customers/customer";
import { listTreatments, type TaxCustomer } from "../invoices/taxTreatment";
import { getAvailableQuantity, getPartId, type Part } from "../stock/part";
import { SYSTEM_ACTOR_ID } from "../stock/stockMove";

/** An order received from a marketplace, the storefront or the e-commerce API. */
export interface IncomingOrder {
  /** Unique within its channel. */
  externalId: string;
  currency: string;
  pricesIncludeVat: boolean;
  customer: Pick<CustomerFields, "name" | "email"> & Partial<CustomerFields>;
  /** Who receives the goods, if that is not `customer`. */
  recipient?: IncomingOrder["customer"];
  /** The buyer's id at the provider, where it has one. */
  externalBuyerId: string | null;
  lines: { sku: string; title: string; qty: number; unitPriceCents: number }[];
  shippingCents: number;
  discountCents: number;
}

export interface OrderSource {
  /** A Channel id, or `API_CHANNEL`. */
  channel: string;
  /** With `API_CHANNEL`: each key has its own namespace of external ids. */
  apiKeyId?: string;
  /** Sets the order's `reservedUntil`. */
  reservationDays?: number;
}

/** True if a `ChannelConnector` imported `order`. */
export function isProviderOrder(order: Order): order is Order & { externalId: string } {
  return order.externalId !== null && ![API_CHANNEL, STORE_CHANNEL_ID].includes(order.channel);
}

/** Fits a provider's text to a field, so that an overlong or malformed value cannot lose a sale. */
function sanitizeText(text: string | undefined, maxLength: number): string {
  return (text ?? "")
    .trim()
    .slice(0, maxLength)
    .replace(/[\u0000-\u001F\uD800-\uDFFF]/gu, " ")
    .trim();
}

/** Returns the buyer as valid customer fields. A malformed e-mail address becomes blank. */
export function getBuyerFields(order: IncomingOrder, defaultCountry: string): CustomerFields {
  const { customer } = order;
  const { street, postcode, city } = customer.address ?? EMPTY_ADDRESS;
  const email = optionalEmailSchema.catch("").parse(customer.email);
  return {
    name: sanitizeText(customer.name, 120) || sanitizeText(email || order.externalId, 120),
    isBusiness: customer.isBusiness ?? false,
    taxId: sanitizeText(customer.taxId, 30),
    country: customerFieldsSchema.shape.country
      .catch(defaultCountry)
      .parse(customer.country?.toUpperCase()),
    email,
    phone: sanitizeText(customer.phone, 30),
    address: {
      street: sanitizeText(street, 200),
      postcode: sanitizeText(postcode, 20),
      city: sanitizeText(city, 100),
    },
    eInvoiceAddress: sanitizeText(customer.eInvoiceAddress, 254),
  };
}

function getRecipient(order: IncomingOrder, defaultCountry: string): Order["recipient"] {
  const customer = order.recipient ?? order.customer;
  const fields = getBuyerFields({ ...order, customer }, defaultCountry);
  return fields.address.street ? pick(fields, ["name", "phone", "country", "address"]) : null;
}

/** An exemption requires delivery to the customer's VAT territory, which can depend on the postcode. */
function getTaxCustomer(
  sellerCountry: string,
  customer: IdentifiedCustomer,
  recipient: Order["recipient"],
): TaxCustomer {
  if (recipient?.country !== customer.country) return null;
  const deliveryTreatments = listTreatments(sellerCountry, {
    ...customer,
    address: recipient.address,
  });
  return isEqual(deliveryTreatments, listTreatments(sellerCountry, customer)) ? customer : null;
}

/** Returns the flag that keeps `lines` from being reserved, or null if all of them can be. */
function findStockProblem(
  lines: IncomingOrder["lines"],
  partsById: Map<string, Part>,
): Pick<Order, "flag" | "flaggedSkus"> | null {
  const unknownLines = lines.filter((line) => !partsById.has(getPartId(line.sku)));
  if (unknownLines.length > 0) {
    const skus = unknownLines.map((line) => sanitizeText(line.sku || line.title, 50));
    return { flag: "unknown-sku", flaggedSkus: uniq(skus) };
  }

  const quantities = getQuantitiesByPartId(
    lines.map((line) => ({ partId: getPartId(line.sku), qty: line.qty })),
  );
  const shortParts = [...partsById.values()].filter(
    (part) =>
      part.status !== "active" || getAvailableQuantity(part) < (quantities.get(part.id) ?? 0),
  );
  if (shortParts.length === 0) return null;
  return { flag: "insufficient-stock", flaggedSkus: shortParts.map((part) => part.sku) };
}

interface IncomingDraftSources {
  orderId: string;
  source: OrderSource;
  company: Company & LineSeller;
  customer: IdentifiedCustomer;
  partsById: Map<string, Part>;
  now: Date;
}

/** Builds the draft of `incoming`, flagged unless every line can be reserved. */
export function buildIncomingDraft(
  incoming: IncomingOrder,
  { orderId, source, company, customer, partsById, now }: IncomingDraftSources,
): Order {
  const recipient = getRecipient(incoming, company.country);
  const terms = {
    seller: company,
    customer: getTaxCustomer(company.country, customer, recipient),
    pricesIncludeVat: incoming.pricesIncludeVat,
  };
  const lines = incoming.lines.map(({ sku, title, qty, unitPriceCents }) => {
    const part = partsById.get(getPartId(sku)) ?? null;
    return {
      ...buildLine(terms, part),
      title: part?.title ?? (sanitizeText(title || sku, 200) || incoming.externalId),
      qty,
      unitPriceCents,
    };
  });
  const fields = { ...incoming, customerId: customer.id, channel: source.channel, lines };
  return {
    ...buildDraftOrder(parseInput(orderFieldsSchema, fields), {
      id: orderId,
      companyId: company.id,
      customerName: customer.name,
      createdBy: SYSTEM_ACTOR_ID,
      createdAt: now,
    }),
    ...findStockProblem(incoming.lines, partsById),
    externalId: incoming.externalId,
    externalBuyerId: incoming.externalBuyerId,
    apiKeyId: source.apiKeyId ?? null,
    ...(source.reservationDays && { reservedUntil: addDays(now, source.reservationDays) }),
    recipient,
  };
}
