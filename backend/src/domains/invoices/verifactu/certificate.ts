import { getCalendarDate } from "@bielora/core/common/calendar";
import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import type { ClientCertificate, VerifactuService } from "@bielora/core/invoices/fiscalServices";
import { type Invoice, INVOICES } from "@bielora/core/invoices/invoice";
import type { DocumentReference, Query, Transaction } from "firebase-admin/firestore";

import type { CompanyContext } from "../../../auth/context";
import { decryptSecret, encryptSecret } from "../../../auth/crypto";
import { consumeRateLimit } from "../../../auth/rateLimit";
import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
  readRequired,
} from "../../../db/references";
import type { Dependencies } from "../../../dependencies";
import { writeSettings } from "../records";

interface VerifactuSender extends CompanyRecord {
  /** A `ClientCertificate` as encrypted JSON. */
  encryptedCertificate: string;
  /** The tax agency's flow control forbids a request before this time. */
  nextSendAt: Date;
}

export const VERIFACTU_SENDERS = defineCollection<VerifactuSender>("verifactuSenders");

const UPLOAD_RATE_LIMIT = { name: "certificate-upload", maxCount: 20, windowMs: 3_600_000 };

export function getSenderReference(scope: CompanyScope): DocumentReference<VerifactuSender> {
  return getCollection(scope, VERIFACTU_SENDERS).doc("current");
}

export function queryPendingRecords(scope: CompanyScope): Query<Invoice> {
  return getCollection(scope, INVOICES)
    .where("submissionStatus", "==", "pending")
    .orderBy("createdAt");
}

export function requireVerifactuService({ fiscalServices }: Dependencies): VerifactuService {
  if (!fiscalServices.verifactu) throw new DomainError("fiscal-service-unavailable");
  return fiscalServices.verifactu;
}

export function decryptCertificate(
  context: CompanyContext,
  sender: VerifactuSender,
): ClientCertificate {
  const { path } = getSenderReference(context);
  return JSON.parse(decryptSecret(context.secretKey, path, sender.encryptedCertificate));
}

/** Stores the key and certificate encrypted. The file's password is not stored. */
export async function saveCertificate(
  context: CompanyContext,
  { pkcs12Base64, password }: { pkcs12Base64: string; password: string },
): Promise<void> {
  const { country, timeZone } = await readRequired(getCompanyReference(context));
  if (country !== "ES") throw new DomainError("fiscal-service-unavailable");
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, context.companyId);
  const certificate = await requireVerifactuService(context).readCertificate(
    pkcs12Base64,
    password,
  );
  const { subject, expiryDate } = certificate;
  const now = context.getNow();
  if (expiryDate <= getCalendarDate(now, timeZone)) throw new DomainError("certificate-expired");

  const reference = getSenderReference(context);
  await context.firestore.runTransaction(async (transaction) => {
    transaction.set(reference, {
      id: reference.id,
      companyId: context.companyId,
      encryptedCertificate: encryptSecret(
        context.secretKey,
        reference.path,
        JSON.stringify(certificate),
      ),
      nextSendAt: now,
    });
    writeSettings(context, transaction, { certificate: { subject, expiryDate } });
  });
}

export function writeCertificateRemoval(scope: CompanyScope, transaction: Transaction): void {
  transaction.delete(getSenderReference(scope));
  writeSettings(scope, transaction, { certificate: null });
}

/** Refused while an invoice that is printed as VERI*FACTU has yet to be sent. */
export function removeCertificate(context: CompanyContext): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const pendingRecords = await transaction.get(queryPendingRecords(context).limit(1));
    if (!pendingRecords.empty) throw new DomainError("certificate-in-use");
    writeCertificateRemoval(context, transaction);
  });
}
