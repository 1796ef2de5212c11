import { DomainError, getErrorDetails } from "@bielora/core/common/errors";
import type { VerifactuResponse } from "@bielora/core/invoices/fiscalServices";
import { buildVerifactuXml } from "@bielora/core/invoices/formats/verifactu";
import type { Invoice } from "@bielora/core/invoices/invoice";
import { getNationalTaxId } from "@bielora/core/invoices/taxNumbers";
import { addSeconds } from "date-fns/addSeconds";
import { takeWhile } from "es-toolkit";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";

import {
  decryptCertificate,
  getSenderReference,
  queryPendingRecords,
  requireVerifactuService,
  VERIFACTU_SENDERS,
} from "./certificate";
import type { CompanyContext } from "../../../auth/context";
import { createSystemContext } from "../../../auth/systemContext";
import { runWithLock } from "../../../db/lock";
import type { Dependencies } from "../../../dependencies";
import { getInvoiceReference, stampChanges } from "../records";

/** The agency accepts 1,000 records a request. */
const MAX_RECORDS_PER_REQUEST = 400;
const RETRY_DELAY_SECONDS = 300;
const DELAYED_AFTER_SECONDS = 180;
const SWEEP_CONCURRENCY = 10;

type RecordResult = VerifactuResponse["results"][number];

/** `invoices` must share one seller. */
export function buildSubmissionXml(
  context: CompanyContext,
  invoices: [Invoice, ...Invoice[]],
  isDelayed = false,
): string {
  const { producer } = requireVerifactuService(context);
  const taxpayer = invoices[0].seller;
  return buildVerifactuXml(invoices, {
    taxpayer,
    producer,
    installationId: context.companyId,
    isDelayed,
  });
}

function getResultChanges({ status, message }: RecordResult): Partial<Invoice> {
  if (status === "accepted") return { submissionStatus: status, failure: null, hasFailure: false };
  const code = status === "rejected" ? "invoice-rejected" : "invoice-accepted-with-errors";
  return {
    submissionStatus: status,
    failure: { code, params: { reason: message } },
    hasFailure: true,
  };
}

async function sendPendingRecords(context: CompanyContext): Promise<void> {
  const senderReference = getSenderReference(context);
  const sender = (await senderReference.get()).data();
  if (!sender || sender.nextSendAt > context.getNow()) return;
  const snapshot = await queryPendingRecords(context).limit(MAX_RECORDS_PER_REQUEST).get();
  const [oldest, ...others] = snapshot.docs.map((document) => document.data());
  if (!oldest) return;

  const taxpayerId = getNationalTaxId(oldest.seller);
  const sameSeller = takeWhile(others, ({ seller }) => getNationalTaxId(seller) === taxpayerId);
  const invoices: [Invoice, ...Invoice[]] = [oldest, ...sameSeller];
  const isDelayed = context.getNow() > addSeconds(oldest.createdAt, DELAYED_AFTER_SECONDS);
  const batch = context.firestore.batch();
  let waitSeconds = RETRY_DELAY_SECONDS;
  try {
    const response = await requireVerifactuService(context).sendRecords(
      decryptCertificate(context, sender),
      buildSubmissionXml(context, invoices, isDelayed),
    );
    waitSeconds = response.waitSeconds;
    for (const { id, number } of invoices) {
      const result = response.results.find((candidate) => candidate.number === number);
      if (result)
        batch.update(getInvoiceReference(context, id), stampChanges(getResultChanges(result)));
    }
  } catch (error) {
    if (!(error instanceof DomainError)) logError("Sending Verifactu records failed", error);
    // The records stay pending, since they must be resent until the agency has answered.
    const changes = stampChanges({ failure: getErrorDetails(error), hasFailure: true });
    for (const { id } of invoices) batch.update(getInvoiceReference(context, id), changes);
  }
  batch.update(senderReference, { nextSendAt: addSeconds(context.getNow(), waitSeconds) });
  await batch.commit();
}

/** Sends the company's pending records in one request, unless flow control forbids it for now. */
export async function sendCompanyRecords(context: CompanyContext): Promise<void> {
  const pendingRecords = await queryPendingRecords(context).select().limit(1).get();
  if (!pendingRecords.empty)
    await runWithLock(context, "verifactu", () => sendPendingRecords(context));
}

export async function resendRecord(context: CompanyContext, invoiceId: string): Promise<void> {
  if (!(await getSenderReference(context).get()).exists)
    throw new DomainError("certificate-missing");
  await getInvoiceReference(context, invoiceId).update(
    stampChanges({ submissionStatus: "pending", failure: null, hasFailure: false }),
  );
  await sendCompanyRecords(context);
}

export async function sweepVerifactuRecords(dependencies: Dependencies): Promise<void> {
  const senders = await dependencies.firestore
    .collectionGroup(VERIFACTU_SENDERS.name)
    .select("companyId")
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(senders.docs, (sender) => {
    const companyId: string = sender.get("companyId");
    return sendCompanyRecords(createSystemContext(dependencies, companyId)).catch((error) =>
      logError(`Sending Verifactu records of company ${companyId} failed`, error),
    );
  });
}
