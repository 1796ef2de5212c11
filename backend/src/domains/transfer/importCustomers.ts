import { hash } from "node:crypto";

import {
  buildEmptyCustomerFields,
  type Customer,
  type CustomerFields,
  customerFieldsSchema,
  CUSTOMERS,
} from "@bielora/core/customers/customer";
import { normalizeReference } from "@bielora/core/stock/references";
import type { ImportBatch } from "@bielora/core/transfer/contract";
import type { ImportResult, RowOutcome } from "@bielora/core/transfer/import/importBatch";
import type { CustomerImportRow } from "@bielora/core/transfer/import/importRow";
import { getRowKey } from "@bielora/core/transfer/import/rowKey";
import { sortBy } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import {
  findByFieldValues,
  getChangedFields,
  type KeyedRow,
  readRowRecords,
  writeRows,
} from "./writeRows";
import type { CompanyContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";

type CustomerBatch = Extract<ImportBatch, { entity: "customers" }>;

/** Returns the stored customers that share a tax ID or e-mail address with a row, active ones first. */
async function findCandidates(
  context: CompanyContext,
  rows: CustomerImportRow[],
): Promise<Customer[]> {
  const customers = getCollection(context, CUSTOMERS);
  const taxIds = rows.flatMap(({ taxId = "" }) => [taxId, normalizeReference(taxId)]);
  const emails = rows.map((row) => row.email);
  const matches = await Promise.all([
    findByFieldValues(customers, "taxId", taxIds),
    findByFieldValues(customers, "email", emails),
  ]);
  const candidates = matches.flat().filter((customer) => customer.status !== "deleted");
  return sortBy(candidates, ["status"]);
}

/** An e-mail address does not match a customer that has another tax ID. */
function findMatch(candidates: Customer[], values: CustomerImportRow): Customer | undefined {
  // Exported customers are distinct even if they share a tax ID, as the branches of a garage do.
  const eligible = values.id
    ? candidates.filter(({ id, name }) => id === values.id || name === values.name)
    : candidates;
  const taxId = normalizeReference(values.taxId ?? "");
  return (
    eligible.find((customer) => customer.id === values.id) ??
    eligible.find((customer) => taxId && normalizeReference(customer.taxId) === taxId) ??
    eligible.find((customer) => customer.email === values.email && !(taxId && customer.taxId))
  );
}

async function assignDocumentIds(
  context: CompanyContext,
  { rows, fileKey }: CustomerBatch,
): Promise<KeyedRow<CustomerImportRow>[]> {
  const candidates = await findCandidates(
    context,
    rows.map((row) => row.values),
  );
  return rows.map((row) => {
    const key = getRowKey("customers", row.values) || `${fileKey}/${row.rowNumber}`;
    const derivedId = row.values.id ?? hash("sha256", key).slice(0, 20);
    return { ...row, documentId: findMatch(candidates, row.values)?.id ?? derivedId };
  });
}

/** The schema drops the row's other columns, and puts street, postcode and city into `address`. */
function mergeFields(fields: CustomerFields, values: CustomerImportRow): CustomerFields {
  const address = { ...fields.address, ...values };
  return customerFieldsSchema.parse({ ...fields, ...values, address });
}

function updateCustomer(
  context: CompanyContext,
  transaction: Transaction,
  customer: Customer,
  values: CustomerImportRow,
): RowOutcome {
  const changes = getChangedFields(customer, mergeFields(customer, values));
  if (!changes) return "unchanged";
  transaction.update(getCollection(context, CUSTOMERS).doc(customer.id), {
    ...changes,
    version: customer.version + 1,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return "updated";
}

/** Idempotent: a new customer's id derives from the row's key, or else from the file and the row. */
export async function importCustomers(
  context: CompanyContext,
  batch: CustomerBatch,
): Promise<ImportResult> {
  const customers = getCollection(context, CUSTOMERS);
  const [company, keyedRows] = await Promise.all([
    readRequired(getCompanyReference(context)),
    assignDocumentIds(context, batch),
  ]);
  return context.firestore.runTransaction(async (transaction) => {
    const customersById = await readRowRecords(transaction, customers, keyedRows);
    return writeRows(keyedRows, ({ documentId, values }) => {
      const customer = customersById.get(documentId);
      if (customer && customer.status !== "deleted") {
        return updateCustomer(context, transaction, customer, values);
      }
      transaction.set(customers.doc(documentId), {
        ...mergeFields(buildEmptyCustomerFields(company.country), values),
        id: documentId,
        companyId: company.id,
        status: values.status ?? "active",
        createdAt: context.getNow(),
        updatedAt: FieldValue.serverTimestamp(),
        version: 1,
      });
      return "created";
    });
  });
}
