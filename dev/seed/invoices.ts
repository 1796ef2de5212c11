import { randomUUID } from "node:crypto";

import type { CompanyContext } from "@bielora/backend/auth/context";
import { getCollection } from "@bielora/backend/db/references";
import { issueCreditNote } from "@bielora/backend/domains/invoices/issueCreditNote";
import { issueInvoice } from "@bielora/backend/domains/invoices/issueInvoice";
import { markInvoicePaid } from "@bielora/backend/domains/invoices/payments";
import { saveInvoicingSettings } from "@bielora/backend/domains/invoices/saveDetails";
import { getCalendarDate } from "@bielora/core/common/calendar";
import { type Order, ORDERS } from "@bielora/core/orders/order";
import { sortBy } from "es-toolkit";

import type { DemoYard } from "./demoYard";

/** The examples of the IBAN registry. */
const SAMPLE_IBANS = { full: "IE29AIBK93115212345678", small: "DE89370400440532013000" };

type Outcome = "uninvoiced" | "unpaid" | "credited" | "paid";

/** By an order's index, newest first. The older unpaid invoices are overdue; the rest are paid. */
const OUTCOME_BY_INDEX: Record<number, Outcome> = {
  0: "uninvoiced",
  1: "unpaid",
  3: "unpaid",
  4: "unpaid",
  5: "credited",
  9: "unpaid",
  14: "unpaid",
  21: "credited",
};

async function invoiceOrder(yard: DemoYard, order: Order, outcome: Outcome): Promise<void> {
  const context: CompanyContext = {
    ...yard,
    actorId: yard.sales.userId,
    getNow: () => order.createdAt,
  };
  const isPaidAtCounter = outcome === "paid" && order.channel === "counter";
  const { invoiceId } = await issueInvoice(context, {
    orderId: order.id,
    paymentMethod: isPaidAtCounter ? "card" : "transfer",
    isPaid: isPaidAtCounter,
  });
  if (outcome === "paid" && !isPaidAtCounter) {
    const date = getCalendarDate(order.createdAt, yard.company.timeZone);
    await markInvoicePaid(context, { invoiceId, date, method: "transfer" });
  }
  if (outcome === "credited") {
    await issueCreditNote(context, {
      invoiceId,
      creditNoteId: randomUUID(),
      quantities: order.lines.map((line) => line.qty),
      reason: "Returned: does not fit the customer's vehicle.",
      shouldRestock: true,
    });
  }
}

export async function seedInvoices(yard: DemoYard): Promise<void> {
  await saveInvoicingSettings(yard, {
    iban: SAMPLE_IBANS[yard.size],
    paymentTermDays: 14,
    registration: "",
    usesMarginScheme: false,
    seriesCodes: {},
  });
  const snapshot = await getCollection(yard, ORDERS).where("state", "==", "shipped").get();
  const orders = sortBy(
    snapshot.docs.map((document) => document.data()),
    ["createdAt"],
  );
  for (const [index, order] of orders.entries()) {
    const outcome = OUTCOME_BY_INDEX[orders.length - 1 - index] ?? "paid";
    if (outcome !== "uninvoiced") await invoiceOrder(yard, order, outcome);
  }
}
