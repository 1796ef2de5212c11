import { DomainError } from "@bielora/core/common/errors";
import { ORDERS } from "@bielora/core/orders/order";

import {
  findProviderDocument,
  isExternalInvoice,
  openExternalSession,
} from "./external/externalSession";
import { runWithDocumentLock, submitExternalDocument } from "./external/submitExternalDocument";
import { getInvoiceReference, stampChanges } from "./records";
import { resendRecord } from "./verifactu/sendRecords";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";

interface InvoiceInput {
  invoiceId: string;
}

export async function retryInvoice(
  context: CompanyContext,
  { invoiceId }: InvoiceInput,
): Promise<void> {
  const { external, submissionStatus } = await readRequired(
    getInvoiceReference(context, invoiceId),
  );
  if (external) {
    await submitExternalDocument(context, invoiceId, { isForced: true });
  } else if (submissionStatus === "rejected" || submissionStatus === "pending") {
    await resendRecord(context, invoiceId);
  }
}

/** Takes an issued document's failure off the Dashboard. The document still shows its reason. */
export async function dismissInvoiceFailure(
  context: CompanyContext,
  { invoiceId }: InvoiceInput,
): Promise<void> {
  const reference = getInvoiceReference(context, invoiceId);
  const invoice = await readRequired(reference);
  if (invoice.state === "draft") throw new DomainError("invoice-not-issued");
  await reference.update(stampChanges({ hasFailure: false }));
}

/** Deletes a draft that the outside software has not issued. Deleting an invoice frees its order. */
export function discardInvoiceDraft(
  context: CompanyContext,
  { invoiceId }: InvoiceInput,
): Promise<void> {
  return runWithDocumentLock(context, invoiceId, async (invoice) => {
    if (!isExternalInvoice(invoice) || invoice.state !== "draft") {
      throw new DomainError("invoice-already-issued");
    }
    const session = await openExternalSession(context, invoice);
    const remote = await findProviderDocument(session);
    if (remote?.number) throw new DomainError("invoice-already-issued");
    if (remote)
      await session.connector.deleteDraft(session.connection, session.document, remote.documentId);
    const batch = context.firestore.batch().delete(getInvoiceReference(context, invoiceId));
    if (invoice.kind === "invoice") {
      const orderReference = getCollection(context, ORDERS).doc(invoice.orderId);
      batch.update(orderReference, stampChanges({ invoiceId: null }));
    }
    await batch.commit();
  });
}
