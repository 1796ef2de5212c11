import { uniq } from "es-toolkit";

import type { Order } from "./order";
import { getQuantitiesByPartId } from "./orderState";
import { EMPTY_ADDRESS, optionalEmailSchema } from "../common/validation";
import { type CustomerFields, customerFieldsSchema } from "../customers/customer";
import { getAvailableQuantity, getPartId, type Part } from "../stock/part";

/** An order received from a marketplace, the storefront or the e-commerce API. */
export interface IncomingOrder {
  /** Unique within its channel. */
  externalId: string;
  currency: string;
  pricesIncludeVat: boolean;
  customer: Pick<CustomerFields, "name" | "email"> & Partial<CustomerFields>;
  /** The buyer's id at the provider, where it has one. */
  externalBuyerId: string | null;
  lines: { sku: string; title: string; qty: number; unitPriceCents: number }[];
  shippingCents: number;
  discountCents: number;
}

/** Fits a provider's text to a field, so that an overlong or malformed value cannot lose a sale. */
export function sanitizeText(text: string | undefined, maxLength: number): string {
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

/** Returns the flag that keeps `lines` from being reserved, or null if all of them can be. */
export function findStockProblem(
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
