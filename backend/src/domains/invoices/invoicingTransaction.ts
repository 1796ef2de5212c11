import type { Invoice } from "@bielora/core/invoices/invoice";
import { Mutex } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { submitExternalDocument } from "./external/submitExternalDocument";
import type { CompanyContext } from "../../auth/context";
import { runWithLock } from "../../db/lock";

const mutexesByCompanyId = new Map<string, Mutex>();

/** Queues this process's requests in memory, so that only one of them polls the shared lock. */
async function runWithCounterLock<Result>(
  context: CompanyContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexesByCompanyId.get(context.companyId) ?? new Mutex();
  mutexesByCompanyId.set(context.companyId, mutex);
  await mutex.acquire();
  try {
    return await runWithLock(context, "invoiceCounter", task);
  } finally {
    mutex.release();
    if (!mutex.isLocked) mutexesByCompanyId.delete(context.companyId);
  }
}

/**
 * Runs a transaction that issues a document, then hands the document to outside software if that
 * is its issuer. The transaction alone keeps numbers gapless; the lock only prevents concurrent
 * transactions on the counter from aborting each other.
 */
export async function runInvoicingTransaction(
  context: CompanyContext,
  issue: (transaction: Transaction) => Promise<Invoice>,
): Promise<Invoice> {
  const invoice = await runWithCounterLock(context, () => context.firestore.runTransaction(issue));
  return invoice.state === "draft" ? submitExternalDocument(context, invoice.id) : invoice;
}
