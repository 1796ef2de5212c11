import { hash } from "node:crypto";

import { DomainError } from "@bielora/core/common/errors";
import { createTextSchema, documentIdSchema, parseInput } from "@bielora/core/common/validation";
import type { Company } from "@bielora/core/company/company";
import {
  INVOICING_SETTINGS,
  INVOICING_SETTINGS_ID,
} from "@bielora/core/invoices/invoicingSettings";
import {
  buildIncomingDraft,
  getBuyerFields,
  type IncomingOrder,
  type OrderSource,
} from "@bielora/core/orders/incomingOrder";
import { type Order, ORDERS } from "@bielora/core/orders/order";
import { isActionAllowed } from "@bielora/core/orders/orderState";
import { getPartId } from "@bielora/core/stock/part";
import { uniq } from "es-toolkit";
import { z } from "zod";

import { cancelInTransaction } from "./orderActions";
import {
  readPartsById,
  writeNewOrder,
  writeOrderChanges,
  writeTransition,
} from "./writeTransition";
import type { CompanyContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";
import { findCustomerIdByEmail, readBuyer, writeNewCustomer } from "../customers/matchBuyer";

const externalIdSchema = z.object({ externalId: createTextSchema(200).min(1) });

export function getIncomingOrderId(source: OrderSource, externalId: string): string {
  const key = JSON.stringify([source.channel, source.apiKeyId ?? null, externalId]);
  return hash("sha256", key).slice(0, 32);
}

function assertOrderAccepted(company: Company, incoming: IncomingOrder): void {
  parseInput(externalIdSchema, incoming);
  if (company.closedAt) throw new DomainError("not-found");
  if (incoming.currency !== company.currency) {
    throw new DomainError("order-currency-mismatch", {
      currency: incoming.currency,
      companyCurrency: company.currency,
    });
  }
}

/** Omits a provider's stock numbers that are empty or too long to identify a part. */
export function getValidPartIds(skus: string[]): string[] {
  return uniq(skus.map(getPartId)).filter((partId) => documentIdSchema.safeParse(partId).success);
}

/**
 * Stores an incoming order, matches or creates its customer, and reserves all of its lines. With an
 * unknown stock number or short stock it reserves nothing and leaves a flagged draft.
 * Idempotent: a repeat of `externalId` returns the stored order with `isNew` false.
 */
export async function receiveOrder(
  context: CompanyContext,
  source: OrderSource,
  incoming: IncomingOrder,
): Promise<{ order: Order; isNew: boolean }> {
  const [company, settingsSnapshot, matchedCustomerId] = await Promise.all([
    readRequired(getCompanyReference(context)),
    getCollection(context, INVOICING_SETTINGS).doc(INVOICING_SETTINGS_ID).get(),
    findCustomerIdByEmail(context, incoming.customer.email),
  ]);
  assertOrderAccepted(company, incoming);
  const orderId = getIncomingOrderId(source, incoming.externalId);
  const buyerFields = getBuyerFields(incoming, company.country);
  const partIds = getValidPartIds(incoming.lines.map((line) => line.sku));

  return context.firestore.runTransaction(async (transaction) => {
    const [orderSnapshot, partsById, buyer] = await Promise.all([
      transaction.get(getCollection(context, ORDERS).doc(orderId)),
      readPartsById(context, transaction, partIds),
      readBuyer(context, transaction, buyerFields, matchedCustomerId),
    ]);
    const storedOrder = orderSnapshot.data();
    if (storedOrder) return { order: storedOrder, isNew: false };

    const draft = buildIncomingDraft(incoming, {
      orderId,
      source,
      company: { ...company, usesMarginScheme: settingsSnapshot.data()?.usesMarginScheme ?? false },
      customer: { id: buyer.id, ...buyer.fields },
      partsById,
      now: context.getNow(),
    });
    if (buyer.isNew) writeNewCustomer(context, transaction, buyer);
    writeNewOrder(context, transaction, draft);
    if (draft.flag) return { order: draft, isNew: true };
    const { order } = writeTransition(context, transaction, { order: draft, partsById }, "confirm");
    return { order, isNew: true };
  });
}

/**
 * Cancels an incoming order and releases its stock. An order that is shipped or has a live invoice
 * keeps its state and is flagged `cancellation-requested`. Returns null for an unknown order.
 */
export function cancelIncomingOrder(
  context: CompanyContext,
  source: OrderSource,
  externalId: string,
): Promise<Order | null> {
  const reference = getCollection(context, ORDERS).doc(getIncomingOrderId(source, externalId));
  return context.firestore.runTransaction(async (transaction) => {
    const order = (await transaction.get(reference)).data();
    if (!order || order.state === "cancelled") return order ?? null;
    if (!isActionAllowed(order, "cancel") || order.invoiceId) {
      return writeOrderChanges(context, transaction, order, { flag: "cancellation-requested" });
    }
    return cancelInTransaction(context, transaction, order);
  });
}
