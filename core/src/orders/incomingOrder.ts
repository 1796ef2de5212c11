import type { CustomerFields } from "../customers/customer";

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
