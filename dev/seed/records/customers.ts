import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection } from "@bielora/backend/db/references";
import { type Customer, CUSTOMERS } from "@bielora/core/customers/customer";
import { FieldValue } from "firebase-admin/firestore";

export async function insertCustomer(
  context: CompanyContext,
  overrides: Partial<Customer> = {},
): Promise<Customer> {
  const customers = getCollection(context, CUSTOMERS);
  const customer: Customer = {
    id: customers.doc().id,
    companyId: context.companyId,
    name: "Harbour Garage",
    isBusiness: true,
    taxId: "",
    country: "IE",
    email: "",
    phone: "",
    address: { street: "2 Harbour Street", postcode: "H91 X000", city: "Galway" },
    eInvoiceAddress: "",
    status: "active",
    createdAt: context.getNow(),
    updatedAt: context.getNow(),
    version: 1,
    ...overrides,
  };
  await customers.doc(customer.id).set({ ...customer, updatedAt: FieldValue.serverTimestamp() });
  return customer;
}
