import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
  readRequired,
} from "@bielora/backend/db/references";
import {
  getChainsReference,
  getInvoiceReference,
  stampChanges,
} from "@bielora/backend/domains/invoices/records";
import { refreshOrderRevenue } from "@bielora/backend/domains/reports/refreshOrderRevenue";
import { createRecordConverter } from "@bielora/core/common/collection";
import { type Customer, CUSTOMERS } from "@bielora/core/customers/customer";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import { SERIES_COUNTERS } from "@bielora/core/invoices/numbering";
import { getOrderReference, type Order, ORDERS } from "@bielora/core/orders/order";
import { groupBy, isEqual, keyBy, partition, pick } from "es-toolkit";

import { assertSourceIsNewer, type Repair } from "./repair";

/** The fields that identify a document or change after its creation. Its content is frozen. */
const STATUS_FIELDS = [
  "orderId",
  "createdAt",
  "updatedAt",
  "number",
  "legalNumber",
  "searchTerms",
  "state",
  "payment",
  "creditedQuantities",
  "creditedCents",
  "isRestocked",
  "isOriginalUnprinted",
  "submissionStatus",
  "external",
  "failure",
  "hasFailure",
  "lastEmail",
] as const;

type InvoiceStatus = Pick<Invoice, "id" | (typeof STATUS_FIELDS)[number]>;

async function readStatuses(scope: CompanyScope): Promise<InvoiceStatus[]> {
  const snapshot = await getCollection(scope, INVOICES)
    .select(...STATUS_FIELDS)
    .withConverter<InvoiceStatus>(createRecordConverter())
    .get();
  return snapshot.docs.map((document) => document.data());
}

/** A target that changed after the source did is already repaired, and may be in use again. */
function isOutdated(targetStatus: InvoiceStatus | undefined, status: InvoiceStatus): boolean {
  if (!targetStatus) return true;
  return targetStatus.updatedAt <= status.updatedAt && !isEqual(targetStatus, status);
}

/** It never lowers a counter, which `planCounterAdvance` may have raised past the source's. */
async function planCounterCopy(source: CompanyScope, target: CompanyScope): Promise<Repair[]> {
  const company = await readRequired(getCompanyReference(source));
  const targetCompany = await readRequired(getCompanyReference(target));
  const outdatedFields = Object.values(SERIES_COUNTERS).flatMap(({ sequenceField, yearField }) => {
    const yearDifference = (company[yearField] ?? 0) - (targetCompany[yearField] ?? 0);
    const sequenceDifference = (company[sequenceField] ?? 1) - (targetCompany[sequenceField] ?? 1);
    return (yearDifference || sequenceDifference) > 0 ? [sequenceField, yearField] : [];
  });
  if (outdatedFields.length === 0) return [];
  const counters = pick(company, ["invoicePrefix", ...outdatedFields]);
  return [
    {
      description: "Copy the invoice counters",
      addWrites: (batch) => batch.update(getCompanyReference(target), stampChanges(counters)),
    },
  ];
}

async function planChainCopy(source: CompanyScope, target: CompanyScope): Promise<Repair[]> {
  const chains = (await getChainsReference(source).get()).data();
  const targetChains = (await getChainsReference(target).get()).data();
  if (!chains || isEqual(chains, targetChains)) return [];
  return [
    {
      description: "Copy the fiscal chains",
      addWrites: (batch) => batch.set(getChainsReference(target), chains),
    },
  ];
}

/** An order whose stock moves were lost becomes a draft, so that confirming and shipping repeats them. */
async function buildRestoredOrder(
  source: CompanyScope,
  target: CompanyScope,
  orderId: string,
): Promise<Order> {
  const order = await readRequired(getCollection(source, ORDERS).doc(orderId));
  const targetOrder = (await getCollection(target, ORDERS).doc(orderId).get()).data();
  if (targetOrder && targetOrder.state !== "draft")
    return { ...targetOrder, invoiceId: order.invoiceId };
  if (order.state === "cancelled") return order;
  return { ...order, state: "draft", confirmedAt: null, shippedAt: null };
}

async function findLostCustomer(
  source: CompanyScope,
  target: CompanyScope,
  { customerId }: Order,
): Promise<Customer | undefined> {
  if (!customerId || (await getCollection(target, CUSTOMERS).doc(customerId).get()).exists)
    return undefined;
  return (await getCollection(source, CUSTOMERS).doc(customerId).get()).data();
}

/** Copies the counters, then each new or changed document together with its order and customer. */
export async function planInvoiceCopy(
  source: CompanyScope,
  target: CompanyScope,
): Promise<Repair[]> {
  const [statuses, targetStatuses] = await Promise.all([
    readStatuses(source),
    readStatuses(target),
  ]);
  assertSourceIsNewer(statuses, targetStatuses);
  const targetStatusesById = keyBy(targetStatuses, (status) => status.id);
  const changedStatuses = statuses.filter((status) =>
    isOutdated(targetStatusesById[status.id], status),
  );

  const repairs = [
    ...(await planCounterCopy(source, target)),
    ...(await planChainCopy(source, target)),
  ];
  for (const [orderId, orderStatuses] of Object.entries(
    groupBy(changedStatuses, (status) => status.orderId),
  )) {
    const [updatedStatuses, lostStatuses] = partition(
      orderStatuses,
      ({ id }) => id in targetStatusesById,
    );
    const lostInvoices = await Promise.all(
      lostStatuses.map(({ id }) => readRequired(getInvoiceReference(source, id))),
    );
    const order = await buildRestoredOrder(source, target, orderId);
    const customer = await findLostCustomer(source, target, order);
    const numbers = orderStatuses.map((status) => status.number || "a draft").join(", ");
    repairs.push({
      description: `Copy ${numbers} of order ${getOrderReference(order)} (${order.state})`,
      addWrites(batch) {
        for (const invoice of lostInvoices)
          batch.create(getInvoiceReference(target, invoice.id), stampChanges(invoice));
        for (const { id, ...fields } of updatedStatuses)
          batch.update(getInvoiceReference(target, id), stampChanges(fields));
        batch.set(getCollection(target, ORDERS).doc(orderId), stampChanges(order));
        if (customer)
          batch.set(getCollection(target, CUSTOMERS).doc(customer.id), stampChanges(customer));
      },
      runAfterCommit: () => refreshOrderRevenue(target, orderId),
    });
  }
  return repairs;
}
