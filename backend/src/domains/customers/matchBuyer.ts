import { hash } from "node:crypto";

import { emailSchema } from "@bielora/core/common/validation";
import { type CustomerFields, CUSTOMERS } from "@bielora/core/customers/customer";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { type CompanyScope, getCollection } from "../../db/references";

/** The customer of an incoming order. `isNew` means that `writeNewCustomer` must still store it. */
export interface Buyer {
  id: string;
  fields: CustomerFields;
  isNew: boolean;
}

const MAX_EMAIL_MATCHES = 20;

/** Prefers an active customer to an archived one. A blank or malformed `email` matches nobody. */
export async function findCustomerIdByEmail(
  scope: CompanyScope,
  email: string,
): Promise<string | null> {
  const normalizedEmail = emailSchema.safeParse(email).data;
  if (!normalizedEmail) return null;
  const snapshot = await getCollection(scope, CUSTOMERS)
    .where("email", "==", normalizedEmail)
    .limit(MAX_EMAIL_MATCHES)
    .get();
  const customers = snapshot.docs.map((document) => document.data());
  const match =
    customers.find((customer) => customer.status === "active") ??
    customers.find((customer) => customer.status === "archived");
  return match?.id ?? null;
}

/**
 * Locks the customer that `findCustomerIdByEmail` matched, or allocates an id for a new one.
 * That id derives from the e-mail address, so concurrent first orders create a single customer.
 */
export async function readBuyer(
  scope: CompanyScope,
  transaction: Transaction,
  fields: CustomerFields,
  matchedCustomerId: string | null,
): Promise<Buyer> {
  const customers = getCollection(scope, CUSTOMERS);
  if (fields.email) {
    const id = matchedCustomerId ?? hash("sha256", fields.email).slice(0, 20);
    const customer = (await transaction.get(customers.doc(id))).data();
    if (!customer) return { id, fields, isNew: true };
    if (customer.status !== "deleted" && customer.email === fields.email) {
      return { id, fields: customer, isNew: false };
    }
  }
  return { id: customers.doc().id, fields, isNew: true };
}

export function writeNewCustomer(
  context: CompanyContext,
  transaction: Transaction,
  { id, fields }: Buyer,
): void {
  transaction.create(getCollection(context, CUSTOMERS).doc(id), {
    ...fields,
    id,
    companyId: context.companyId,
    status: "active",
    createdAt: context.getNow(),
    updatedAt: FieldValue.serverTimestamp(),
    version: 1,
  });
}
