import { DomainError } from "@bielora/core/common/errors";
import type { Invoice, InvoiceContent, IssuedInvoice } from "@bielora/core/invoices/invoice";
import {
  findIssueError,
  issueDocument,
  type IssuerState,
} from "@bielora/core/invoices/issueDocument";
import { listSearchTerms } from "@bielora/core/invoices/searchTerms";
import type { Transaction } from "firebase-admin/firestore";

import type { ExternalIssuer } from "./issuer";
import { computeSha256, getChainsReference, getInvoiceReference, stampChanges } from "./records";
import type { CompanyContext } from "../../auth/context";
import { getCompanyReference } from "../../db/references";

type DocumentIdentity = Pick<
  Invoice,
  "id" | "creditOf" | "creditedQuantities" | "isRestocked" | "createdAt"
>;

interface NewDocument extends DocumentIdentity {
  content: InvoiceContent;
  /** Must have been read in the same transaction. */
  issuerState: IssuerState;
  externalIssuer: ExternalIssuer | null;
}

/** Takes the next number and extends the fiscal chain. */
function writeNumber(
  context: CompanyContext,
  transaction: Transaction,
  { content, issuerState, createdAt }: NewDocument,
): IssuedInvoice & Pick<Invoice, "state" | "external"> {
  const { invoice, counterChanges, chainHeads } = issueDocument(
    content,
    issuerState,
    createdAt,
    computeSha256,
  );
  transaction.update(getCompanyReference(context), stampChanges(counterChanges));
  if (chainHeads) {
    const reference = getChainsReference(context);
    transaction.set(reference, {
      id: reference.id,
      companyId: context.companyId,
      heads: chainHeads,
    });
  }
  return { ...invoice, state: content.isPrepaid ? "paid" : "issued", external: null };
}

function buildExternalDraft(
  { content, createdAt }: NewDocument,
  issuer: ExternalIssuer,
): IssuedInvoice & Pick<Invoice, "state" | "external"> {
  return {
    ...content,
    state: "draft",
    number: "",
    legalNumber: "",
    series: "",
    sequence: null,
    isFiscal: true,
    fiscalRecord: null,
    submissionStatus: null,
    external: {
      providerId: issuer.providerId,
      providerName: issuer.providerName,
      documentId: null,
      providerStatus: null,
      attempts: 0,
      nextAttemptAt: createdAt,
    },
  };
}

/** Creates an invoice or credit note. Throws, before a number is used, if a legal detail is missing. */
export function writeDocument(
  context: CompanyContext,
  transaction: Transaction,
  document: NewDocument,
): Invoice {
  const { content, issuerState, externalIssuer, ...identity } = document;
  const error = findIssueError(content, externalIssuer ? null : issuerState);
  if (error) throw new DomainError(error.code, error.params);

  const issued = externalIssuer
    ? buildExternalDraft(document, externalIssuer)
    : writeNumber(context, transaction, document);
  const invoice: Invoice = {
    ...issued,
    ...identity,
    companyId: context.companyId,
    creditedCents: 0,
    payment: content.isPrepaid ? { date: content.issueDate, method: content.paymentMethod } : null,
    failure: null,
    hasFailure: false,
    lastEmail: null,
    searchTerms: listSearchTerms(issued),
    createdBy: context.actorId,
    updatedAt: identity.createdAt,
  };
  transaction.create(getInvoiceReference(context, invoice.id), stampChanges(invoice));
  return invoice;
}
