import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import {
  addressSchema,
  createTextSchema,
  EMPTY_ADDRESS,
  optionalEmailSchema,
} from "../common/validation";

export const customerFieldsSchema = z.object({
  name: createTextSchema(120).min(1),
  isBusiness: z.boolean(),
  taxId: createTextSchema(30),
  /** ISO 3166-1 alpha-2. */
  country: z.string().regex(/^[A-Z]{2}$/),
  email: optionalEmailSchema,
  phone: createTextSchema(30),
  address: addressSchema,
  /** E-invoice routing id: an SdI recipient code or PEC address, a Leitweg-ID, or a French routing address. */
  eInvoiceAddress: createTextSchema(254),
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;

export type IdentifiedCustomer = CustomerFields & { id: string };

export interface Customer extends CompanyRecord, CustomerFields {
  /** `deleted` marks a tombstone, kept so that replicas learn of the removal. */
  status: "active" | "archived" | "deleted";
  createdAt: Date;
  updatedAt: Date;
  version: number;
}

export const CUSTOMERS = defineCollection<Customer>("customers");

export function buildEmptyCustomerFields(country: string): CustomerFields {
  return {
    name: "",
    isBusiness: false,
    taxId: "",
    country,
    email: "",
    phone: "",
    address: EMPTY_ADDRESS,
    eInvoiceAddress: "",
  };
}

const E_INVOICE_ADDRESS_COUNTRIES = ["DE", "FR", "IT"] as const;

/** Returns `companyCountry` if its e-invoices are routed by `eInvoiceAddress`. */
export function findEInvoiceCountry(
  companyCountry: string,
): (typeof E_INVOICE_ADDRESS_COUNTRIES)[number] | undefined {
  return E_INVOICE_ADDRESS_COUNTRIES.find((country) => country === companyCountry);
}
