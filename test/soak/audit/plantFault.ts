import { getCollection, getCompanyReference } from "@bielora/backend/db/references";
import { INVOICES } from "@bielora/core/invoices/invoice";
import { COMMAND_RECEIPTS } from "@bielora/core/offline/runCommand";
import { ORDERS } from "@bielora/core/orders/order";
import { PARTS } from "@bielora/core/stock/part";
import { STOCK_MOVES } from "@bielora/core/stock/stockMove";
import { FieldValue, type Query } from "firebase-admin/firestore";

import type { InvariantName } from "./auditYard";
import { getSellerAccountId } from "../../../dev/fakes/channels";
import { DEMO_MARKET } from "../../../dev/fakes/marketplace/descriptors";
import type { SeededCompany } from "../../../dev/seed/accounts";
import { buildOrder, buildOrderLine } from "../../../dev/seed/records/orders";
import { openMarketplaceStore } from "../../support/marketplace";

async function readFirstDocument(query: Query) {
  const [document] = (await query.limit(1).get()).docs;
  if (!document) throw new Error("No record to corrupt exists. Increase --operations.");
  return document;
}

async function deleteCommandReceipt(yard: SeededCompany): Promise<void> {
  await (await readFirstDocument(getCollection(yard, COMMAND_RECEIPTS))).ref.delete();
}

async function confirmOrderBeyondStock(yard: SeededCompany): Promise<void> {
  const part = (await readFirstDocument(getCollection(yard, PARTS))).data();
  const lines = [buildOrderLine(part, { qty: part.quantity + 1 })];
  const order = buildOrder(yard, { state: "confirmed", lines });
  await getCollection(yard, ORDERS).doc(order.id).create(order);
}

async function changeStockMove(yard: SeededCompany): Promise<void> {
  const move = await readFirstDocument(getCollection(yard, STOCK_MOVES).where("delta", ">", 0));
  await move.ref.update({ delta: FieldValue.increment(1) });
}

async function skipInvoiceNumber(yard: SeededCompany): Promise<void> {
  await getCompanyReference(yard).update({ nextInvoiceNo: FieldValue.increment(1) });
}

async function changeInvoiceTotal(yard: SeededCompany): Promise<void> {
  const invoice = await readFirstDocument(getCollection(yard, INVOICES));
  await invoice.ref.update({ totalCents: FieldValue.increment(1) });
}

async function changeListedQuantity({ companyId }: SeededCompany): Promise<void> {
  const accountId = getSellerAccountId(DEMO_MARKET.id, companyId);
  const listing = await readFirstDocument(openMarketplaceStore().getListings(accountId));
  await listing.ref.update({ availableQuantity: FieldValue.increment(1) });
}

const FAULTS: Record<InvariantName, (yard: SeededCompany) => Promise<void>> = {
  durability: deleteCommandReceipt,
  overselling: confirmOrderBeyondStock,
  ledger: changeStockMove,
  numbering: skipInvoiceNumber,
  chain: changeInvoiceTotal,
  channels: changeListedQuantity,
};

/** Corrupts the data of `yard` so that it violates `invariantName` and no other invariant. */
export function plantFault(yard: SeededCompany, invariantName: InvariantName): Promise<void> {
  return FAULTS[invariantName](yard);
}
