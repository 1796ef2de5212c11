import { CHANNELS } from "@bielora/core/channels/channel";
import { ProviderError } from "@bielora/core/channels/providerError";
import { getStatusAfterError } from "@bielora/core/channels/syncJob";
import { formatFixedPoint } from "@bielora/core/common/decimal";
import { DomainError, type ErrorDetails, getErrorDetails } from "@bielora/core/common/errors";
import { getDecimalSeparator } from "@bielora/core/common/formatters";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import type { ProviderDocument } from "@bielora/core/invoices/invoicingConnector";
import { listSearchTerms } from "@bielora/core/invoices/searchTerms";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";

import {
  downloadPdf,
  type ExternalInvoice,
  type ExternalSession,
  findProviderDocument,
  isExternalInvoice,
  openExternalSession,
  readStoredPdf,
} from "./externalSession";
import type { CompanyContext } from "../../../auth/context";
import { createSystemContext } from "../../../auth/systemContext";
import { runWithLock } from "../../../db/lock";
import { getCollection, readRequired } from "../../../db/references";
import type { Dependencies } from "../../../dependencies";
import { applyCreditNote, readCreditedSale } from "../applyCreditNote";
import { getInvoiceReference, stampChanges } from "../records";

/** An attempt that a crash interrupts is repeated after this time. */
const ATTEMPT_TIMEOUT_MINUTES = 10;
const PDF_POLL_MINUTES = 2;
const CLEARANCE_POLL_MINUTES = 120;
const MAX_POLL_DAYS = 14;
const SWEEP_PAGE_SIZE = 100;
const SWEEP_CONCURRENCY = 5;

function findFailure(invoice: ExternalInvoice, remote: ProviderDocument): ErrorDetails | null {
  const provider = invoice.external.providerName;
  if (remote.totalCents !== Math.abs(invoice.totalCents)) {
    const total = formatFixedPoint(remote.totalCents, 2, getDecimalSeparator(invoice.language));
    return { code: "invoice-total-mismatch", params: { provider, total } };
  }
  if (remote.clearance !== "rejected") return null;
  return { code: "invoice-rejected", params: { reason: remote.status ?? provider } };
}

async function finalizeAtProvider(session: ExternalSession): Promise<ProviderDocument> {
  const { connector, connection, document } = session;
  const existing = await findProviderDocument(session);
  if (existing && document.state !== "draft") return existing;
  const draft = existing ?? (await connector.createDraft(connection, document));
  const failure = draft.number === null ? findFailure(document, draft) : null;
  if (failure) throw new DomainError(failure.code, failure.params);
  return connector.finalizeDocument(connection, document, draft.documentId);
}

/** Touches `state` only on a draft, since an issued invoice can be paid or credited meanwhile. */
function getIssuedChanges(invoice: ExternalInvoice, remote: ProviderDocument): object {
  const { number } = remote;
  if (!number) {
    throw new ProviderError("provider-invalid-response", {
      provider: invoice.external.providerName,
    });
  }
  const failure = findFailure(invoice, remote);
  return {
    ...(invoice.state === "draft" && { state: invoice.payment ? "paid" : "issued" }),
    number,
    legalNumber: number,
    searchTerms: listSearchTerms({ ...invoice, legalNumber: number }),
    failure,
    hasFailure: failure !== null,
    "external.documentId": remote.documentId,
    "external.providerStatus": remote.status,
  };
}

function saveIssuedDocument(
  context: CompanyContext,
  invoice: ExternalInvoice,
  remote: ProviderDocument,
): Promise<void> {
  const reference = getInvoiceReference(context, invoice.id);
  const changes = stampChanges(getIssuedChanges(invoice, remote));
  return context.firestore.runTransaction(async (transaction) => {
    const stored = await readRequired(reference, transaction);
    if (stored.state === "draft" && stored.creditOf) {
      const sale = await readCreditedSale(context, transaction, stored.creditOf);
      applyCreditNote(context, transaction, sale, stored);
    }
    transaction.update(reference, changes);
  });
}

function getNextPollTime(
  invoice: Invoice,
  remote: ProviderDocument,
  hasPdf: boolean,
  now: Date,
): Date | null {
  if (now > addDays(invoice.createdAt, MAX_POLL_DAYS)) return null;
  if (!hasPdf) return addMinutes(now, PDF_POLL_MINUTES);
  return remote.clearance === "pending" ? addMinutes(now, CLEARANCE_POLL_MINUTES) : null;
}

async function runAttempt(context: CompanyContext, invoice: ExternalInvoice): Promise<void> {
  const reference = getInvoiceReference(context, invoice.id);
  const session = await openExternalSession(context, invoice);
  const channelReference = getCollection(context, CHANNELS).doc(session.channelId);
  const remote = await finalizeAtProvider(session).catch(async (error: unknown) => {
    await channelReference.update({ lastError: getErrorDetails(error) });
    throw error;
  });
  await saveIssuedDocument(context, invoice, remote);
  await channelReference.update({ lastError: null, lastSyncAt: context.getNow() });
  const pdf =
    (await readStoredPdf(context, invoice.id)) ??
    (await downloadPdf(context, session, remote.documentId));
  await reference.update({
    "external.attempts": 0,
    "external.nextAttemptAt": getNextPollTime(invoice, remote, pdf !== null, context.getNow()),
  });
}

async function recordFailure(
  context: CompanyContext,
  invoice: ExternalInvoice,
  error: unknown,
): Promise<void> {
  if (!(error instanceof DomainError)) logError(`Submitting invoice ${invoice.id} failed`, error);
  const { attempts, nextAttemptAt } = getStatusAfterError(
    invoice.external.attempts,
    error,
    context.getNow(),
  );
  await getInvoiceReference(context, invoice.id).update(
    stampChanges({
      failure: getErrorDetails(error),
      hasFailure: nextAttemptAt === null,
      "external.attempts": attempts,
      "external.nextAttemptAt": nextAttemptAt,
    }),
  );
}

/** Serializes all calls to the outside software about one document. */
export function runWithDocumentLock<Result>(
  context: CompanyContext,
  invoiceId: string,
  task: (invoice: Invoice) => Promise<Result>,
): Promise<Result> {
  return runWithLock(context, `invoice/${invoiceId}`, async () =>
    task(await readRequired(getInvoiceReference(context, invoiceId))),
  );
}

/**
 * Has the outside software issue a document, or refreshes its status, if an attempt is due or
 * `isForced`. A failure is stored on the document instead of thrown. Returns the updated document.
 */
export function submitExternalDocument(
  context: CompanyContext,
  invoiceId: string,
  { isForced = false } = {},
): Promise<Invoice> {
  const reference = getInvoiceReference(context, invoiceId);
  return runWithDocumentLock(context, invoiceId, async (invoice) => {
    if (!isExternalInvoice(invoice)) return invoice;
    const now = context.getNow();
    const { nextAttemptAt } = invoice.external;
    if (!isForced && (nextAttemptAt === null || nextAttemptAt > now)) return invoice;
    await reference.update({ "external.nextAttemptAt": addMinutes(now, ATTEMPT_TIMEOUT_MINUTES) });
    await runAttempt(context, invoice).catch((error) => recordFailure(context, invoice, error));
    return readRequired(reference);
  });
}

export async function sweepExternalDocuments(dependencies: Dependencies): Promise<void> {
  const dueDocuments = await dependencies.firestore
    .collectionGroup(INVOICES.name)
    .where("external.nextAttemptAt", "<=", dependencies.getNow())
    .select("companyId")
    .limit(SWEEP_PAGE_SIZE)
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(dueDocuments.docs, (document) => {
    const context = createSystemContext(dependencies, document.get("companyId"));
    return submitExternalDocument(context, document.id).catch((error) =>
      logError(`Submitting invoice ${document.id} failed`, error),
    );
  });
}
